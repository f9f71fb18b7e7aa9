import type { Authenticate } from '../../platform/http/caller';
import type { Parts } from '../../platform/platform';
import { createQueue } from '../../platform/queue';
import { tryLater } from '../../platform/refusal';
import { sessionIdIn } from './access-tokens';
import { callerOf, signInAgain } from './callers';

const CHECKS_AT_ONCE = 10;
/** Under the 10 s that the app gives a new socket, and that a shutdown gives the open ones. */
const PATIENCE = { longestWaitMs: 8000, apology: 'The server is busy. Try again shortly.' };

/**
 * The way in for members' requests and sockets. Its few checks queue for the database behind the
 * work under way, so a busy server takes on more only as it finishes some. The rest wait here,
 * where they hold little memory and a refusal leaves nothing half done.
 */
export function createEntrance(parts: Parts<'db' | 'clock' | 'secrets'>): Authenticate {
  const inTurn = createQueue(CHECKS_AT_ONCE, PATIENCE);

  return async (accessToken, hasLeft) => {
    // Before the wait, so that strangers take no place and no token expires in the queue.
    const sessionId = sessionIdIn(parts, accessToken);
    if (!sessionId) throw signInAgain();
    return inTurn(() => {
      if (hasLeft()) throw tryLater();
      return callerOf(parts, sessionId);
    });
  };
}
