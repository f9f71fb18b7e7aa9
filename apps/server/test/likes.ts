import { likesApi, type LikesQuery } from '@td/core/api/likes';
import { safetyApi } from '@td/core/api/safety';
import type { LikeSegment, LikeSort } from '@td/core/rules/likes';
import { sql } from 'kysely';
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

export const block = (member: TestMember, other: Someone) =>
  member.call(safetyApi.block, { body: { userId: other.id } });

export const storedMatches = ({ db }: TestServer) =>
  db.selectFrom('matches').select(['id', 'active', 'unmatched']).execute();

export const likesOf = (
  member: TestMember,
  segment: LikeSegment,
  query: Partial<LikesQuery> = {},
) => member.call(likesApi.list, { query: { segment, ...query } });

/** The ids on every page of a segment. */
export async function everyoneIn(member: TestMember, segment: LikeSegment, sort?: LikeSort) {
  const ids: string[] = [];
  let cursor: string | undefined;
  do {
    const page = await likesOf(member, segment, { sort, cursor });
    ids.push(...page.items.map((item) => item.member.id));
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return ids;
}

/** Copies of `model`, a minute apart and newest first, who each like `member`. Quick for thousands. */
export async function addLikers(
  server: TestServer,
  member: Someone,
  model: Someone,
  count: number,
) {
  const { rows } = await sql<{ id: string }>`
    with likers as (
      select gen_random_uuid() as id, ${server.clock.now()}::timestamptz - n * interval '1 minute' as at
      from generate_series(1, ${count}::integer) n
    ), accounts as (
      insert into users (id, created_at) select id, at from likers
    ), copies as (
      insert into profiles
      select copy.* from likers, profiles model,
        jsonb_populate_record(model, jsonb_build_object('user_id', id)) copy
      where model.user_id = ${model.id}
    ), likes as (
      insert into swipes (from_user, to_user, decision, created_at)
      select id, ${member.id}, 'like', at from likers
    )
    select id from likers order by at desc`.execute(server.db);
  return rows.map(({ id }) => id);
}
