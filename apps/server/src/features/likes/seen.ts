import type { IncomingSegment } from '@td/core/api/likes';
import { isLocked } from '@td/core/rules/likes';
import { clamp } from 'date-fns';
import { sql } from 'kysely';
import type { Member } from '../../platform/http/caller';
import type { Parts } from '../../platform/platform';

/** The marks only move forward, so a slow device cannot bring back a badge. */
export async function markSeen(
  caller: Member,
  { db, clock, events }: Parts<'db' | 'clock' | 'events'>,
  { segment, through }: { segment: IncomingSegment; through?: string },
): Promise<void> {
  const now = clock.now();
  const locked = isLocked(segment, caller.entitlement);
  // By moving the mark in steps and watching the badge, a free member could date each like.
  const mark = locked || through === undefined ? now : clamp(through, { start: 0, end: now });

  await db
    .insertInto('likesSeen')
    .values({
      userId: caller.id,
      segment,
      noticedThrough: mark,
      shownThrough: locked ? null : mark,
    })
    .onConflict((conflict) =>
      conflict.columns(['userId', 'segment']).doUpdateSet({
        noticedThrough: sql`greatest(likes_seen.noticed_through, excluded.noticed_through)`,
        shownThrough: sql`greatest(likes_seen.shown_through, excluded.shown_through)`,
      }),
    )
    .execute();
  events.publish(caller.id, { type: 'stale', topics: ['likes'] });
}
