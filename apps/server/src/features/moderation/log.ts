import type { LogEntry } from '@td/core/api/moderation';
import type { Page } from '@td/core/api/shapes';
import { z } from 'zod';
import type { Caller } from '../../platform/http/caller';
import { openPager } from '../../platform/paging';
import type { Parts } from '../../platform/platform';
import { findLogEntries } from './account-queries';
import { withIsoTime } from './lists';

export async function listLog(
  caller: Caller,
  { db, secrets }: Parts<'db' | 'secrets'>,
  cursor: string | undefined,
): Promise<Page<LogEntry>> {
  const pager = openPager(secrets, z.int(), { viewerId: caller.id, list: 'log', cursor });
  const entries = await findLogEntries(db, pager.after ?? Number.MAX_SAFE_INTEGER);
  return pager.page(entries, withIsoTime, ({ id }) => id);
}
