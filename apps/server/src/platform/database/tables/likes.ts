import type { Generated } from 'kysely';

export interface LikeTables {
  swipes: {
    id: Generated<number>;
    fromUser: string;
    toUser: string;
    decision: 'like' | 'pass';
    createdAt: Date;
    undone: Generated<boolean>;
    inForce: Generated<boolean>;
  };
  matches: {
    id: Generated<string>;
    userA: string;
    userB: string;
    createdAt: Date;
    active: Generated<boolean>;
    unmatched: Generated<boolean>;
  };
}
