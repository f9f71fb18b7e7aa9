import type { MemberProfile } from '@td/core/api/discovery';
import type { Database } from '../../platform/database/database';
import type { CardRow } from '../members/cards';
import { visibleMembers } from '../members/queries';
import type { Viewer } from '../members/visibility';

export function findProfile(
  db: Database,
  viewer: Viewer,
  memberId: string,
  now: Date,
): Promise<(CardRow & Pick<MemberProfile, 'about' | 'interestedIn'>) | undefined> {
  return visibleMembers(db, viewer, now)
    .select(['profiles.about', 'profiles.interestedIn'])
    .where('profiles.userId', '=', memberId)
    .executeTakeFirst();
}

export function findApprovedPhotos(db: Database, memberId: string): Promise<{ key: string }[]> {
  return db
    .selectFrom('photos')
    .select('key')
    .where('userId', '=', memberId)
    .where('status', '=', 'approved')
    .orderBy('position')
    .execute();
}
