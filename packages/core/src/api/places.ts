import { z } from 'zod';
import { defineRoute } from './route';

export const MAX_TOWN_QUERY_LENGTH = 200;
export const TOWN_SUGGESTIONS = 8;

export const town = z.object({
  id: z.int(),
  name: z.string(),
  region: z.string().nullable(),
  country: z.string(),
  countryCode: z.string(),
});
export type Town = z.output<typeof town>;

export const placesApi = {
  search: defineRoute({
    method: 'GET',
    path: '/cities',
    summary: 'Towns by name, best first, with an optional region or country after a comma',
    access: 'active',
    query: z.object({ q: z.string().max(MAX_TOWN_QUERY_LENGTH) }),
    response: z.object({ items: z.array(town) }),
  }),
};
