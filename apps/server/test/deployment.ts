/** What the command tests set up. Each thing is taken down when its test ends. */
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { inject, onTestFinished } from 'vitest';
import { createDatabase } from '../../../tooling/postgres';
import { startProcess, type Environment } from './process';

export async function scratchFolder() {
  const folder = await mkdtemp(join(tmpdir(), 'td-test-'));
  onTestFinished(() => rm(folder, { recursive: true, force: true }));
  return folder;
}

export const DATABASE_KINDS = ['embedded', 'PostgreSQL'] as const;

/** The settings of a deployment that has never run. */
export async function newDeployment(kind: (typeof DATABASE_KINDS)[number]) {
  const env: Environment & { DATA_DIR: string } = { DATA_DIR: join(await scratchFolder(), 'data') };
  if (kind === 'PostgreSQL') env.DATABASE_URL = await createDatabase(inject('postgresUrl') ?? '');
  return env;
}

export async function startServer(...args: Parameters<typeof startProcess>) {
  const server = await startProcess(...args);
  onTestFinished(async () => void (await server.kill()));
  return server;
}
