import type { z } from 'zod';

/**
 * Who may call a route.
 * - `public`: anyone.
 * - `signedIn`: any account, suspended ones too.
 * - `active`: an account that is not suspended, onboarded or not.
 * - `member`: an active, onboarded account. This is the default.
 * - `moderator`: an active account with that role.
 */
export type Access = 'public' | 'signedIn' | 'active' | 'member' | 'moderator';

/** One HTTP route. It types the server's handler, the app's client and the OpenAPI document. */
export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** With `:name` for each of `params`. */
  path: string;
  summary: string;
  access?: Access;
  params?: z.ZodObject;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The name of the multipart field that carries a file. */
  upload?: string;
  /** An allow-list: the server drops any field that is not named here. */
  response?: z.ZodType;
  /** The media type of an answer that is a file and not a `response`. */
  produces?: string;
  /** The route may answer 202 without a body. Other empty answers are 204. */
  accepted?: true;
}

export function defineRoute<const R extends Route>(route: R): R {
  return route;
}

type Part = 'params' | 'query' | 'body';

/** What a client passes. */
export type RouteRequest<R extends Route> = { [P in Part & keyof R]: z.input<R[P]> };

/** What a handler receives, after validation. */
export type RouteInput<R extends Route> = { [P in Part & keyof R]: z.output<R[P]> };

export type RouteResponse<R extends Route> = R extends { response: z.ZodType }
  ? z.output<R['response']> | (R extends { accepted: true } ? undefined : never)
  : undefined;
