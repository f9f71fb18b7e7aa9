import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'kysely';
import type { Logger } from 'pino';
import { folderSecret, generateSecret, lockDataFolder } from '../platform/data-folder';
import type { DatabasePool } from '../platform/database/database';
import { openEmbedded } from '../platform/database/embedded';
import { openPostgres } from '../platform/database/postgres';
import { openDiskStore } from '../platform/files/disk-store';
import type { FileStore } from '../platform/files/file-store';
import { createMemoryStore } from '../platform/files/memory-store';
import { createS3Store } from '../platform/files/s3-store';
import { createLog } from '../platform/log';
import { IN_MEMORY, SetupError, type Settings } from '../platform/settings';

const OLDEST_POSTGRES = 15;

/** Everything that outlives a server. Queries on `db` have no time limit. */
export interface Storage {
  db: DatabasePool;
  files: FileStore;
  outbox: FileStore;
  secret: string;
  log: Logger;
}

function bucketFrom(settings: Settings): FileStore | undefined {
  const { S3_ENDPOINT, S3_BUCKET, S3_REGION, S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY } = settings;
  if (!S3_ENDPOINT || !S3_BUCKET || !S3_ACCESS_KEY_ID || !S3_SECRET_ACCESS_KEY) return undefined;
  return createS3Store({
    endpoint: S3_ENDPOINT,
    name: S3_BUCKET,
    region: S3_REGION,
    accessKeyId: S3_ACCESS_KEY_ID,
    secretAccessKey: S3_SECRET_ACCESS_KEY,
  });
}

async function reachPostgres(url: string, log: Logger): Promise<DatabasePool> {
  const db = openPostgres(url, log, { patient: true });
  try {
    const { rows } = await sql<{ version: number }>`
      select current_setting('server_version_num')::int / 10000 as version`.execute(db);
    if (rows.some(({ version }) => version < OLDEST_POSTGRES)) {
      throw new Error(`PostgreSQL ${OLDEST_POSTGRES} or later is needed.`);
    }
    return db;
  } catch (error) {
    await db.destroy();
    throw new SetupError(`DATABASE_URL cannot be used. ${String(error)}`);
  }
}

/** Opens what the settings name, and closes it once `run` is done. */
export async function withStorage(
  settings: Settings,
  run: (storage: Storage) => Promise<void>,
): Promise<void> {
  const { DATA_DIR, DATABASE_URL, SECRET } = settings;
  const log = createLog(settings.LOG_LEVEL);
  const folder = DATA_DIR === IN_MEMORY ? undefined : DATA_DIR;
  if (folder) {
    await mkdir(folder, { recursive: true }).catch((error: unknown) => {
      throw new SetupError(`DATA_DIR cannot be used. ${String(error)}`);
    });
  }
  // Servers on PostgreSQL may share a folder: it holds only files that are written once.
  const unlock = folder && !DATABASE_URL ? lockDataFolder(folder) : undefined;
  const storeFor = async (name: string): Promise<FileStore> =>
    folder ? openDiskStore(join(folder, name)) : createMemoryStore();

  const files = bucketFrom(settings) ?? (await storeFor('photos'));
  const outbox = await storeFor('outbox');
  const secret = SECRET ?? (folder ? await folderSecret(folder) : generateSecret());
  const db = DATABASE_URL
    ? await reachPostgres(DATABASE_URL, log)
    : await openEmbedded(folder && join(folder, 'database'));
  try {
    await run({ db, files, outbox, secret, log });
  } finally {
    await db.destroy();
    unlock?.();
  }
}
