import fc from 'fast-check';
import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { setUpServer } from '../../../../test/setup';
import { idListOf, IdSet } from './id-list';
import { keyOf } from './keys';

const server = setUpServer();

async function listedByDatabase(ids: string[]) {
  const list = idListOf(sql`select unnest(${ids}::uuid[])`);
  return (await server.db.selectNoFrom(list.as('list')).executeTakeFirstOrThrow()).list;
}

it('finds exactly the ids that the database listed', async () => {
  const anyIds = fc.array(fc.uuid(), { size: 'medium' });
  const property = fc.asyncProperty(fc.array(anyIds), anyIds, async (lists, others) => {
    const keys = new IdSet(await Promise.all([[], ...lists].map(listedByDatabase)));
    const listed = lists.flat();
    const asked = [...listed, ...others];
    expect(asked.map((id) => keys.has(keyOf(id)))).toEqual(asked.map((id) => listed.includes(id)));
  });
  await fc.assert(property, { numRuns: 30 });
});
