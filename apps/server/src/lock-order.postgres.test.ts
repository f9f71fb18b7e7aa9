import { setTimeout } from 'node:timers/promises';
import { privacyApi } from '@td/core/api/privacy';
import { profilesApi } from '@td/core/api/profiles';
import { pushApi } from '@td/core/api/push';
import { sessionsApi } from '@td/core/api/sessions';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { everyoneIn, like } from '../test/likes';
import { setUpServer } from '../test/setup';
import type { Tables } from './platform/database/database';

const server = setUpServer();

async function countWaiting() {
  const { rows } = await sql<{ count: number }>`
    select count(*) from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`.execute(server.db);
  return rows[0]?.count ?? 0;
}

/** Starts each action once those before it are stuck behind the held rows, and then lets all go. */
async function queueBehind(table: keyof Tables, ...actions: (() => Promise<unknown>)[]) {
  const started: Promise<unknown>[] = [];
  await server.db.transaction().execute(async (trx) => {
    await sql`select from ${sql.table(table)} for update`.execute(trx);
    for (const action of actions) {
      started.push(action());
      while ((await countWaiting()) < started.length) await setTimeout(5);
    }
  });
  const outcomes = await Promise.allSettled(started);
  return outcomes.filter(({ status }) => status === 'rejected');
}

test('an edit and a deletion of one account both go through', async () => {
  const ash = await server.addMember();
  const failures = await queueBehind(
    'profiles',
    () => ash.call(profilesApi.update, { body: { about: 'Goodbye' } }),
    () => ash.call(privacyApi.deleteAccount),
  );
  expect(failures).toEqual([]);
});

test('a like and the deletion of its recipient both go through', async () => {
  // The liker's rows are locked first, so the like stops half-way through its locks.
  const ash = await server.addMember({ userId: '00000000-0000-4000-8000-000000000001' });
  const bo = await server.addMember();
  const failures = await queueBehind(
    'profiles',
    () => like(ash, bo),
    () => bo.call(privacyApi.deleteAccount),
  );
  expect(failures).toEqual([]);
  expect(await everyoneIn(ash, 'i_liked')).toEqual([]);
});

test('a sign-out goes through while its device registers again', async () => {
  const ash = await server.addMember();
  const register = () => ash.call(pushApi.register, { body: { token: 'one', platform: 'ios' } });
  await register();
  const failures = await queueBehind('devices', register, () =>
    ash.call(sessionsApi.logout, { body: { refreshToken: ash.refreshToken } }),
  );
  expect(failures).toEqual([]);
  expect(await server.db.selectFrom('devices').selectAll().execute()).toEqual([]);
});

test('a request that gives up on a lock leaves nothing waiting in the database', async () => {
  const ash = await server.addMember();
  await server.db.transaction().execute(async (trx) => {
    await sql`select from profiles for update`.execute(trx);
    const refusal = await ash.refusal(profilesApi.update, { body: { about: 'Hello' } });
    expect(refusal.code).toBe('try_later');
    expect(await countWaiting()).toBe(0);
  });
});
