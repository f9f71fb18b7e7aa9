import type { Evidence } from '@td/core/api/moderation';
import type { NewReport } from '@td/core/api/safety';
import type { Database } from '../../platform/database/database';
import type { Member } from '../../platform/http/caller';
import type { Parts } from '../../platform/platform';
import { invalidField } from '../../platform/refusal';
import { findLatestMessages, findProfileText, insertReport } from './queries';

async function gatherEvidence(db: Database, reporter: string, reported: string): Promise<Evidence> {
  const text = await findProfileText(db, reported);
  const messages = await findLatestMessages(db, reporter, reported);
  return {
    ...(text ?? { about: '', pronouns: null, identityLabel: null }),
    messages: messages.reverse().map(({ senderId, body, createdAt }) => ({
      from: senderId === reporter ? 'reporter' : 'reported',
      body,
      createdAt: createdAt.toISOString(),
    })),
  };
}

/** A report only joins the queue: no number of them changes anything for the member. */
export async function fileReport(
  caller: Member,
  { db, clock }: Parts<'db' | 'clock'>,
  { userId, reason, note = '' }: NewReport,
): Promise<void> {
  if (userId === caller.id) throw invalidField('userId', 'You cannot report yourself.');
  const evidence = await gatherEvidence(db, caller.id, userId);
  await insertReport(db, userId, {
    reporter: caller.id,
    reason,
    note,
    evidence,
    createdAt: clock.now(),
  });
}
