import type { MemberProfile } from '@td/core/api/discovery';
import type { Member } from '../../platform/http/caller';
import type { Parts } from '../../platform/platform';
import { unavailable } from '../../platform/refusal';
import { chatRelation } from '../chat/relation';
import { flirtRelation } from '../flirts/relation';
import { swipeRelation } from '../likes/relation';
import { toCard, toPhoto } from '../members/cards';
import { findApprovedPhotos, findProfile } from './queries';

export async function showProfile(
  { db, clock }: Parts<'db' | 'clock'>,
  viewer: Member,
  memberId: string,
): Promise<MemberProfile> {
  const now = clock.now();
  const row = await findProfile(db, viewer, memberId, now);
  if (!row) throw unavailable();

  const [photos, swipe, flirts, chat] = await Promise.all([
    findApprovedPhotos(db, memberId),
    swipeRelation(db, viewer.id, memberId),
    flirtRelation(db, viewer.id, memberId, now),
    chatRelation(db, viewer, memberId),
  ]);
  return {
    ...toCard(row, viewer, now),
    about: row.about,
    interestedIn: row.interestedIn,
    photos: photos.map(({ key }) => toPhoto(key)),
    relation: { ...swipe, ...flirts, ...chat },
  };
}
