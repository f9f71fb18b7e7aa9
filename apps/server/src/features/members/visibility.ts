/** Who sees whom. Every list, profile, photo, swipe, flirt and chat is guarded from here. */
import { identityBit } from '@td/core/rules/identity';
import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';
import type { Member } from '../../platform/http/caller';

export type Viewer = Pick<Member, 'id' | 'genderIdentity'>;

/** An id, or the SQL that stands for it in a statement that is built once. */
type IdTerm = string | Expression<unknown>;

/** Where a query finds the member who is looked at: in `profiles`, or in an index of it. */
export interface MemberColumns {
  id: Expression<unknown>;
  interestMask: Expression<unknown>;
  privateUntil: Expression<unknown>;
}

const PROFILE: MemberColumns = {
  id: sql.ref('profiles.userId'),
  interestMask: sql.ref('profiles.interestMask'),
  privateUntil: sql.ref('profiles.privateUntil'),
};

/** A subquery with the `id` of everyone whom a block or an unmatch, by either side, keeps apart. */
function estrangedFrom(viewerId: IdTerm): RawBuilder<{ id: string }> {
  return sql`(select other_id as id from estrangements where member_id = ${viewerId})`;
}

/** What the viewer cannot lift: a block by the other member, and an unmatch by either. */
function shutOutBy(viewerId: IdTerm): RawBuilder<{ id: string }> {
  return sql`(
    select other_id as id from estrangements where member_id = ${viewerId} and cause <> 'own_block'
  )`;
}

/** Hashes the ids once. Given "not in", the planner may compare every row with every id. */
function isNoneOf(id: Expression<unknown>, ids: RawBuilder<{ id: string }>): RawBuilder<SqlBool> {
  return sql`(${id} in ${ids}) is false`;
}

// "offset 0" keeps each of these a probe for one pair. Without it the planner may read all of the
// viewer's blocks, likes or flirts, which is slow for the most popular members.
export function isEstranged(viewerId: string, memberId: Expression<unknown>): RawBuilder<SqlBool> {
  return sql`exists (
    select from ${estrangedFrom(viewerId)} estranged where estranged.id = ${memberId} offset 0
  )`;
}

function hasLiked(member: MemberColumns, viewer: Viewer): RawBuilder<SqlBool> {
  return sql`exists (
    select from swipes their_like where their_like.in_force and their_like.decision = 'like'
      and their_like.from_user = ${member.id} and their_like.to_user = ${viewer.id} offset 0
  )`;
}

function hasReachedOut(member: MemberColumns, viewer: Viewer): RawBuilder<SqlBool> {
  return sql`(${hasLiked(member, viewer)} or exists (
    select from flirts their_flirt
    where their_flirt.from_user = ${member.id} and their_flirt.to_user = ${viewer.id} offset 0
  ) or exists (
    select from conversation_sides their_side where their_side.last_sent_at is not null
      and their_side.user_id = ${member.id} and their_side.other_id = ${viewer.id} offset 0
  ))`;
}

function isInterestedIn(member: MemberColumns, viewer: Viewer): RawBuilder<SqlBool> {
  return sql`${member.interestMask} & ${identityBit(viewer.genderIdentity)}::smallint <> 0`;
}

function isPublic(member: MemberColumns, now: Date): RawBuilder<SqlBool> {
  return sql`(${member.privateUntil} is null or ${member.privateUntil} <= ${now})`;
}

function welcomes(member: MemberColumns, viewer: Viewer, now: Date): RawBuilder<SqlBool> {
  return sql`(
    (${isInterestedIn(member, viewer)} and ${isPublic(member, now)})
    or ${hasReachedOut(member, viewer)}
  )`;
}

function isOpenTo(viewer: Viewer, now: Date): RawBuilder<SqlBool> {
  return sql`(
    users.status = 'active' and profiles.onboarded and ${PROFILE.id} <> ${viewer.id}
    and ${welcomes(PROFILE, viewer, now)}
  )`;
}

/** Whether the viewer can see the member in a query's `profiles` and `users`. */
export function canSee(viewer: Viewer, now: Date): RawBuilder<SqlBool> {
  return sql`(${isOpenTo(viewer, now)} and not ${isEstranged(viewer.id, PROFILE.id)})`;
}

/** As `canSee`, for the many rows of an index that holds only other active, onboarded members. */
export function canSeeListed(
  viewer: Viewer,
  member: MemberColumns,
  now: Date,
): RawBuilder<SqlBool> {
  return sql`(${welcomes(member, viewer, now)} and ${isNoneOf(member.id, estrangedFrom(viewer.id))})`;
}

/** As `canSee`, had the viewer not blocked the member. */
export function couldSeeUnblocked(viewer: Viewer, now: Date): RawBuilder<SqlBool> {
  return sql`(${isOpenTo(viewer, now)} and ${isNoneOf(PROFILE.id, shutOutBy(viewer.id))})`;
}

/** Those for whom discovery makes an exception, when one viewer looks. */
export type Exception = 'hidden' | 'privateLikers';

/** Subqueries with the `id` of each exception. Public likers, who may be many, are not read. */
export function exceptionsFor(
  viewerId: Expression<unknown>,
): Record<Exception, RawBuilder<{ id: string }>> {
  return {
    hidden: sql`(select ${viewerId} as id union all ${estrangedFrom(viewerId)})`,
    privateLikers: sql`(
      select member_id as id from like_entries
      where owner_id = ${viewerId} and private_until is not null
        and segment in ('liked_me', 'answered')
    )`,
  };
}

export interface Discoverable<Key> {
  key: Key;
  interestMask: number;
  /** In milliseconds, and 0 for a public member. */
  privateUntil: number;
}

/**
 * The stricter rule of Matches, Quick Match and Who's Online, which search active, onboarded
 * members in memory.
 */
export function discoverableBy<Key>(
  viewer: Viewer,
  { hidden, privateLikers }: Record<Exception, { has: (key: Key) => boolean }>,
  now: Date,
): (member: Discoverable<Key>) => boolean {
  const viewerBit = identityBit(viewer.genderIdentity);
  return ({ key, interestMask, privateUntil }) =>
    (interestMask & viewerBit) !== 0 &&
    (privateUntil <= now.getTime() || privateLikers.has(key)) &&
    !hidden.has(key);
}
