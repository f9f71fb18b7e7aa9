#!/usr/bin/env -S MALLOC_ARENA_MAX=2 node
// Left alone, glibc keeps a heap for each thread that has resized a photo. `npm start` sets it too.
import { Refusal } from '../platform/refusal';
import { SetupError } from '../platform/settings';
import { COMMANDS } from './commands';

const USAGE = [
  'Usage: transgender-dating [COMMAND]',
  ...Object.entries(COMMANDS).map(
    ([name, { argument = '', summary }]) => `  ${`${name} ${argument}`.padEnd(18)}${summary}`,
  ),
  'Settings are environment variables: see docs/operations.md.',
].join('\n');

// Whatever this process writes is for its owner's eyes only.
process.umask(0o077);

const [name = 'serve', ...args] = process.argv.slice(2);
const command = Object.hasOwn(COMMANDS, name) ? COMMANDS[name] : undefined;

if ([name, ...args].some((word) => word === '--help' || word === '-h')) {
  console.log(USAGE);
} else if (!command || args.length !== (command.argument ? 1 : 0)) {
  console.error(USAGE);
  process.exitCode = 2;
} else {
  await command.run(args[0] ?? '').catch((error: unknown) => {
    console.error(error instanceof SetupError || error instanceof Refusal ? error.message : error);
    process.exitCode = 1;
  });
}
