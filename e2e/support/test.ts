import { fileURLToPath } from 'node:url';
import { test as base, type Page } from '@playwright/test';
import { openTestDatabase } from '../../apps/server/test/database';
import { createTestServer, type TestServer } from '../../apps/server/test/server';
import type { Database } from '../../apps/server/src/platform/database/database';
import { REFRESH_COOKIE } from '../../apps/server/src/features/sessions/cookie';
import { startSession } from '../../apps/server/src/features/sessions/sessions';

const WEB_ROOT = fileURLToPath(new URL('../../dist/web', import.meta.url));

interface Fixtures {
  /** Settings for the server, as in `test.use({ env: { PHOTO_REVIEW: 'manual' } })`. */
  env: Record<string, string>;
  /** The real server, in this process, on an empty database. */
  server: TestServer;
  /** Opens the app at /app/`path`, signed in, in `page` or on the test's first phone. */
  signIn: (member: { id: string }, path?: string, page?: Page) => Promise<void>;
  /** Another member's phone, with storage of its own. */
  otherPage: Page;
}

export const test = base.extend<Fixtures, { db: Database }>({
  db: [
    async ({}, provide) => {
      const db = await openTestDatabase();
      await provide(db);
      await db.destroy();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  env: [{}, { option: true }],

  async server({ db, env }, provide) {
    const server = await createTestServer(db, { env, ticking: true, webRoot: WEB_ROOT });
    await server.reset();
    await provide(server);
    server.app.server.closeAllConnections();
    await server.app.close();
  },

  baseURL: ({ server }, provide) => provide(server.url),

  signIn: ({ server, page: firstPage }, provide) =>
    provide(async (member, path = '', page = firstPage) => {
      const { refreshToken } = await startSession(server, member.id);
      const cookie = { name: REFRESH_COOKIE, value: refreshToken, httpOnly: true };
      await page.context().addCookies([{ ...cookie, domain: '127.0.0.1', path: '/auth' }]);
      // The app resumes only a sign-in that it has noted, so signing out works offline too.
      await page.goto('/health');
      await page.evaluate((id) => localStorage.setItem('userId', JSON.stringify(id)), member.id);
      await page.goto(`/app/${path}`);
    }),

  async otherPage({ browser, baseURL, viewport }, provide) {
    const context = await browser.newContext({ baseURL, viewport });
    await provide(await context.newPage());
    await context.close();
  },
});

export { expect } from '@playwright/test';
