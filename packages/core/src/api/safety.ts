import { z } from 'zod';
import { memberText, TEXT_LIMITS } from '../rules/text';
import { defineRoute } from './route';
import { id, instant, pageOf, pageQuery } from './shapes';

export const REPORT_REASONS = [
  'harassment',
  'transphobia',
  'fetishising',
  'outing',
  'underage',
  'fake',
  'explicit',
  'other',
] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const CONTACT_TOPICS = ['help', 'safety', 'billing', 'bug', 'idea', 'appeal'] as const;
export type ContactTopic = (typeof CONTACT_TOPICS)[number];

/** How many of the pair's latest messages a report keeps. */
export const EVIDENCE_MESSAGES = 20;

const blockedMember = z.object({
  userId: id,
  /** Null for anyone who would still be hidden if the block were lifted. */
  displayName: z.string().nullable(),
  at: instant,
});
export type BlockedMember = z.output<typeof blockedMember>;

export const newReport = z.object({
  userId: id,
  reason: z.enum(REPORT_REASONS, 'Choose a reason.'),
  note: memberText(TEXT_LIMITS.reportNote).optional(),
});
export type NewReport = z.output<typeof newReport>;

export const newFeedback = z.object({
  topic: z.enum(CONTACT_TOPICS, 'Choose a topic.'),
  body: memberText(TEXT_LIMITS.feedback),
});
export type NewFeedback = z.output<typeof newFeedback>;

export const safetyApi = {
  block: defineRoute({
    method: 'POST',
    path: '/blocks',
    summary: 'Block a member. The answer is the same for any id',
    body: z.object({ userId: id }),
  }),
  blocked: defineRoute({
    method: 'GET',
    path: '/blocks',
    summary: 'The members whom the caller has blocked, newest first',
    query: pageQuery,
    response: pageOf(blockedMember),
  }),
  unblock: defineRoute({
    method: 'DELETE',
    path: '/blocks/:userId',
    summary: 'Lift a block. Likes that it voided stay void',
    params: z.object({ userId: id }),
  }),
  report: defineRoute({
    method: 'POST',
    path: '/reports',
    summary: 'Report a member to the moderators. The answer is the same for any id',
    body: newReport,
  }),
  sendFeedback: defineRoute({
    method: 'POST',
    path: '/feedback',
    summary: 'Write to the moderators, or appeal against a suspension',
    access: 'signedIn',
    body: newFeedback,
  }),
};
