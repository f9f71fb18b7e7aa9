import type { Parts } from '../../platform/platform';

/** Refreshes the Likes page of everyone who lists a member that has just left or come back. */
export async function refreshLikesListing(
  { db, events }: Parts<'db' | 'events'>,
  memberId: string,
): Promise<void> {
  const owners = await db
    .selectFrom('likeEntries')
    .select('ownerId')
    .distinct()
    .where('memberId', '=', memberId)
    .execute();
  for (const { ownerId } of owners) events.publish(ownerId, { type: 'stale', topics: ['likes'] });
}
