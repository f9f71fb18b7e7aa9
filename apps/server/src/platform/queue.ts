import { Semaphore, withTimeout } from 'async-mutex';
import { Refusal } from './refusal';

export interface Patience {
  longestWaitMs: number;
  /** What a client is told after that. */
  apology: string;
}

type Queue = <Result>(task: () => Promise<Result>, places?: number) => Promise<Result>;

/** Has `size` places, of which a task takes one unless it says so. It refuses one that waits too long. */
export function createQueue(size: number, { longestWaitMs, apology }: Patience): Queue {
  const turns = withTimeout(new Semaphore(size), longestWaitMs, new Refusal('try_later', apology));
  return (task, places) => turns.runExclusive(task, places);
}
