/** A backup is a .tar.gz of `manifest.json`, `tables/<table>/<n>.json` and `photos/<file>`. */
import type { PhotoStatus } from '@td/core/rules/photos';
import { z } from 'zod';
import { photoFileNames } from '../features/photos/files';
import { readArchive, writeArchive, type Entry } from '../platform/backup/archive';
import { insertRows, readTable, replaceTables, tablesInOrder } from '../platform/backup/tables';
import { replaceFolderSecret } from '../platform/data-folder';
import type { Database } from '../platform/database/database';
import { migrate, MIGRATION_NAMES } from '../platform/database/migrate';
import { IN_MEMORY, SetupError, type Settings } from '../platform/settings';
import { withStorage, type Storage } from './storage';

const MANIFEST = 'manifest.json';
const TABLE_ENTRY = /^tables\/(\w+)\/\d+\.json$/;
const PHOTO_ENTRY = /^photos\/(\w[\w.-]*)$/;

const manifest = z.object({
  format: z.literal(1),
  /** The last migration that the rows had been through. */
  migration: z.enum(MIGRATION_NAMES),
  /** A generated secret travels with the data, whose keyed hashes are useless without it. */
  secret: z.string().optional(),
});
type Manifest = z.output<typeof manifest>;

async function* entriesOf(
  trx: Database,
  { files }: Storage,
  about: Manifest,
  onMissingFile: () => void,
): AsyncGenerator<Entry> {
  yield { name: MANIFEST, bytes: Buffer.from(JSON.stringify(about)) };
  for (const { name: table, isLasting } of await tablesInOrder(trx)) {
    if (!isLasting) continue;
    let chunk = 0;
    for await (const json of readTable(trx, table)) {
      yield { name: `tables/${table}/${chunk++}.json`, bytes: Buffer.from(json) };
    }
  }
  for await (const json of readTable(trx, 'photos')) {
    const photos = JSON.parse(json) as { key: string; status: PhotoStatus }[];
    const kept = photos.filter(({ status }) => status !== 'rejected');
    for (const name of kept.flatMap(({ key }) => photoFileNames(key))) {
      const bytes = await files.read(name);
      if (bytes) yield { name: `photos/${name}`, bytes };
      else onMissingFile();
    }
  }
}

export function backUp(settings: Settings, path: string): Promise<void> {
  return withStorage(settings, async (storage) => {
    const migration = await migrate(storage.db);
    const secret = settings.SECRET ? undefined : storage.secret;
    const about: Manifest = { format: 1, migration, secret };
    let missingFiles = 0;
    await storage.db
      .transaction()
      .setIsolationLevel('repeatable read')
      .execute((trx) =>
        writeArchive(
          path,
          entriesOf(trx, storage, about, () => missingFiles++),
        ),
      );
    console.log(`Saved ${path}. It holds members' private data and is not encrypted.`);
    // Not a failure, since a member may remove a photo while a running server is backed up.
    if (missingFiles > 0) {
      console.warn(
        `Photo files not found, and not in this backup: ${missingFiles}. Check that DATA_DIR and S3_* are the server's.`,
      );
    }
  });
}

/** Reads the whole file once, so that a damaged one is refused before anything is written. */
async function verify(path: string): Promise<Manifest> {
  let about: Manifest | undefined;
  for await (const { name, bytes } of readArchive(path)) {
    if (name === MANIFEST) about = manifest.safeParse(JSON.parse(bytes.toString())).data;
  }
  if (!about) throw new SetupError(`${path} is not a backup from this version or an earlier one.`);
  return about;
}

async function load(trx: Database, { files }: Storage, path: string): Promise<void> {
  if (await trx.selectFrom('users').select('id').limit(1).executeTakeFirst()) {
    throw new SetupError('This database has accounts already. Restore into an empty one.');
  }
  await replaceTables(trx, async () => {
    for await (const { name, bytes } of readArchive(path)) {
      const table = TABLE_ENTRY.exec(name)?.[1];
      if (table) await insertRows(trx, table, bytes.toString());
      const photo = PHOTO_ENTRY.exec(name)?.[1];
      if (photo) await files.write(photo, bytes);
    }
  });
}

export async function restore(settings: Settings, path: string): Promise<void> {
  if (settings.DATA_DIR === IN_MEMORY) throw new SetupError(`DATA_DIR=${IN_MEMORY} keeps nothing.`);
  const { migration, secret } = await verify(path);
  await withStorage(settings, async (storage) => {
    if ((await migrate(storage.db, migration)) !== migration) {
      throw new SetupError('This backup is older than the database. Restore into a new one.');
    }
    await storage.db.transaction().execute(async (trx) => {
      await load(trx, storage, path);
      if (secret) await replaceFolderSecret(settings.DATA_DIR, secret);
    });
    await migrate(storage.db);
    console.log(`Restored ${path}.`);
  });
}
