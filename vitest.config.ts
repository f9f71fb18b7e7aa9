import { defineConfig } from 'vitest/config';

const SERVER_TESTS = ['apps/server/**/*.test.ts'];
/** Races show only on real PostgreSQL: the embedded database has one connection. */
const POSTGRES_ONLY = '**/*.postgres.test.ts';
const SEEDED = ['tooling/seed-properties.ts'];

// Files in one worker share a database, which is emptied before each test.
const server = { isolate: false, setupFiles: SEEDED, testTimeout: 60_000, hookTimeout: 120_000 };

export default defineConfig({
  test: {
    maxWorkers: 2,
    globalSetup: 'tooling/towns/ensure.ts',
    projects: [
      { test: { name: 'core', include: ['packages/**/*.test.ts'], setupFiles: SEEDED } },
      { test: { ...server, name: 'embedded', include: SERVER_TESTS, exclude: [POSTGRES_ONLY] } },
      {
        test: {
          ...server,
          name: 'postgres',
          include: SERVER_TESTS,
          globalSetup: 'apps/server/test/postgres-setup.ts',
        },
      },
    ],
  },
});
