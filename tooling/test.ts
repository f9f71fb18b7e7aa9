/** Runs every check and test suite, a few at a time, and prints each one's output as it ends. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { findChromium, findPostgresProgram } from './programs';

const PROGRAMS = { Chromium: findChromium(), PostgreSQL: findPostgresProgram('initdb') };

interface Suite {
  name: string;
  command: string;
  needs?: keyof typeof PROGRAMS;
}

// The longest come first, so that the run does not end waiting for one of them.
const SUITES: Suite[] = [
  { name: 'browser', command: 'playwright test', needs: 'Chromium' },
  { name: 'lint', command: 'npm run lint' },
  { name: 'phone bundles', command: 'npm run build:phones -w @td/mobile' },
  { name: 'commands', command: 'vitest run --project commands', needs: 'PostgreSQL' },
  { name: 'components', command: 'npm test -w @td/mobile' },
  { name: 'core and embedded', command: 'vitest run --project core --project embedded' },
  { name: 'postgres', command: 'vitest run --project postgres', needs: 'PostgreSQL' },
  { name: 'types', command: 'npm run typecheck' },
  { name: 'format', command: 'prettier --check .' },
  { name: 'unused code', command: 'knip' },
];

async function passes({ name, command }: Suite): Promise<boolean> {
  const start = Date.now();
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const child = spawn(command, { shell: true, env, stdio: ['ignore', 'pipe', 'pipe'] });
  const output: Buffer[] = [];
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (chunk: Buffer) => output.push(chunk));
  }
  const [status] = (await once(child, 'close')) as [number | null];
  const seconds = Math.round((Date.now() - start) / 1000);
  console.log(`\n== ${name}: ${status === 0 ? 'passed' : 'FAILED'} in ${seconds} s`);
  process.stdout.write(Buffer.concat(output));
  return status === 0;
}

const leftOut = SUITES.filter(({ needs }) => needs && !PROGRAMS[needs]);
const waiting = SUITES.filter((suite) => !leftOut.includes(suite));
const failed: Suite[] = [];

async function takeSuites(): Promise<void> {
  for (let suite = waiting.shift(); suite; suite = waiting.shift()) {
    if (!(await passes(suite))) failed.push(suite);
  }
}

const lanes = availableParallelism() > 1 ? 2 : 1;
await Promise.all(Array.from({ length: lanes }, takeSuites));

console.log();
for (const { name, needs = '' } of leftOut) console.log(`Left out ${name}: ${needs} is missing.`);
for (const { name } of failed) console.log(`Failed: ${name}`);
const passed = SUITES.length - leftOut.length - failed.length;
console.log(`Suites: ${passed} passed, ${failed.length} failed, ${leftOut.length} skipped`);
if (failed.length > 0 || (process.env.CI === 'true' && leftOut.length > 0)) process.exitCode = 1;
