import type { Evidence, LogEntry, ReportState } from '@td/core/api/moderation';
import type { ContactTopic, ReportReason } from '@td/core/api/safety';
import type { Generated } from 'kysely';

export interface SafetyTables {
  blocks: { blocker: string; blocked: string; createdAt: Date };
  reports: {
    id: Generated<string>;
    reporter: string;
    reported: string | null;
    reason: ReportReason;
    note: string;
    evidence: Evidence;
    state: Generated<ReportState>;
    createdAt: Date;
  };
  feedbackTickets: {
    id: Generated<string>;
    userId: string;
    topic: ContactTopic;
    body: string;
    createdAt: Date;
    closedAt: Date | null;
  };
  moderationLog: {
    id: Generated<number>;
    action: LogEntry['action'];
    moderatorId: string | null;
    memberId: string | null;
    reason: string | null;
    createdAt: Date;
  };
}
