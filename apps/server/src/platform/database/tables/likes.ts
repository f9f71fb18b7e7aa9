import type { IncomingSegment } from '@td/core/api/likes';
import type { Decision, LikeSegment } from '@td/core/rules/likes';
import type { Generated } from 'kysely';

export interface LikeTables {
  swipes: {
    id: Generated<number>;
    fromUser: string;
    toUser: string;
    decision: Decision;
    createdAt: Date;
    undone: Generated<boolean>;
    inForce: Generated<boolean>;
    dismisses: Generated<boolean>;
    replaces: number | null;
  };
  matches: {
    id: Generated<string>;
    userA: string;
    userB: string;
    createdAt: Date;
    active: Generated<boolean>;
    unmatched: Generated<boolean>;
  };
  likesSeen: {
    userId: string;
    segment: IncomingSegment;
    noticedThrough: Date;
    shownThrough: Date | null;
  };
  likeEntries: {
    memberId: string;
    ownerId: string;
    segment: LikeSegment | 'answered';
    at: Date;
    listed: boolean;
    interestMask: number;
    privateUntil: Date | null;
  };
}
