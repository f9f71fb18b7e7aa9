import { chatApi } from '@td/core/api/chat';
import { flirtsApi } from '@td/core/api/flirts';
import { likesApi } from '@td/core/api/likes';
import { safetyApi } from '@td/core/api/safety';
import { PostgresQueryCompiler, sql, type CompiledQuery } from 'kysely';
import { afterAll, beforeAll, expect, inject, it, vi } from 'vitest';
import { openTestDatabase } from '../../../test/database';
import { addLikers } from '../../../test/likes';
import type { TestMember } from '../../../test/members';
import { createTestServer, type TestServer } from '../../../test/server';
import { refreshContacts } from '../safety/contacts';

const CONTACTS = 500;
const BLOCKS = 1000;

const EACH_LIKE_LEADS_FURTHER = `
  insert into users (id, created_at) select md5(n::text)::uuid, now() from generate_series(0, 3000) n;
  create temporary view pairs as select from_user as one, to_user as other from swipes
    union all select md5(n::text)::uuid, md5((n - 1)::text)::uuid from generate_series(1, 3000) n;
  insert into flirts (from_user, to_user, kind, created_at) select one, other, 'wink', now() from pairs;
  insert into presence select one, '2100-01-01' from pairs;
  insert into conversations (user_a, user_b) select least(one, other), greatest(one, other) from pairs;
  insert into conversation_sides (conversation_id, user_id, other_id, active_at, unread)
  select id, side.*, now(), 1 from conversations, lateral (values (user_a, user_b), (user_b, user_a)) side;
  insert into blocks select one, gen_random_uuid(), now() from pairs;
  drop view pairs`;

let server: TestServer;
let me: TestMember;

// On a database of its own, since it leaves statistics behind.
beforeAll(async () => {
  server = await createTestServer(await openTestDatabase(inject('postgresUrl')));
  me = await server.addMember({ plan: 'week' });
  const likers = await addLikers(server, me, await server.addMember(), CONTACTS);
  await sql.raw(EACH_LIKE_LEADS_FURTHER).execute(server.db);
  await sql`vacuum analyze`.execute(server.db);
  // The planner does not know of these.
  await sql`
    insert into blocks select ${me.id}::uuid, unnest(${likers.slice(0, 40)}::uuid[]), now()
    union all select md5(n::text)::uuid, ${me.id}, now() from generate_series(1, ${BLOCKS}::int) n
  `.execute(server.db);
});

afterAll(async () => {
  await server.app.close();
  await server.db.destroy();
});

function rowsHandled({ Plans = [], ...step }): number {
  const eachTime = step['Actual Rows'] + (step['Rows Removed by Join Filter'] ?? 0);
  return Plans.reduce((sum, plan) => sum + rowsHandled(plan), eachTime * step['Actual Loops']);
}

function textOf(value: unknown) {
  if (Array.isArray(value)) return `{${value.join()}}`;
  return value instanceof Date ? value.toISOString() : String(value);
}

/** Prepared, so that it gets the plan that a request's query gets. */
function workOf({ sql: text, parameters }: CompiledQuery) {
  const values = parameters.map((value) => `'${textOf(value)}'`);
  return server.db.withConnection(async ({ query }) => {
    await query(`prepare measured as ${text}`, []);
    const { rows } = await query(
      `explain (analyze, timing off, format json) execute measured(${values.join()})`,
      [],
    );
    await query('deallocate measured', []);
    return rowsHandled(rows[0]['QUERY PLAN'][0].Plan);
  });
}

it.each<[string, () => Promise<unknown>]>([
  ['likes', () => me.call(likesApi.list, { query: { segment: 'liked_me' } })],
  ['the counts of likes', () => me.call(likesApi.summary)],
  ['flirts', () => me.call(flirtsApi.list, { query: { box: 'received' } })],
  ['the counts of flirts', () => me.call(flirtsApi.summary)],
  ['chats', () => me.call(chatApi.list, { query: {} })],
  ['the unread count', () => me.call(chatApi.unread)],
  ['blocked members', () => me.call(safetyApi.blocked, { query: {} })],
  ['contacts', () => refreshContacts(server, me.id)],
])('reads %s without comparing every row with every block', async (_, read) => {
  const compile = vi.spyOn(PostgresQueryCompiler.prototype, 'compileQuery');
  await read();
  const queries = compile.mock.results.map(({ value }) => value);
  compile.mockRestore();

  const guarded = queries.filter((query) => query.sql.includes('estrangements'));
  expect(guarded).not.toEqual([]);
  for (const query of guarded) expect(await workOf(query)).toBeLessThan(12 * (CONTACTS + BLOCKS));
});
