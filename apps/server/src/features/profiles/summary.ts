import { completeness } from '@td/core/rules/completeness';
import { coverageMask, identityBit } from '@td/core/rules/identity';
import type { Database } from '../../platform/database/database';

/** Recomputes a profile's derived columns. Call it in the transaction of any change to them. */
export async function refreshSummary(trx: Database, userId: string): Promise<void> {
  const profile = await trx
    .selectFrom('profiles')
    .select(['displayName', 'genderIdentity', 'interestedIn', 'about', 'latCell', 'onboarded'])
    .where('userId', '=', userId)
    .forUpdate()
    .executeTakeFirstOrThrow();
  const photos = await trx
    .selectFrom('photos')
    .select(['key', 'status'])
    .where('userId', '=', userId)
    .where('status', '<>', 'rejected')
    .orderBy('position')
    .execute();

  const { displayName, genderIdentity, interestedIn, latCell } = profile;
  const hasEverything =
    [displayName, genderIdentity, latCell].every((part) => part !== null) &&
    interestedIn.length > 0 &&
    photos.length > 0;

  await trx
    .updateTable('profiles')
    .set({
      identityBit: genderIdentity ? identityBit(genderIdentity) : 0,
      interestMask: coverageMask(interestedIn),
      completeness: completeness({ ...profile, photoCount: photos.length }),
      cardPhotoKey: photos.find(({ status }) => status === 'approved')?.key ?? null,
      // A member whose last photo is rejected stays onboarded.
      onboarded: profile.onboarded || hasEverything,
    })
    .where('userId', '=', userId)
    .execute();
}
