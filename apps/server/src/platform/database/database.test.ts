import { pino } from 'pino';
import { expect, inject, it } from 'vitest';
import { createDatabase } from '../../../../../tooling/postgres';
import { openEmbedded } from './embedded';
import { openPostgres } from './postgres';

it('takes back a bare connection whose query failed, and ends though Kysely never ran', async () => {
  const cluster = inject('postgresUrl');
  const db = cluster ? openPostgres(await createDatabase(cluster), pino()) : await openEmbedded();
  const divideBy = (divisor: number) =>
    db.withConnection((connection) => connection.query('select 6 / $1 as share', [divisor]));

  for (let failure = 0; failure < 20; failure++) await expect(divideBy(0)).rejects.toThrow('zero');
  expect((await divideBy(2)).rows).toEqual([{ share: 3 }]);

  await Promise.all([db.destroy(), db.destroy()]);
  await expect(divideBy(2)).rejects.toThrow(/closed|after calling end/);
});
