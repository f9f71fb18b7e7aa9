import { profilesApi } from '@td/core/api/profiles';
import { cellOf } from '@td/core/rules/place';
import { addMinutes } from 'date-fns';
import { millisecondsInMinute } from 'date-fns/constants';
import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { kmAway, type TestMember } from '../../../../test/members';
import { seenIn } from '../../../../test/mirror';
import { setUpServer } from '../../../../test/setup';
import { markActive } from '../../profiles/queries';
import { ABOUT_NOBODY, advance, makeCopy } from './copy';
import { pruneLog } from './log';
import { createMirror, type Mirror } from './mirror';
import { MAX_CHANGES } from './news';

const server = setUpServer();

const seen = (mirror: Mirror) => seenIn(mirror, server.clock.now());
const treeOf = async (mirror: Mirror) => (await mirror.catchUp()).tree;
const run = (text: string) => sql.raw(text).execute(server.db);
const renameUnlogged = (name: string) =>
  run(`set local session_replication_role = replica; update profiles set display_name = '${name}'`);

/** A member, and a mirror that has seen them. */
async function setUp() {
  const member = await server.addMember({ displayName: 'Ada', plan: 'week', online: true });
  const mirror = createMirror(server.db);
  expect(await seen(mirror)).toMatchObject([{ memberId: member.id, displayName: 'Ada' }]);
  return { member, mirror, tree: await treeOf(mirror) };
}

const edits = (body: object) => (member: TestMember) => member.call(profilesApi.update, { body });
const activeIn =
  (...minutes: number[]) =>
  async ({ id }: TestMember) => {
    for (const minute of minutes)
      await markActive(server.db, id, addMinutes(server.clock.now(), minute));
  };
const AWKWARD = { displayName: 'Zoë "Z" \\ 🏳️‍⚧️', pronouns: 'null', identityLabel: '{a,b}' };

it.each<[string, (member: TestMember) => unknown, object[]]>([
  ['a new name', edits(AWKWARD), [AWKWARD]],
  ['a new identity', edits({ genderIdentity: 'agender' }), [{ genderIdentity: 'agender' }]],
  ['new interests', edits({ interestedIn: ['man'] }), []],
  ['private mode', edits({ isPrivate: true }), []],
  [
    'a move',
    (member) => member.call(profilesApi.setLocation, { body: kmAway(40) }),
    [{ km: 40, ...cellOf(kmAway(40)) }],
  ],
  [
    'a photo taken down',
    () => run('update profiles set card_photo_key = null'),
    [{ cardPhotoKey: null }],
  ],
  ['a suspension', () => run(`update users set status = 'suspended'`), []],
  ['an erased account', () => run('delete from users'), []],
  ['an erased profile', () => run('delete from profiles'), []],
  ['heartbeats', activeIn(1, 2), [{}]],
  ['heartbeats whose clock is set back', activeIn(1, -20, -10), []],
  [
    'a heartbeat after a suspension',
    (member) => run(`update users set status = 'suspended'`).then(() => activeIn(1)(member)),
    [],
  ],
  ['erased presence', () => run('delete from presence'), []],
  ['a newcomer', () => server.addMember({ online: true }), [{}, {}]],
])('follows %s without reading everyone again', async (_, change, expected) => {
  const { member, mirror, tree } = await setUp();
  await change(member);
  expect(await seen(mirror)).toMatchObject(expected);
  expect(await seen(mirror)).toEqual(await seen(createMirror(server.db)));
  expect(await treeOf(mirror)).toBe(tree);
});

it('learns of a heartbeat from the log alone', async () => {
  const member = await server.addMember();
  await run('delete from presence');
  const mirror = createMirror(server.db);
  expect(await seen(mirror)).toEqual([]);

  await member.call(profilesApi.heartbeat);
  const now = server.clock.now();
  expect((await mirror.catchUp()).changes).toEqual([
    { memberId: member.id, activeAt: now.getTime(), row: null },
  ]);
  expect(await seen(mirror)).toMatchObject([{ lastActiveAt: now }]);
});

it('misses nothing that is logged between two prunings', async () => {
  const { member, mirror, tree } = await setUp();
  for (const displayName of ['Bea', 'Cy', 'Dee']) {
    await edits({ displayName })(member);
    await pruneLog(server.db);
    expect(await seen(mirror)).toMatchObject([{ displayName }]);
  }
  expect(await treeOf(mirror)).toBe(tree);
});

it.each<[string, () => Promise<unknown>]>([
  ['is lost', () => run('delete from member_log')],
  [
    'was lost and another server has opened a new one',
    () => run('delete from member_log').then(() => createMirror(server.db).catchUp()),
  ],
  [
    'is from an earlier run of the database',
    () => run(`update member_log set database_started_at = 'epoch'`),
  ],
  [
    'was restored from a dump',
    () =>
      run(`create unlogged table restored (like member_log including all);
        insert into restored table member_log;
        drop table member_log; alter table restored rename to member_log`),
  ],
  ['was pruned past its place', () => pruneLog(server.db).then(() => pruneLog(server.db))],
  [
    'holds too many changes',
    () =>
      run(`insert into member_changes (member_id)
        select gen_random_uuid() from generate_series(1, ${MAX_CHANGES})`),
  ],
])('reads everyone again when the log %s', async (_, mishap) => {
  const { mirror } = await setUp();
  await renameUnlogged('Bea');
  await mishap();
  expect(await seen(mirror)).toMatchObject([{ displayName: 'Bea' }]);
});

it('takes a database whose transaction ids have gone back as lost', async () => {
  const copy = await makeCopy(server.db);
  copy.place.snapshot = '4000000000:4000000000:';
  const progress = await server.db.withConnection((connection) =>
    advance(connection, copy, ABOUT_NOBODY),
  );
  expect(progress).toBe('lost');
});

it('refuses while it cannot read the members, and then recovers', async () => {
  const { mirror } = await setUp();
  await run('delete from member_log; alter view member_entries rename to mislaid');
  const failure = await seen(mirror).catch((error) => error);
  await run('alter view mislaid rename to member_entries');
  expect(failure).toBeInstanceOf(Error);
  expect(await seen(mirror)).toHaveLength(1);
});

it('forgets who was changed within ten minutes', async () => {
  await server.jobs.runDue();
  await server.addMember();
  const logged = async () => (await run('select from member_changes')).rows.length;
  expect(await logged()).toBeGreaterThan(0);
  for (let turn = 0; turn < 2; turn++) {
    server.clock.advance(5 * millisecondsInMinute);
    await server.jobs.runDue();
  }
  expect(await logged()).toBe(0);
});
