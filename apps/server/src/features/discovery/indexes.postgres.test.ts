import { profilesApi } from '@td/core/api/profiles';
import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { setUpServer } from '../../../test/setup';

const server = setUpServer();

it('keeps both indexes true while heartbeats, edits and suspensions race', async () => {
  const members = await Promise.all(
    Array.from({ length: 20 }, () => server.addMember({ plan: 'week' })),
  );
  for (const [index, member] of members.entries()) {
    const status = index % 2 === 0 ? 'suspended' : 'active';
    const [heartbeat, edit] = await Promise.all([
      member.send(profilesApi.heartbeat),
      member.send(profilesApi.update, { body: { isPrivate: true } }),
      server.db.updateTable('users').set({ status }).where('id', '=', member.id).execute(),
    ]);
    expect(Math.max(heartbeat.statusCode, edit.statusCode)).toBeLessThan(500);
  }

  const rowsOf = async (table: string) =>
    (
      await sql`select member_id, private_until::text from ${sql.table(table)} order by 1`.execute(
        server.db,
      )
    ).rows;
  const truth = await rowsOf('discoverable_source');
  expect(truth).toHaveLength(10);
  expect(await rowsOf('discoverable_members')).toEqual(truth);
  expect(await rowsOf('online_members')).toEqual(truth);
});
