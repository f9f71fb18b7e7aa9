import { placesApi } from '@td/core/api/places';
import type { Router } from '../../platform/http/router';
import { searchTowns } from './search';

export function placeRoutes(route: Router): void {
  route(placesApi.search, ({ query }) => Promise.resolve({ items: searchTowns(query.q) }));
}
