import type { FilterQuery } from '@td/core/api/discovery';
import { id, type Card, type Page } from '@td/core/api/shapes';
import { AGE_FILTER, savedFilters, type Filters } from '@td/core/rules/filters';
import { z } from 'zod';
import type { Member } from '../../platform/http/caller';
import { openPager } from '../../platform/paging';
import type { Parts } from '../../platform/platform';
import { invalidField } from '../../platform/refusal';
import { toCard } from '../members/cards';
import type { Mirror } from './mirror/mirror';
import { findPage } from './page';
import type { List, Searcher } from './search';

type ListParts = Parts<'clock' | 'secrets'> & { mirror: Mirror };

const rank = z.object({ km: z.int(), completeness: z.int(), memberId: id });

/** The filters of a request, with the saved ones filling what it leaves out. */
export function filtersOf(viewer: Member, query: FilterQuery): Filters {
  const saved = savedFilters(viewer);
  const { ageMin = saved.ageMin, ageMax = saved.ageMax, km = saved.km } = query;
  if (ageMin > ageMax) throw invalidField('ageMin', 'The lowest age is above the highest.');
  return { ageMin, ageMax, km, identities: query.identity ?? saved.identities };
}

async function listNearest(
  { mirror, clock, secrets }: ListParts,
  viewer: Searcher,
  list: List,
  filters: Filters,
  cursor: string | undefined,
): Promise<Page<Card>> {
  const now = clock.now();
  // The order depends on where the viewer is, so a cursor from another place is refused.
  const order = `${list}:${viewer.latCell}:${viewer.lngCell}`;
  const pager = openPager(secrets, rank, { viewerId: viewer.id, list: order, cursor });
  return pager.page(
    await findPage(mirror, { list, viewer, filters, now }, pager.after),
    (row) => toCard(row, viewer, now),
    ({ km, completeness, memberId }) => ({ km, completeness, memberId }),
  );
}

export function listMembers(
  parts: ListParts,
  viewer: Searcher,
  filters: Filters,
  cursor: string | undefined,
): Promise<Page<Card>> {
  return listNearest(parts, viewer, 'members', filters, cursor);
}

/** Who's Online applies only the distance setting and the viewer's interests. */
export function listOnline(
  parts: ListParts,
  viewer: Member,
  cursor: string | undefined,
): Promise<Page<Card>> {
  const filters = {
    ageMin: AGE_FILTER.min,
    ageMax: AGE_FILTER.max,
    km: viewer.filterDistanceKm,
    identities: viewer.interestedIn,
  };
  return listNearest(parts, viewer, 'online', filters, cursor);
}
