import { likesApi } from '@td/core/api/likes';
import { voidLikesBetween } from '../src/features/likes/sever';
import type { TestMember } from './members';
import type { TestServer } from './server';

interface Someone {
  id: string;
}

export const like = (from: TestMember, to: Someone) =>
  from.call(likesApi.swipe, { body: { toUser: to.id, decision: 'like' } });

export const pass = (from: TestMember, to: Someone) =>
  from.call(likesApi.swipe, { body: { toUser: to.id, decision: 'pass' } });

export const undo = (member: TestMember) => member.call(likesApi.undo);

export const unmatch = (member: TestMember, other: Someone) =>
  member.call(likesApi.unmatch, { params: { memberId: other.id } });

export const block = (server: TestServer, a: Someone, b: Someone) =>
  server.db.transaction().execute(async (trx) => {
    await trx
      .insertInto('blocks')
      .values({ blocker: a.id, blocked: b.id, createdAt: server.clock.now() })
      .execute();
    await voidLikesBetween(trx, a.id, b.id);
  });

export const storedMatches = ({ db }: TestServer) =>
  db.selectFrom('matches').select(['id', 'active', 'unmatched']).execute();
