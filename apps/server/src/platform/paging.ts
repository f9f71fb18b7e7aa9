import { PAGE_SIZE, type Page } from '@td/core/api/shapes';
import type { z } from 'zod';
import { invalidField } from './refusal';
import type { Secrets } from './secrets';

/** Fetching one row more than a page shows whether another page follows. */
export const PAGE_FETCH_SIZE = PAGE_SIZE + 1;

interface Pager<Position> {
  /** Where the last page ended, or undefined on the first page. */
  after: Position | undefined;
  /** Turns up to PAGE_FETCH_SIZE rows into the answer. */
  page: <Row, Item>(
    rows: readonly Row[],
    toItem: (row: Row) => Item,
    toPosition: (row: Row) => Position,
  ) => Page<Item>;
}

interface PageRequest {
  viewerId: string;
  /** Names the list and its order, so that a cursor from another list is refused. */
  list: string;
  cursor: string | undefined;
}

/** Keyset paging with encrypted cursors that work only for the member who got them. */
export function openPager<Position>(
  secrets: Secrets,
  position: z.ZodType<Position>,
  { viewerId, list, cursor }: PageRequest,
): Pager<Position> {
  const purpose = `cursor:${list}:${viewerId}`;
  const opened = cursor ? position.safeParse(secrets.open(purpose, cursor)) : undefined;
  if (opened?.error) throw invalidField('cursor', 'This cursor is not valid. Load the list again.');

  return {
    after: opened?.data,
    page(rows, toItem, toPosition) {
      const shown = rows.slice(0, PAGE_SIZE);
      const last = rows.length > PAGE_SIZE ? shown.at(-1) : undefined;
      return {
        items: shown.map((row) => toItem(row)),
        nextCursor: last === undefined ? null : secrets.seal(purpose, toPosition(last)),
      };
    },
  };
}
