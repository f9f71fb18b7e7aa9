import type { Relation } from '@td/core/api/discovery';
import { flirtLapsesAt } from '@td/core/rules/flirts';
import type { Database } from '../../platform/database/database';
import { findLastFlirt } from './queries';

export async function flirtRelation(
  db: Database,
  viewerId: string,
  memberId: string,
  now: Date,
): Promise<Pick<Relation, 'flirtedMe' | 'flirtAgainAt'>> {
  const [theirs, mine] = await Promise.all([
    findLastFlirt(db, memberId, viewerId),
    findLastFlirt(db, viewerId, memberId),
  ]);
  const againAt = mine && flirtLapsesAt(mine.createdAt);
  return {
    flirtedMe: theirs ? { kind: theirs.kind, at: theirs.createdAt.toISOString() } : null,
    flirtAgainAt: againAt && againAt > now ? againAt.toISOString() : null,
  };
}
