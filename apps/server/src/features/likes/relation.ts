import type { Relation } from '@td/core/api/discovery';
import type { Database } from '../../platform/database/database';
import { findSwipeInForce, hasActiveMatch } from './swipe-queries';

/** It reads nothing of the member's own swipe, so it cannot give away a like. */
export async function swipeRelation(
  db: Database,
  viewerId: string,
  memberId: string,
): Promise<Pick<Relation, 'swipe' | 'matched'>> {
  const swipe = (await findSwipeInForce(db, viewerId, memberId))?.decision ?? null;
  return { swipe, matched: swipe === 'like' && (await hasActiveMatch(db, viewerId, memberId)) };
}
