import { pino } from 'pino';
import { buildApp } from '../src/app';
import type { DatabasePool } from '../src/platform/database/database';
import { createEventHub, type MemberEvent } from '../src/platform/events/events';
import { createMemoryStore } from '../src/platform/files/memory-store';
import { createJobs } from '../src/platform/jobs';
import { createSharedLimits } from '../src/platform/limits';
import { createSmtpMailer, type Mail } from '../src/platform/mail/mailer';
import type { Platform } from '../src/platform/platform';
import { createSecrets } from '../src/platform/secrets';
import { readSettings } from '../src/platform/settings';
import { createClient } from './client';
import { createTestClock } from './clock';
import { emptyDatabase } from './database';
import { addMember, type MemberTraits } from './members';

export const TEST_SECRET = 'a secret that only tests and benchmarks use';

export interface TestServerOptions {
  env?: Record<string, string>;
  ticking?: boolean;
  webRoot?: string;
  /** Replaces parts, such as the file store with one that fails. */
  parts?: Partial<Platform>;
}

/** The real app on a real database, with a clock that the test moves. */
export async function createTestServer(db: DatabasePool, options: TestServerOptions = {}) {
  const settings = readSettings(options.env ?? {});
  const clock = createTestClock({ ticking: options.ticking ?? false });
  const secrets = createSecrets(TEST_SECRET);
  const log = pino({ level: 'error' });
  const storedFiles = new Map<string, Buffer>();
  const outbox: Mail[] = [];
  const published: { userId: string; event: MemberEvent }[] = [];

  const platform: Platform = {
    settings,
    db,
    clock,
    secrets,
    log,
    events: createEventHub(),
    files: createMemoryStore(storedFiles),
    mailer: settings.SMTP_URL
      ? createSmtpMailer(settings.SMTP_URL, 'no-reply@example.org')
      : { send: async (mail) => void outbox.push(mail) },
    limits: createSharedLimits(db, clock, secrets),
    jobs: createJobs(db, clock, log),
    ...options.parts,
  };
  platform.events.onPublish((userId, event) => published.push({ userId, event }));
  const app = await buildApp(platform, options.webRoot);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  return {
    ...platform,
    clock,
    app,
    url,
    storedFiles,
    outbox,
    /** Calls routes without signing in. */
    stranger: createClient(app),
    /** Calls routes with the access token that a sign-in gave. */
    withToken: (accessToken: string) => createClient(app, () => accessToken),
    addMember: (traits?: MemberTraits) => addMember(platform, app, traits),
    eventsFor: (userId: string) =>
      published.filter((entry) => entry.userId === userId).map(({ event }) => event),
    async reset() {
      await emptyDatabase(db);
      clock.reset();
      storedFiles.clear();
      outbox.length = 0;
      published.length = 0;
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof createTestServer>>;
