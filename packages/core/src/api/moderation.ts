import { z } from 'zod';
import { memberText, TEXT_LIMITS } from '../rules/text';
import { defineRoute } from './route';
import { CONTACT_TOPICS, REPORT_REASONS } from './safety';
import { id, identity, instant, pageOf, pageQuery, photo } from './shapes';

/** An account as a moderator sees it. The name is always the current one. */
const person = z.object({
  id,
  displayName: z.string().nullable(),
  status: z.enum(['active', 'suspended', 'deleted']),
});
export type Person = z.output<typeof person>;

const reportState = z.enum(['open', 'dismissed', 'actioned']);
export type ReportState = z.output<typeof reportState>;

const report = z.object({
  id,
  reason: z.enum(REPORT_REASONS),
  note: z.string(),
  state: reportState,
  createdAt: instant,
  reporter: person,
  reported: person,
});
export type Report = z.output<typeof report>;

/** Copied when the report is made. It holds no name, because no former name is ever kept. */
const evidence = z.object({
  about: z.string(),
  pronouns: z.string().nullable(),
  identityLabel: z.string().nullable(),
  /** Oldest first. */
  messages: z.array(
    z.object({ from: z.enum(['reporter', 'reported']), body: z.string(), createdAt: instant }),
  ),
});
export type Evidence = z.output<typeof evidence>;

const reportTally = z.record(reportState, z.int());
export type ReportTally = z.output<typeof reportTally>;

const memberRecord = z.object({
  joinedAt: instant,
  age: z.int().nullable(),
  genderIdentity: identity.nullable(),
  blockedBy: z.int(),
  blocking: z.int(),
  reportsMade: reportTally,
  reportsReceived: reportTally,
});
export type MemberRecord = z.output<typeof memberRecord>;

const reportDetail = report.extend({
  evidence,
  photos: z.array(photo),
  reportedRecord: memberRecord,
  reporterRecord: memberRecord,
  /** The latest other reports about the same member. */
  otherReports: z.array(report),
});
export type ReportDetail = z.output<typeof reportDetail>;

export const suspension = z.object({ reason: memberText(TEXT_LIMITS.moderatorReason) });

const suspendedMember = z.object({ member: person, reason: z.string().nullable(), at: instant });
export type SuspendedMember = z.output<typeof suspendedMember>;

const pendingPhoto = z.object({ photo, owner: person, createdAt: instant });
export type PendingPhoto = z.output<typeof pendingPhoto>;

const photoVerdict = z.enum(['approved', 'rejected']);
export type PhotoVerdict = z.output<typeof photoVerdict>;

const ticket = z.object({
  id,
  topic: z.enum(CONTACT_TOPICS),
  body: z.string(),
  createdAt: instant,
  sender: person,
  replyTo: z.string().nullable(),
  suspensionReason: z.string().nullable(),
});
export type Ticket = z.output<typeof ticket>;

const logEntry = z.object({
  id: z.int(),
  action: z.enum([
    'dismiss',
    'suspend',
    'reinstate',
    'approve_photo',
    'reject_photo',
    'close_message',
    'appoint',
  ]),
  /** Null for the operator's command, and once that account is purged. */
  moderator: person.nullable(),
  /** Null, like the reason, once that account is purged. */
  member: person.nullable(),
  reason: z.string().nullable(),
  createdAt: instant,
});
export type LogEntry = z.output<typeof logEntry>;

const workload = z.object({ reports: z.int(), photos: z.int(), messages: z.int() });
export type Workload = z.output<typeof workload>;

const access = 'moderator';
const byId = z.object({ id });

export const moderationApi = {
  workload: defineRoute({
    method: 'GET',
    path: '/moderation/workload',
    summary: 'How many reports, photos and messages are waiting',
    access,
    response: workload,
  }),
  reports: defineRoute({
    method: 'GET',
    path: '/moderation/reports',
    summary: 'Open reports, oldest first, except those about the caller',
    access,
    query: pageQuery,
    response: pageOf(report),
  }),
  report: defineRoute({
    method: 'GET',
    path: '/moderation/reports/:id',
    summary: "A report with its evidence and both members' records",
    access,
    params: byId,
    response: reportDetail,
  }),
  dismiss: defineRoute({
    method: 'POST',
    path: '/moderation/reports/:id/dismiss',
    summary: 'Close a report without action',
    access,
    params: byId,
  }),
  suspend: defineRoute({
    method: 'POST',
    path: '/moderation/reports/:id/suspend',
    summary: 'Uphold a report and suspend the member, who can read the reason',
    access,
    params: byId,
    body: suspension,
  }),
  suspended: defineRoute({
    method: 'GET',
    path: '/moderation/suspensions',
    summary: 'Suspended members, newest first',
    access,
    query: pageQuery,
    response: pageOf(suspendedMember),
  }),
  reinstate: defineRoute({
    method: 'DELETE',
    path: '/moderation/suspensions/:userId',
    summary: 'Lift a suspension',
    access,
    params: z.object({ userId: id }),
  }),
  photos: defineRoute({
    method: 'GET',
    path: '/moderation/photos',
    summary: 'Photos that await review, oldest first',
    access,
    query: pageQuery,
    response: pageOf(pendingPhoto),
  }),
  reviewPhoto: defineRoute({
    method: 'POST',
    path: '/moderation/photos/:key/review',
    summary: 'Approve or reject a photo',
    access,
    params: z.object({ key: id }),
    body: z.object({ status: photoVerdict }),
  }),
  messages: defineRoute({
    method: 'GET',
    path: '/moderation/messages',
    summary: 'Open Contact Us messages and appeals, oldest first',
    access,
    query: pageQuery,
    response: pageOf(ticket),
  }),
  closeMessage: defineRoute({
    method: 'POST',
    path: '/moderation/messages/:id/close',
    summary: 'Mark a message as dealt with',
    access,
    params: byId,
  }),
  log: defineRoute({
    method: 'GET',
    path: '/moderation/log',
    summary: 'Who did what and when, newest first',
    access,
    query: pageQuery,
    response: pageOf(logEntry),
  }),
};
