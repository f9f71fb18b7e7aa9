import { randomBytes } from 'node:crypto';
import { closeSync, openSync } from 'node:fs';
import { link, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { tryLock } from 'fs-native-extensions';
import { ignoreCode } from './files/errors';
import { SetupError } from './settings';

/**
 * Two processes on one embedded database lose each other's writes. The lock is the kernel's, so
 * it holds while its owner is busy or asleep, and is gone the moment its owner dies.
 */
export function lockDataFolder(folder: string): () => void {
  const descriptor = openSync(join(folder, 'lock'), 'a');
  if (tryLock(descriptor)) return () => closeSync(descriptor);
  closeSync(descriptor);
  throw new SetupError(`DATA_DIR ${folder} is in use by a running server. Stop that one first.`);
}

export const generateSecret = (): string => randomBytes(32).toString('base64url');

const secretPath = (folder: string): string => join(folder, 'secret');

/** The folder's own secret, made on first use. Of servers that start together, the first wins. */
export async function folderSecret(folder: string): Promise<string> {
  const draft = `${secretPath(folder)}.${process.pid}`;
  await writeFile(draft, generateSecret(), { flush: true });
  await link(draft, secretPath(folder)).catch(ignoreCode('EEXIST'));
  await rm(draft);
  return readFile(secretPath(folder), 'utf8');
}

export function replaceFolderSecret(folder: string, secret: string): Promise<void> {
  return writeFile(secretPath(folder), secret, { flush: true });
}
