import { TOKEN_STORE_HEADER, type Session } from '@td/core/api/sessions';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { SESSION_IDLE_LIMIT_MS, type IssuedSession } from './sessions';

export const REFRESH_COOKIE = 'td_refresh';
const SCOPE = { path: '/auth', httpOnly: true, sameSite: 'strict' } as const;

// Another site cannot set this header, so it cannot make a browser use the cookie either.
const usesCookie = (request: FastifyRequest): boolean =>
  request.headers[TOKEN_STORE_HEADER] === 'cookie';

/** The answer to any sign-in. A browser's refresh token goes where no script can read it. */
export function handOver(session: IssuedSession, reply: FastifyReply): Session {
  if (!usesCookie(reply.request)) return session;
  const { refreshToken, ...rest } = session;
  reply.setCookie(REFRESH_COOKIE, refreshToken, { ...SCOPE, maxAge: SESSION_IDLE_LIMIT_MS / 1000 });
  return rest;
}

export function tokenInCookie(request: FastifyRequest): string | undefined {
  return usesCookie(request) ? request.cookies[REFRESH_COOKIE] : undefined;
}

export function clearCookie(reply: FastifyReply): void {
  if (usesCookie(reply.request)) reply.clearCookie(REFRESH_COOKIE, SCOPE);
}
