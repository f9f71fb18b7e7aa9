import { afterAll, beforeAll, beforeEach, inject } from 'vitest';
import type { DatabasePool } from '../src/platform/database/database';
import { openTestDatabase } from './database';
import { createTestServer, type TestServer, type TestServerOptions } from './server';

let workerDatabase: Promise<DatabasePool> | undefined;

/** A server for the enclosing file or describe block, emptied before each test. */
export function setUpServer(
  options: TestServerOptions | (() => TestServerOptions | Promise<TestServerOptions>) = {},
) {
  const server = {} as TestServer;
  beforeAll(async () => {
    workerDatabase ??= openTestDatabase(inject('postgresUrl'));
    const chosen = typeof options === 'function' ? await options() : options;
    Object.assign(server, await createTestServer(await workerDatabase, chosen));
  });
  beforeEach(() => server.reset());
  afterAll(() => server.app.close());
  return server;
}
