import fs from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import { scratchFolder } from '../../../test/deployment';
import { openEmbedded } from './embedded';
import { tidyEmbedded } from './upkeep';

test('on disk, it syncs every commit and tidies up after itself', async () => {
  const db = await openEmbedded(join(await scratchFolder(), 'database'));
  await sql`create table counter as select generate_series(1, 1000) as value`.execute(db);

  const fsync = vi.spyOn(fs, 'fsyncSync');
  for (let commit = 0; commit < 20; commit++) {
    await sql`update counter set value = value + 1`.execute(db);
  }
  expect(fsync.mock.calls.length).toBeGreaterThanOrEqual(20);
  fsync.mockRestore();

  await tidyEmbedded(db);
  const { rows } = await sql`select n_live_tup as live, n_dead_tup as dead, vacuum_count as vacuums
    from pg_stat_user_tables`.execute(db);
  expect(rows).toEqual([{ live: 1000, dead: 0, vacuums: 1 }]);
  await db.destroy();
});
