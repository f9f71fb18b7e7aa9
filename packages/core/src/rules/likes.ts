import { millisecondsInMinute } from 'date-fns/constants';

export const DECISIONS = ['like', 'pass'] as const;
export type Decision = (typeof DECISIONS)[number];

export const LIKE_SEGMENTS = ['liked_me', 'i_liked', 'mutual'] as const;
export type LikeSegment = (typeof LIKE_SEGMENTS)[number];

export const LIKE_SORTS = ['newest', 'nearest'] as const;
export type LikeSort = (typeof LIKE_SORTS)[number];

/** Counting stops here, so that the most liked member's page is as quick as anyone's. */
export const LIKE_COUNT_LIMIT = 1000;

/** A locked segment is a count and nothing else. */
export function isLocked(segment: LikeSegment, { vip }: { vip: boolean }): boolean {
  return segment === 'liked_me' && !vip;
}

const UNDO_WINDOW_MS = 10 * millisecondsInMinute;

export function isUndoable(swipedAt: Date, now: Date): boolean {
  return now.getTime() - swipedAt.getTime() <= UNDO_WINDOW_MS;
}

export interface Swipe {
  decision: Decision;
  /** Whether it takes the member out of Liked me without liking them back. */
  dismisses: boolean;
}

/** Only a VIP's pass dismisses a like: a falling count would tell a free member whose it was. */
export function swipeBy({ vip }: { vip: boolean }, decision: Decision): Swipe {
  return { decision, dismisses: vip && decision === 'pass' };
}

/** What a swipe does, given the one in force on the same member. */
export function effectOf(next: Swipe, inForce: Swipe | undefined): 'new' | 'repeat' | 'refused' {
  if (!inForce) return 'new';
  if (inForce.decision === 'like') return next.decision === 'like' ? 'repeat' : 'refused';
  return next.decision === 'like' || (next.dismisses && !inForce.dismisses) ? 'new' : 'repeat';
}
