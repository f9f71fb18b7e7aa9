import { existsSync, readdirSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const DEBIAN_POSTGRES = '/usr/lib/postgresql';

function findProgram(names: string[], extraFolders: string[] = []): string | undefined {
  const folders = [...extraFolders, ...(process.env.PATH ?? '').split(delimiter)];
  return folders.flatMap((folder) => names.map((name) => join(folder, name))).find(existsSync);
}

/** Debian keeps PostgreSQL's server programs off the PATH. */
export function findPostgresProgram(name: 'initdb' | 'pg_ctl'): string | undefined {
  const versions = existsSync(DEBIAN_POSTGRES) ? readdirSync(DEBIAN_POSTGRES).reverse() : [];
  return findProgram(
    [name],
    versions.map((version) => join(DEBIAN_POSTGRES, version, 'bin')),
  );
}

export function findChromium(): string | undefined {
  return process.env.CHROMIUM ?? findProgram(['chromium', 'chromium-browser', 'google-chrome']);
}

export function findSeaweed(): string | undefined {
  return findProgram(['weed']);
}
