import { me } from '@td/core/api/profiles';
import { readInChunks } from '../../platform/database/cursor';
import type { FileStore } from '../../platform/files/file-store';
import type { Caller } from '../../platform/http/caller';
import type { Parts } from '../../platform/platform';
import { readPhotoFile } from '../photos/files';
import { describeMe } from '../profiles/me';
import { findAccountFacts, historyQueries } from './export-queries';
import { findPhotos, type HeldPhoto } from './queries';
import type { Write } from './spool';

/** A message may be 64 KB, so a chunk stays under 13 MB. */
const ROWS_PER_CHUNK = 200;

const LEFT_OUT = [
  'Secrets that guard your account: the hash of your password, and sign-in and notification tokens.',
  'What is private to others: their profiles and messages, and their likes, blocks and reports.',
];

/** Adds `"name": [...]` to an open JSON object, with one item to a line. */
async function writeList(
  write: Write,
  name: string,
  chunks: AsyncIterable<unknown[]>,
): Promise<void> {
  await write(`,\n"${name}": [`);
  let separator = '\n';
  for await (const items of chunks) {
    await write(separator + items.map((item) => JSON.stringify(item)).join(',\n'));
    separator = ',\n';
  }
  await write(']');
}

async function* withImages(files: FileStore, photos: HeldPhoto[]): AsyncGenerator<object[]> {
  for (const photo of photos) {
    const image =
      photo.status === 'rejected' ? null : await readPhotoFile(files, photo.key, 'full');
    if (image === undefined) throw new Error('A photo is missing from the store.');
    yield [{ ...photo, jpegBase64: image?.toString('base64') ?? null }];
  }
}

/** Writes one JSON object. Its rows are all from one moment. */
export async function exportData(
  caller: Caller,
  { db, clock, files }: Parts<'db' | 'clock' | 'files'>,
  write: Write,
): Promise<void> {
  const exportedAt = clock.now();
  const snapshot = db.transaction().setIsolationLevel('repeatable read');
  const photos = await snapshot.execute(async (trx) => {
    const { profile, ...described } = me.parse(await describeMe(caller, { db: trx, clock }));
    const account = { ...described, ...(await findAccountFacts(trx, caller.id)) };
    const head = JSON.stringify({ exportedAt, leftOut: LEFT_OUT, account, profile }, null, 2);
    await write(head.slice(0, -'\n}'.length));

    for (const [name, query] of Object.entries(historyQueries(trx, caller, exportedAt))) {
      await writeList(write, name, readInChunks(trx, query, ROWS_PER_CHUNK));
    }
    return findPhotos(trx, caller.id);
  });

  // After the transaction, so that a slow store holds no connection.
  await writeList(write, 'photos', withImages(files, photos));
  await write('\n}\n');
}
