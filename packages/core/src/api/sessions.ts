import { z } from 'zod';
import { defineRoute } from './route';
import { id } from './shapes';

/** A browser sends this header as `cookie` to keep its refresh token in an HttpOnly cookie. */
export const TOKEN_STORE_HEADER = 'x-token-store';

export const session = z.object({
  userId: id,
  accessToken: z.string(),
  /** Left out when the token went into the cookie. */
  refreshToken: z.string().optional(),
});
export type Session = z.output<typeof session>;

const heldToken = z.object({ refreshToken: z.string().max(512).optional() });

export const sessionsApi = {
  refresh: defineRoute({
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Exchange a refresh token for a new pair of tokens',
    access: 'public',
    body: heldToken,
    response: session,
  }),
  logout: defineRoute({
    method: 'POST',
    path: '/auth/logout',
    summary: 'End the sign-in that a refresh token belongs to',
    access: 'public',
    body: heldToken,
  }),
};
