import { defineConfig } from 'vitest/config';

const SERVER_TESTS = ['apps/server/**/*.test.ts'];
/** Races show only on real PostgreSQL: the embedded database has one connection. */
const POSTGRES_ONLY = '**/*.postgres.test.ts';
/** These run the built command as a process, on both databases. */
const COMMAND_TESTS = 'apps/server/src/cli/*.test.ts';
/** These use no database of the project's, so one run is enough. */
const NO_DATABASE = '**/{embedded,s3-store,processing,settings,keys,tree}.test.ts';
const SEEDED = ['tooling/seed-properties.ts'];

const PATIENT = { testTimeout: 120_000, hookTimeout: 120_000 };
const WITH_POSTGRES = { globalSetup: 'apps/server/test/postgres-setup.ts' };

// Files in one worker share a database, which is emptied before each test.
const server = { ...PATIENT, include: SERVER_TESTS, isolate: false, setupFiles: SEEDED };

export default defineConfig({
  test: {
    maxWorkers: 2,
    globalSetup: 'tooling/towns/ensure.ts',
    projects: [
      { test: { name: 'core', include: ['packages/**/*.test.ts'], setupFiles: SEEDED } },
      { test: { ...server, name: 'embedded', exclude: [COMMAND_TESTS, POSTGRES_ONLY] } },
      {
        test: {
          ...server,
          ...WITH_POSTGRES,
          name: 'postgres',
          exclude: [COMMAND_TESTS, NO_DATABASE],
        },
      },
      { test: { ...PATIENT, ...WITH_POSTGRES, name: 'commands', include: [COMMAND_TESTS] } },
    ],
  },
});
