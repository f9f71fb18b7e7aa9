import { hash, verify } from '@node-rs/argon2';
import { createQueue, type Patience } from '../../platform/queue';

/** OWASP's minimum for argon2id, which is the library's default algorithm. */
const COST = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };
/** One core's worth, some 50 logins a second, so that a rush of them cannot slow browsing. */
const HASHES_AT_ONCE = 1;

export const SIGN_IN_PATIENCE: Patience = {
  longestWaitMs: 10_000,
  apology: 'Many people are signing in. Try again shortly.',
};

const inTurn = createQueue(HASHES_AT_ONCE, SIGN_IN_PATIENCE);

export function hashPassword(password: string): Promise<string> {
  return inTurn(() => hash(password, COST));
}

/** Without a stored hash it does the same work, so the time taken says nothing about an address. */
export async function isRightPassword(password: string, stored?: string | null): Promise<boolean> {
  if (stored) return inTurn(() => verify(stored, password));
  await hashPassword(password);
  return false;
}
