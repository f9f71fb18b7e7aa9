import type { Authenticate } from '../../platform/http/caller';
import type { Parts } from '../../platform/platform';
import { createQueue } from '../../platform/queue';
import { authenticate } from './callers';

const CHECKS_AT_ONCE = 10;
/** The app gives up on a request after 15 s. */
const PATIENCE = { longestWaitMs: 10_000, apology: 'The server is busy. Try again shortly.' };

/**
 * The way in for members' requests and sockets. Its few checks queue for the database behind the
 * work under way, so a busy server takes on more only as it finishes some. The rest wait here,
 * where they hold little memory and a refusal leaves nothing half done.
 */
export function createEntrance(parts: Parts<'db' | 'clock' | 'secrets'>): Authenticate {
  const inTurn = createQueue(CHECKS_AT_ONCE, PATIENCE);
  return (accessToken) => inTurn(() => authenticate(parts, accessToken));
}
