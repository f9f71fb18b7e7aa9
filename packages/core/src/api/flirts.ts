import { z } from 'zod';
import { FLIRT_KINDS } from '../rules/flirts';
import { defineRoute } from './route';
import { card, id, instant, pageOf, pageQuery } from './shapes';

/** Counts stop here, and so do the lists that are not paged. */
export const MAX_FLIRTS_COUNTED = 1000;

const kind = z.enum(FLIRT_KINDS);

const quota = z.object({
  limit: z.int().nullable(),
  remaining: z.int().nullable(),
  nextFreeAt: instant.nullable(),
});

const newFlirt = z.object({
  toUser: id,
  kind: kind.default('wink'),
  clientId: z
    .string()
    .regex(/^[\w-]{1,64}$/)
    .optional()
    .describe('Made by the client. A retry with the same one succeeds and sends nothing more.'),
});
export type NewFlirt = z.output<typeof newFlirt>;

const box = z.enum(['received', 'sent']);
export type FlirtBox = z.output<typeof box>;

/** The newest flirt from one member to another, which stands for all of theirs. */
const flirtEntry = z.object({
  member: card,
  kind,
  at: instant,
  count: z.int(),
  /** Always false for a sent flirt: a sender never learns whether it was seen. */
  isNew: z.boolean(),
  /** Whether I like this member. */
  liked: z.boolean(),
  matched: z.boolean(),
});
export type FlirtEntry = z.output<typeof flirtEntry>;

const flirtSummary = z.object({
  received: z.int(),
  unseen: z.int(),
  sent: z.int(),
  /** The members behind the newest few received flirts. */
  senders: z.array(card),
});
export type FlirtSummary = z.output<typeof flirtSummary>;

const recentFlirts = z.object({ items: z.array(z.object({ memberId: id, againAt: instant })) });
export type RecentFlirts = z.output<typeof recentFlirts>;

const seenFlirts = z.object({
  memberIds: z.array(id).max(MAX_FLIRTS_COUNTED),
  upTo: instant.describe('The time of the newest flirt that was shown.'),
});
export type SeenFlirts = z.output<typeof seenFlirts>;

export const flirtsApi = {
  send: defineRoute({
    method: 'POST',
    path: '/flirts',
    summary: 'Send a flirt',
    body: newFlirt,
    response: z.object({ quota }),
  }),
  quota: defineRoute({
    method: 'GET',
    path: '/flirts/quota',
    summary: 'How many flirts are left in the rolling 24 hours',
    response: quota,
  }),
  list: defineRoute({
    method: 'GET',
    path: '/flirts',
    summary: 'Received or sent flirts, one row for each member, newest first',
    query: pageQuery.extend({ box: box.default('received') }),
    response: pageOf(flirtEntry),
  }),
  summary: defineRoute({
    method: 'GET',
    path: '/flirts/summary',
    summary: 'The counts of both boxes and of new flirts',
    response: flirtSummary,
  }),
  recent: defineRoute({
    method: 'GET',
    path: '/flirts/recent',
    summary: 'Whom I flirted with in the last 24 hours, and when I can again',
    response: recentFlirts,
  }),
  markSeen: defineRoute({
    method: 'POST',
    path: '/flirts/seen',
    summary: 'Take the "New" mark off the flirts from these members',
    body: seenFlirts,
  }),
  setDismissed: defineRoute({
    method: 'PATCH',
    path: '/flirts/received/:memberId',
    summary: "Dismiss a member's flirts until their next one, or bring them back",
    params: z.object({ memberId: id }),
    body: z.object({ dismissed: z.boolean() }),
  }),
};
