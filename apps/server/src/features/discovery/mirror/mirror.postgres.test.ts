import { profilesApi } from '@td/core/api/profiles';
import { addMinutes } from 'date-fns';
import { sql } from 'kysely';
import { expect, inject, it, onTestFinished, vi } from 'vitest';
import { startPostgres } from '../../../../../../tooling/postgres';
import { openTestDatabase } from '../../../../test/database';
import { block, pass } from '../../../../test/likes';
import { seenIn } from '../../../../test/mirror';
import { createTestServer } from '../../../../test/server';
import { setUpServer } from '../../../../test/setup';
import type { Connection, Database, DatabasePool } from '../../../platform/database/database';
import { markActive } from '../../profiles/queries';
import { keyOf } from './keys';
import { createMirror, type Mirror } from './mirror';

const server = setUpServer();
const POOL_SIZE = 10;

const namesIn = async (mirror: Mirror) =>
  (await seenIn(mirror, server.clock.now())).map(({ displayName }) => displayName).sort();
const rename = (db: Database, { id }: { id: string }, displayName: string) =>
  db.updateTable('profiles').set({ displayName }).where('userId', '=', id).execute();

it('catches a change that began before another but was committed after it', async () => {
  const slow = await server.addMember({ displayName: 'Slow', online: true });
  const quick = await server.addMember({ displayName: 'Quick', online: true });
  const mirror = createMirror(server.db);
  await mirror.catchUp();

  await server.db.transaction().execute(async (trx) => {
    await rename(trx, slow, 'Slower');
    await rename(server.db, quick, 'Quicker');
    expect(await namesIn(mirror)).toEqual(['Quicker', 'Slow']);
  });
  expect(await namesIn(mirror)).toEqual(['Quicker', 'Slower']);
});

it.each([2, -2])(
  'keeps the heartbeat written last, at %i minutes, though its transaction began first',
  async (minutes) => {
    const { id } = await server.addMember();
    const mirror = createMirror(server.db);
    await mirror.catchUp();
    const now = server.clock.now();

    await server.db.transaction().execute(async (trx) => {
      await sql`select pg_current_xact_id()`.execute(trx);
      await markActive(server.db, id, addMinutes(now, 1));
      await markActive(trx, id, addMinutes(now, minutes));
    });
    expect(await seenIn(mirror, now)).toMatchObject([{ lastActiveAt: addMinutes(now, minutes) }]);
  },
);

it('hides a suspended member on a database put back to before heartbeats carried a time', async () => {
  const db = await openTestDatabase(inject('postgresUrl'), '011-estrangements');
  const own = await createTestServer(db);
  onTestFinished(() => own.app.close().then(() => db.destroy()));
  await own.addMember({ displayName: 'Ada', online: true });
  const mirror = createMirror(db);
  const { tree } = await mirror.catchUp();
  const remove = vi.spyOn(tree, 'remove');

  await db.updateTable('users').set({ status: 'suspended' }).execute();
  expect(await namesIn(mirror)).toEqual([]);
  expect(remove).toHaveBeenCalledOnce();
});

/** A mirror whose next answer is held up on its way, for as long as `meanwhile` takes. */
async function onSlowNetwork() {
  const delays: (() => Promise<unknown>)[] = [];
  const asked: (readonly unknown[])[] = [];
  const slowed = (connection: Connection): Connection => ({
    ...connection,
    async query(text, values) {
      const result = await connection.query(text, values);
      asked.push(values);
      await delays.shift()?.();
      return result;
    },
  });
  const mirror = createMirror({
    withoutPlugins: () => server.db.withoutPlugins(),
    withConnection: (run) => server.db.withConnection((connection) => run(slowed(connection))),
  } as DatabasePool);
  await mirror.catchUp();
  asked.length = 0;
  return {
    mirror,
    asked,
    holdNextAnswer: (meanwhile: () => Promise<unknown>) => delays.push(meanwhile),
  };
}

it('is not set back by an old answer that arrives late', async () => {
  const member = await server.addMember({ online: true });
  const { mirror, holdNextAnswer } = await onSlowNetwork();
  await rename(server.db, member, 'Old');
  holdNextAnswer(() => rename(server.db, member, 'New').then(() => mirror.catchUp()));
  expect(await namesIn(mirror)).toEqual(['New']);
});

it('never shows a member who blocked the viewer and went public during the search', async () => {
  const viewer = await server.addMember();
  const member = await server.addMember({ plan: 'week', isPrivate: true, online: true });
  const { mirror, holdNextAnswer } = await onSlowNetwork();
  holdNextAnswer(async () => {
    await block(member, viewer);
    await member.call(profilesApi.update, { body: { isPrivate: false } });
    await mirror.catchUp();
  });
  expect(await seenIn(mirror, server.clock.now(), viewer.id)).toEqual([]);
  expect(await namesIn(mirror)).toHaveLength(1);
});

it('keeps the swipes of an overtaken search, and does not read them again', async () => {
  const [viewer, member] = [await server.addMember(), await server.addMember()];
  await pass(viewer, member);
  const { mirror, asked, holdNextAnswer } = await onSlowNetwork();
  holdNextAnswer(() => member.call(profilesApi.heartbeat).then(() => mirror.catchUp()));

  const { exceptions } = await mirror.catchUp({ viewerId: viewer.id, hidesSwiped: true });
  expect(exceptions.hidden.has(keyOf(member.id))).toBe(true);
  const asksForSwipes = ([, swiperId]) => swiperId === viewer.id;
  expect(asked.map(asksForSwipes)).toEqual([true, false, false]);
});

it('drafts while it waits for an answer', async () => {
  const { mirror, holdNextAnswer } = await onSlowNetwork();
  const makeDraft = vi.fn(() => 'a draft');
  holdNextAnswer(() => vi.waitFor(() => expect(makeDraft).toHaveBeenCalled()));
  expect((await mirror.catchUp(undefined, makeDraft)).draft).toBe('a draft');
});

it('does not fetch a backlog again for each search that queued for a connection', async () => {
  const member = await server.addMember();
  const mirror = createMirror(server.db);
  await mirror.catchUp();
  await rename(server.db, member, 'Renamed');

  const answers = await Promise.all(Array.from({ length: 100 }, () => mirror.catchUp()));
  const withBacklog = answers.filter(({ changes }) => changes.length > 0).length;
  expect(withBacklog).toBeGreaterThan(0);
  expect(withBacklog).toBeLessThanOrEqual(POOL_SIZE);
});

it('shows each change to the very next search, while others change and search', async () => {
  const members = await Promise.all(
    Array.from({ length: 12 }, () => server.addMember({ plan: 'week', online: true })),
  );
  const mirror = createMirror(server.db);
  const { tree } = await mirror.catchUp();

  const live = async (member: (typeof members)[number]) => {
    for (let turn = 0; turn < 8; turn++) {
      const body = { displayName: `Turn ${turn}`, isPrivate: turn % 3 === 1 };
      await Promise.all([
        member.call(profilesApi.heartbeat),
        member.call(profilesApi.update, { body }),
      ]);
      const found = await seenIn(mirror, server.clock.now());
      expect(found.find(({ memberId }) => memberId === member.id)?.displayName).toBe(
        body.isPrivate ? undefined : body.displayName,
      );
    }
  };
  await Promise.all(members.map(live));
  expect((await mirror.catchUp()).tree).toBe(tree);
});

it('keeps a change that it had not yet fetched when the database crashed', async () => {
  const cluster = await startPostgres();
  const db = await openTestDatabase(cluster.url);
  const own = await createTestServer(db);
  onTestFinished(async () => {
    await own.app.close();
    await db.destroy();
    await cluster.remove();
  });
  await own.addMember({ displayName: 'Stays', online: true });
  const { id } = await own.addMember({ displayName: 'Suspended', online: true });
  const mirror = createMirror(db);
  expect(await namesIn(mirror)).toEqual(['Stays', 'Suspended']);

  await db.updateTable('users').set({ status: 'suspended' }).where('id', '=', id).execute();
  await cluster.crash();
  await cluster.start();
  await vi.waitFor(() => sql`select`.execute(db));
  expect(await namesIn(mirror)).toEqual(['Stays']);
});
