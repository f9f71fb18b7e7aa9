import fc from 'fast-check';
import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { setUpServer } from '../../../test/setup';

const server = setUpServer();
const IDS = [1, 2, 3].map((number) => `00000000-0000-0000-0000-00000000000${number}`);

const setMatch = (unmatched: boolean) => (one: string, other: string) => sql`
  insert into matches (user_a, user_b, created_at, unmatched)
  values (least(${one}::uuid, ${other}), greatest(${one}::uuid, ${other}), now(), ${unmatched})
  on conflict (user_a, user_b) do update set unmatched = excluded.unmatched`;

const WRITES = {
  block: (one, other) =>
    sql`insert into blocks values (${one}, ${other}, now()) on conflict do nothing`,
  unblock: (one, other) => sql`delete from blocks where blocker = ${one} and blocked = ${other}`,
  match: setMatch(false),
  unmatch: setMatch(true),
  purge: (one) => sql`delete from users where id = ${one}`,
};

const anyStep = fc.tuple(
  fc.constantFrom(...Object.keys(WRITES)),
  fc.shuffledSubarray(IDS, { minLength: 2, maxLength: 2 }),
);

const rowsOf = async (query) => (await query.execute(server.db)).rows;

it('holds both sides of every block and unmatch, and nothing else, after any writes', async () => {
  const property = fc.asyncProperty(anyStep, async ([write, pair]) => {
    await rowsOf(sql`
      insert into users (id, created_at) select unnest(${IDS}::uuid[]), now() on conflict do nothing`);
    await rowsOf(WRITES[write](...pair));

    const expected = await rowsOf(sql`
      select blocker as member_id, blocked as other_id, 'own_block' as cause from blocks
      union all select blocked, blocker, 'their_block' from blocks
      union all select user_a, user_b, 'unmatch' from matches where unmatched
      union all select user_b, user_a, 'unmatch' from matches where unmatched order by 1, 2, 3`);
    expect(await rowsOf(sql`select * from estrangements order by 1, 2, 3`)).toEqual(expected);
  });
  await fc.assert(property, { numRuns: 300, endOnFailure: true });
});
