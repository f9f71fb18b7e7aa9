import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const STAMPS = '.cache/build';

export function filesUnder(path: string): string[] {
  if (!existsSync(path)) return [];
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path).flatMap((name) => filesUnder(join(path, name)));
}

function fingerprint(inputs: string[]): string {
  const hash = createHash('sha256');
  for (const file of inputs.flatMap(filesUnder)) hash.update(file).update(readFileSync(file));
  return hash.digest('hex');
}

/** Runs `make` when its output is missing, or its inputs differ from those it last finished with. */
export async function makeIfStale(
  output: string,
  inputs: string[],
  make: () => Promise<void>,
): Promise<void> {
  const stamp = join(STAMPS, output.replaceAll('/', '-'));
  const current = fingerprint(inputs);
  if (existsSync(output) && existsSync(stamp) && readFileSync(stamp, 'utf8') === current) return;
  console.log(`Building ${output}`);
  mkdirSync(STAMPS, { recursive: true });
  writeFileSync(stamp, '');
  await make();
  writeFileSync(stamp, current);
}
