import { Semaphore, withTimeout } from 'async-mutex';
import { Refusal } from './refusal';

export interface Patience {
  longestWaitMs: number;
  /** What a client is told after that. */
  apology: string;
}

type Queue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Runs `size` tasks at a time, and refuses one that has waited too long for its turn. */
export function createQueue(size: number, { longestWaitMs, apology }: Patience): Queue {
  const turns = withTimeout(new Semaphore(size), longestWaitMs, new Refusal('try_later', apology));
  return (task) => turns.runExclusive(task);
}
