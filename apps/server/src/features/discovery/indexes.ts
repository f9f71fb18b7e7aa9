import { millisecondsInDay } from 'date-fns/constants';
import { groupsBetween } from './rings';
import type { Search } from './search';
import type { List } from './search-terms';

/** The three indexes of the discovery migration, whose shifts these must match. */
export const INDEXES = {
  place: { list: 'members', table: 'discoverable_members', strip: 'strip', stripShift: 3 },
  cohort: { list: 'members', table: 'discoverable_members', strip: 'wide_strip', stripShift: 5 },
  online: { list: 'online', table: 'online_members', strip: 'wide_strip', stripShift: 5 },
} as const;
const COHORT_SHIFT = 10;

export type IndexName = keyof typeof INDEXES;

/** Each cohort costs a descent of the index in every strip, so only a few are worth it. */
const MAX_COHORT_DAYS = 8 * 366;

/** The index that serves a search best, and the cohorts to look in if it has them. */
export function chooseIndex(list: List, search: Search): { index: IndexName; cohorts: number[] } {
  if (list === 'online') return { index: 'online', cohorts: [] };
  const firstDay = Date.parse(search.bornAfter) / millisecondsInDay;
  const lastDay = Date.parse(search.bornBy) / millisecondsInDay;
  return lastDay - firstDay <= MAX_COHORT_DAYS
    ? { index: 'cohort', cohorts: groupsBetween(firstDay, lastDay, COHORT_SHIFT) }
    : { index: 'place', cohorts: [] };
}
