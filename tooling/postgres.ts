import { execFile, execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { appendFile, chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';
import { freePort } from './free-port';
import { findPostgresProgram } from './programs';

export interface PostgresCluster {
  url: string;
  /** Stops it as a crash would, keeping its files. */
  crash: () => Promise<void>;
  start: () => Promise<void>;
  remove: () => Promise<void>;
}

/** PostgreSQL refuses to run as root. */
function unprivilegedUser(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const idOf = (flag: string): number => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: idOf('-u'), gid: idOf('-g') };
}

/** A throwaway PostgreSQL on loopback, for tests and benchmarks. */
export async function startPostgres(config: Record<string, string> = {}): Promise<PostgresCluster> {
  const folder = await mkdtemp(join(tmpdir(), 'td-postgres-'));
  const user = unprivilegedUser();
  if (user) await chown(folder, user.uid, user.gid);

  async function run(name: 'initdb' | 'pg_ctl', ...args: string[]): Promise<void> {
    const program = findPostgresProgram(name);
    if (!program) throw new Error(`PostgreSQL is not installed: ${name} was not found.`);
    await promisify(execFile)(program, ['-D', folder, ...args], { ...user, cwd: folder });
  }

  const port = await freePort();
  await run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  const lines = Object.entries({ port, unix_socket_directories: '', ...config });
  await appendFile(
    join(folder, 'postgresql.conf'),
    lines.map(([name, value]) => `${name} = '${value}'\n`).join(''),
  );

  const start = (): Promise<void> => run('pg_ctl', '-w', '-l', join(folder, 'log'), 'start');
  const crash = (): Promise<void> => run('pg_ctl', '-w', '-m', 'immediate', 'stop');
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    crash,
    async remove() {
      await crash();
      await rm(folder, { recursive: true });
    },
  };
}

/** Adds an empty database to a cluster and returns its address. */
export async function createDatabase(clusterUrl: string): Promise<string> {
  const name = `td_${randomBytes(6).toString('hex')}`;
  const client = new pg.Client(clusterUrl);
  await client.connect();
  await client.query(`create database ${name}`);
  await client.end();
  return new URL(`/${name}`, clusterUrl).href;
}
