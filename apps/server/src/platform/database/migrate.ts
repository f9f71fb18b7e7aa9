import { Migrator, sql, type Migration } from 'kysely';
import type { Database } from './database';
import { platform } from './migrations/001-platform';
import { accounts } from './migrations/002-accounts';
import { profiles } from './migrations/003-profiles';
import { billing } from './migrations/004-billing';
import { safety } from './migrations/005-safety';
import { likes } from './migrations/006-likes';
import { flirts } from './migrations/007-flirts';
import { chat } from './migrations/008-chat';
import { discovery } from './migrations/009-discovery';
import { memberLog } from './migrations/010-member-log';
import { estrangements } from './migrations/011-estrangements';
import { loggedActivity } from './migrations/012-logged-activity';

/** Forward only: a released script is never edited, and a change is a new one at the end. */
const SCRIPTS = {
  '001-platform': platform,
  '002-accounts': accounts,
  '003-profiles': profiles,
  '004-billing': billing,
  '005-safety': safety,
  '006-likes': likes,
  '007-flirts': flirts,
  '008-chat': chat,
  '009-discovery': discovery,
  '010-member-log': memberLog,
  '011-estrangements': estrangements,
  '012-logged-activity': loggedActivity,
};

const migrations = Object.fromEntries(
  Object.entries(SCRIPTS).map(([name, script]): [string, Migration] => [
    name,
    {
      async up(db) {
        await sql.raw(script).execute(db);
      },
    },
  ]),
);

export const MIGRATION_NAMES = Object.keys(SCRIPTS);

/**
 * Moves the database forward to `target` or the newest migration, and returns the one that it is
 * then at. It runs in one transaction under a lock, so servers that start together migrate once.
 */
export async function migrate(db: Database, target?: string): Promise<string> {
  const provider = { getMigrations: () => Promise.resolve(migrations) };
  const migrator = new Migrator({ db, provider });
  const newestDone = async (): Promise<string> =>
    (await migrator.getMigrations()).findLast(({ executedAt }) => executedAt)?.name ?? '';

  // The migrator would go backwards if it were asked to.
  if (!target || target > (await newestDone())) {
    const { error } = await (target ? migrator.migrateTo(target) : migrator.migrateToLatest());
    if (error) throw new Error('The database could not be migrated.', { cause: error });
  }
  return newestDone();
}
