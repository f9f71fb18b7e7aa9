import { createHash, randomBytes } from 'node:crypto';
import type { Session } from '@td/core/api/sessions';
import { millisecondsInDay } from 'date-fns/constants';
import type { Parts } from '../../platform/platform';
import { accessTokenFor } from './access-tokens';
import { signInAgain } from './callers';
import {
  deleteIdleSince,
  deleteSession,
  findToken,
  insertSession,
  replaceToken,
  type HeldToken,
} from './queries';

export const SESSION_IDLE_LIMIT_MS = 90 * millisecondsInDay;
const REUSE_GRACE_MS = 30_000;

export type IssuedSession = Required<Session>;

const hashOf = (token: string): string => createHash('sha256').update(token).digest('base64url');

export async function startSession(
  parts: Parts<'db' | 'clock' | 'secrets'>,
  userId: string,
): Promise<IssuedSession> {
  const refreshToken = randomBytes(32).toString('base64url');
  const sessionId = await insertSession(parts.db, userId, hashOf(refreshToken), parts.clock.now());
  return { userId, accessToken: accessTokenFor(parts, sessionId), refreshToken };
}

async function end({ db, events }: Parts<'db' | 'events'>, held: HeldToken): Promise<void> {
  await deleteSession(db, held.sessionId);
  events.publish(held.userId, { type: 'access.changed' });
}

export async function endSession(parts: Parts<'db' | 'events'>, token: string): Promise<void> {
  const held = await findToken(parts.db, hashOf(token));
  if (held) await end(parts, held);
}

export async function refreshSession(
  parts: Parts<'db' | 'clock' | 'secrets' | 'events'>,
  token: string,
): Promise<IssuedSession> {
  const now = parts.clock.now();
  const held = await findToken(parts.db, hashOf(token));
  if (!held) throw signInAgain();

  const isIdle = now.getTime() - held.refreshedAt.getTime() >= SESSION_IDLE_LIMIT_MS;
  const isStolen = held.usedAt !== null && now.getTime() - held.usedAt.getTime() > REUSE_GRACE_MS;
  if (isIdle || isStolen) {
    await end(parts, held);
    throw signInAgain();
  }

  // A token has one successor, so a retry within the grace cannot fork the sign-in in two.
  const refreshToken = parts.secrets.keyedHash('next-refresh-token', token);
  const hashes = { used: hashOf(token), next: hashOf(refreshToken) };
  if (!(await replaceToken(parts.db, held.sessionId, hashes, now))) throw signInAgain();
  return { userId: held.userId, accessToken: accessTokenFor(parts, held.sessionId), refreshToken };
}

export function sweepIdleSessions({ db, clock }: Parts<'db' | 'clock'>): Promise<void> {
  return deleteIdleSince(db, new Date(clock.now().getTime() - SESSION_IDLE_LIMIT_MS));
}
