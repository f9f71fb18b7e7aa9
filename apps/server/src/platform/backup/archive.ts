import { randomUUID } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import tar from 'tar-stream';
import { SetupError } from '../settings';

export interface Entry {
  name: string;
  bytes: Buffer;
}

/** Writes a .tar.gz one entry at a time. It takes its name only when it is whole. */
export async function writeArchive(path: string, entries: AsyncIterable<Entry>): Promise<void> {
  const draft = join(dirname(path), `.${randomUUID()}.part`);
  const pack = tar.pack();
  async function addEntries(): Promise<void> {
    for await (const { name, bytes } of entries) {
      await new Promise((resolve) => pack.entry({ name, mode: 0o600 }, bytes, resolve));
    }
    pack.finalize();
  }
  try {
    const file = createWriteStream(draft, { mode: 0o600, flush: true });
    await Promise.all([pipeline(pack, createGzip(), file), addEntries()]);
    await rename(draft, path);
  } finally {
    pack.destroy();
    await rm(draft, { force: true });
  }
}

export async function* readArchive(path: string): AsyncGenerator<Entry, void> {
  const extract = tar.extract();
  const reading = pipeline(createReadStream(path), createGunzip(), extract);
  // A failure reaches the loop below as well, through the stream.
  reading.catch(() => undefined);
  try {
    for await (const entry of extract)
      yield { name: entry.header.name, bytes: await buffer(entry) };
    await reading;
  } catch (error) {
    throw new SetupError(`${path} cannot be read as a backup. ${String(error)}`);
  }
}
