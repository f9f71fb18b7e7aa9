import type { Logger } from 'pino';
import type { Clock } from './clock';
import type { Database, DatabasePool } from './database/database';
import type { Events } from './events/events';
import type { FileStore } from './files/file-store';
import type { Jobs } from './jobs';
import type { SharedLimits } from './limits';
import type { Mailer } from './mail/mailer';
import type { PushSender } from './push-sender';
import type { Secrets } from './secrets';
import type { Settings } from './settings';

/** What features stand on. */
export interface Platform {
  settings: Settings;
  db: DatabasePool;
  clock: Clock;
  secrets: Secrets;
  events: Events;
  files: FileStore;
  mailer: Mailer;
  /** Without one, nothing reaches an app that is closed. */
  pushSender?: PushSender;
  limits: SharedLimits;
  jobs: Jobs;
  log: Logger;
}

/** The parts that one function needs, as in `Parts<'db' | 'clock'>`. Its `db` may be a transaction. */
export type Parts<Name extends keyof Platform> = Pick<
  Omit<Platform, 'db'> & { db: Database },
  Name
>;
