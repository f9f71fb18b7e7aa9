import { mkdir, open, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { ignoreCode } from './errors';
import type { FileStore } from './file-store';

/** A new file's name is on the disk only once its folder is flushed too. */
async function flushFolder(folder: string): Promise<void> {
  const handle = await open(folder);
  await handle.sync().finally(() => handle.close());
}

export async function openDiskStore(folder: string): Promise<FileStore> {
  await mkdir(folder, { recursive: true });
  return {
    async write(name, bytes) {
      await writeFile(join(folder, name), bytes, { flush: true });
      await flushFolder(folder);
    },
    read: (name) => readFile(join(folder, name)).catch(ignoreCode('ENOENT')),
    remove: (name) => rm(join(folder, name), { force: true }),
  };
}
