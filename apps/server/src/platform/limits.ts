import { sql } from 'kysely';
import { latestCredibleEnd, type Clock } from './clock';
import type { Database } from './database/database';
import { Refusal } from './refusal';
import type { Secrets } from './secrets';

/** At most `max` uses in a window that starts with the first use. */
export interface Limit {
  name: string;
  max: number;
  windowMs: number;
  /** Names the limit, as in "30 sign-ups an hour". */
  description: string;
}

function pastLimit({ description }: Limit, retryAt: Date): Refusal {
  return new Refusal('rate_limited', `The limit is ${description}. Try again later.`, { retryAt });
}

/** Counted in the database, so that every server shares the count. Call outside a transaction. */
export interface SharedLimits {
  /** Counts one use, and throws `rate_limited` when it is one too many. */
  spend: (limit: Limit, subject: string) => Promise<void>;
  /** Takes back a use that turned out not to count, such as a login that succeeded. */
  refund: (limit: Limit, subject: string) => Promise<void>;
  sweep: () => Promise<void>;
}

export function createSharedLimits(db: Database, clock: Clock, secrets: Secrets): SharedLimits {
  // Subjects are addresses and ids, so only their keyed hashes are stored.
  const keyOf = (limit: Limit, subject: string): string =>
    secrets.keyedHash(`limit:${limit.name}`, subject);

  return {
    async spend(limit, subject) {
      const now = clock.now();
      const isOver = sql`rate_limits.ends_at <= ${now}
        or rate_limits.ends_at > ${latestCredibleEnd(now, limit.windowMs)}`;
      const { uses, endsAt } = await db
        .insertInto('rateLimits')
        .values({
          key: keyOf(limit, subject),
          uses: 1,
          endsAt: new Date(now.getTime() + limit.windowMs),
        })
        .onConflict((conflict) =>
          conflict.column('key').doUpdateSet({
            uses: sql`case when ${isOver} then 1 else rate_limits.uses + 1 end`,
            endsAt: sql`case when ${isOver} then excluded.ends_at else rate_limits.ends_at end`,
          }),
        )
        .returning(['uses', 'endsAt'])
        .executeTakeFirstOrThrow();
      if (uses > limit.max) throw pastLimit(limit, endsAt);
    },

    async refund(limit, subject) {
      await db
        .updateTable('rateLimits')
        .set({ uses: sql`greatest(uses - 1, 0)` })
        .where('key', '=', keyOf(limit, subject))
        .execute();
    },

    async sweep() {
      await db.deleteFrom('rateLimits').where('endsAt', '<=', clock.now()).execute();
    },
  };
}

/** Counted in this process, for limits on hot paths, where a write per use would cost too much. */
export function createLocalLimit(limit: Limit, clock: Clock): (subject: string) => void {
  const windows = new Map<string, { uses: number; endsAt: Date }>();

  return (subject) => {
    const now = clock.now();
    const latestEnd = latestCredibleEnd(now, limit.windowMs);
    const isOver = (endsAt: Date): boolean => endsAt <= now || endsAt > latestEnd;
    // A map keeps the order of insertion, so the windows that are over come first.
    for (const [key, { endsAt }] of windows) {
      if (!isOver(endsAt)) break;
      windows.delete(key);
    }
    // Unless the clock was set back, which can leave one behind a window that is not over.
    if (isOver(windows.get(subject)?.endsAt ?? now)) windows.delete(subject);
    const endsAt = new Date(now.getTime() + limit.windowMs);
    const window = windows.get(subject) ?? { uses: 0, endsAt };
    windows.set(subject, window);
    if (++window.uses > limit.max) throw pastLimit(limit, window.endsAt);
  };
}
