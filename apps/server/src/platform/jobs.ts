import type { Logger } from 'pino';
import { latestCredibleEnd, type Clock } from './clock';
import type { Database } from './database/database';

const CHECK_INTERVAL_MS = 30_000;

/** Periodic work. A job must be safe to repeat: after a crash it starts again from the top. */
export interface Jobs {
  every: (intervalMs: number, name: string, run: () => Promise<unknown>) => void;
  /** For work on this process's own memory: runs at every check, on every server. */
  onEachServer: (name: string, run: () => Promise<unknown>) => void;
  /** Runs each job whose time has come, unless another server has claimed this turn. */
  runDue: () => Promise<void>;
  /** Keeps running due jobs, and returns the function that stops doing so. */
  start: () => () => Promise<void>;
}

export function createJobs(db: Database, clock: Clock, log: Logger): Jobs {
  const jobs = new Map<string, { intervalMs?: number; run: () => Promise<unknown> }>();

  // The row's lock lets exactly one server move the next turn forward.
  async function claimTurn(name: string, intervalMs: number): Promise<boolean> {
    const now = clock.now();
    const dueAt = new Date(now.getTime() + intervalMs);
    const claimed = await db
      .insertInto('jobTurns')
      .values({ name, dueAt })
      .onConflict((conflict) =>
        conflict
          .column('name')
          .doUpdateSet({ dueAt })
          .where((eb) =>
            eb('jobTurns.dueAt', '<=', now).or(
              'jobTurns.dueAt',
              '>',
              latestCredibleEnd(now, intervalMs),
            ),
          ),
      )
      .returning('name')
      .executeTakeFirst();
    return claimed !== undefined;
  }

  async function runDue(): Promise<void> {
    for (const [name, { intervalMs, run }] of jobs) {
      try {
        if (intervalMs === undefined || (await claimTurn(name, intervalMs))) await run();
      } catch (error) {
        log.error({ err: error, job: name }, 'job failed');
      }
    }
  }

  return {
    every: (intervalMs, name, run) => jobs.set(name, { intervalMs, run }),
    onEachServer: (name, run) => jobs.set(name, { run }),
    runDue,
    start() {
      let running = runDue();
      const timer = setInterval(() => {
        running = running.then(runDue);
      }, CHECK_INTERVAL_MS);
      return () => {
        clearInterval(timer);
        return running;
      };
    },
  };
}
