import type { Page } from '@td/core/api/shapes';
import type { Caller } from '../../platform/http/caller';
import { openPager } from '../../platform/paging';
import type { Secrets } from '../../platform/secrets';
import { positionOf, timePosition, type TimePosition } from '../../platform/time-position';

/** An item of the API as the database gives it. */
export type Row<Item> = Omit<Item, 'createdAt'> & { createdAt: Date };

export function withIsoTime<Fields extends { createdAt: Date }>(
  row: Fields,
): Omit<Fields, 'createdAt'> & { createdAt: string } {
  return { ...row, createdAt: row.createdAt.toISOString() };
}

/** One page of a list in the console that is ordered by time. */
export async function pageByTime<Fields extends { id: string; createdAt: Date }, Item>(
  caller: Caller,
  secrets: Secrets,
  request: { list: string; cursor: string | undefined },
  find: (after: TimePosition | undefined) => Promise<Fields[]>,
  toItem: (row: Fields) => Item,
): Promise<Page<Item>> {
  const pager = openPager(secrets, timePosition, { ...request, viewerId: caller.id });
  return pager.page(await find(pager.after), toItem, positionOf);
}
