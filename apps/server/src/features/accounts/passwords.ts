import { hash, verify } from '@node-rs/argon2';
import { Semaphore, withTimeout } from 'async-mutex';
import { Refusal } from '../../platform/refusal';

/** OWASP's minimum for argon2id, which is the library's default algorithm. */
const COST = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };
/** One core's worth, some 50 logins a second, so that a rush of them cannot slow browsing. */
const HASHES_AT_ONCE = 1;
const LONGEST_WAIT_MS = 10_000;

/** Runs `size` tasks at a time, and refuses one that has waited too long for its turn. */
export function createQueue(
  size: number,
): <Result>(task: () => Promise<Result>) => Promise<Result> {
  const busy = new Refusal('try_later', 'Many people are signing in. Try again shortly.');
  const turns = withTimeout(new Semaphore(size), LONGEST_WAIT_MS, busy);
  return (task) => turns.runExclusive(task);
}

const inTurn = createQueue(HASHES_AT_ONCE);

export function hashPassword(password: string): Promise<string> {
  return inTurn(() => hash(password, COST));
}

/** Without a stored hash it does the same work, so the time taken says nothing about an address. */
export async function isRightPassword(password: string, stored?: string | null): Promise<boolean> {
  if (stored) return inTurn(() => verify(stored, password));
  await hashPassword(password);
  return false;
}
