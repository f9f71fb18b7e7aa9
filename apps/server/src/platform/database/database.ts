import { CamelCasePlugin, Kysely, PostgresDialect, type PostgresPool } from 'kysely';
import type { AccountTables } from './tables/accounts';
import type { BillingTables } from './tables/billing';
import type { ChatTables } from './tables/chat';
import type { FlirtTables } from './tables/flirts';
import type { LikeTables } from './tables/likes';
import type { PlatformTables } from './tables/platform';
import type { ProfileTables } from './tables/profiles';
import type { SafetyTables } from './tables/safety';

export type Tables = PlatformTables &
  AccountTables &
  ProfileTables &
  BillingTables &
  SafetyTables &
  LikeTables &
  FlirtTables &
  ChatTables;

/**
 * The database, or a transaction on it. Inside a transaction use only the transaction: the
 * embedded database has one connection, so a query outside it would wait for ever.
 */
export type Database = Kysely<Tables>;

const TYPE_IDS = { bigint: 20, date: 1082 };

/** Both drivers read counts as numbers, and calendar dates as text that no time zone can move. */
export const TYPE_PARSERS: Record<number, (text: string) => unknown> = {
  [TYPE_IDS.bigint]: Number,
  [TYPE_IDS.date]: String,
};

export interface Connection {
  query: (
    text: string,
    values: readonly unknown[],
  ) => Promise<{ command?: string; rowCount?: number | null; rows: unknown[] }>;
  release: () => void;
}

/** The database itself, and never a transaction on it. */
export class DatabasePool extends Kysely<Tables> {
  private ended: Promise<void> | undefined;

  constructor(
    private readonly connect: () => Promise<Connection>,
    private readonly end: () => Promise<void>,
  ) {
    // Kysely's pool type also asks for streaming cursors, which nothing here uses.
    const pool = { connect, end: () => Promise.resolve() } as PostgresPool;
    super({
      dialect: new PostgresDialect({ pool }),
      plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
    });
  }

  /** Lends a bare connection, for a query so quick that Kysely would slow it. */
  async withConnection<Result>(run: (connection: Connection) => Promise<Result>): Promise<Result> {
    const connection = await this.connect();
    try {
      return await run(connection);
    } finally {
      connection.release();
    }
  }

  /** Kysely alone would end the connections only if it had used one itself. */
  override async destroy(): Promise<void> {
    await super.destroy();
    await (this.ended ??= this.end());
  }
}
