import { z } from 'zod';
import { DECISIONS, LIKE_COUNT_LIMIT, LIKE_SEGMENTS, LIKE_SORTS } from '../rules/likes';
import { defineRoute } from './route';
import { card, id, instant, pageOf, pageQuery } from './shapes';

const decision = z.enum(DECISIONS);
const segment = z.enum(LIKE_SEGMENTS);
const count = z.int().max(LIKE_COUNT_LIMIT);

/** The segments in which another member's doing shows up, and so can be new. */
const incomingSegment = segment.exclude(['i_liked']);
export type IncomingSegment = z.output<typeof incomingSegment>;

const likeItem = z.object({
  member: card,
  /** When the like or the match was made. */
  at: instant,
  mutual: z.boolean(),
  /** In Liked me: I passed on this member before I was VIP. */
  passed: z.boolean(),
});
export type LikeItem = z.output<typeof likeItem>;

const likesPage = pageOf(likeItem).extend({
  count,
  locked: z.boolean(),
  /** Items later than this are new to the member. Without it, all of them are. */
  seenThrough: instant.optional(),
});
export type LikesPage = z.output<typeof likesPage>;

const likesQuery = pageQuery.extend({ segment, sort: z.enum(LIKE_SORTS).default('newest') });
export type LikesQuery = z.output<typeof likesQuery>;

const likesSummary = z.object({
  counts: z.record(segment, count),
  unseen: z.record(incomingSegment, count),
});
export type LikesSummary = z.output<typeof likesSummary>;

export const likesApi = {
  swipe: defineRoute({
    method: 'POST',
    path: '/swipes',
    summary: 'Like or pass on a member',
    body: z.object({ toUser: id, decision }),
    response: z.object({ matched: z.boolean() }),
  }),
  undo: defineRoute({
    method: 'POST',
    path: '/swipes/undo',
    summary: 'Take back the latest swipe of the last 10 minutes (VIP)',
    response: z.object({ member: card.nullable() }),
  }),
  list: defineRoute({
    method: 'GET',
    path: '/likes',
    summary: 'One segment of Likes. For a free member, Liked me is a count and nothing else',
    query: likesQuery,
    response: likesPage,
  }),
  summary: defineRoute({
    method: 'GET',
    path: '/likes/summary',
    summary: 'The count of each segment, and how many likes and matches are not yet seen',
    response: likesSummary,
  }),
  markSeen: defineRoute({
    method: 'POST',
    path: '/likes/seen',
    summary: 'Mark a segment as seen on every device: up to the item at `through`, or all of it',
    body: z.object({ segment: incomingSegment, through: instant.optional() }),
  }),
  unmatch: defineRoute({
    method: 'DELETE',
    path: '/matches/:memberId',
    summary: 'End a match and hide the two members from each other for good',
    params: z.object({ memberId: id }),
  }),
};
