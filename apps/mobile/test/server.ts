import { ERROR_STATUS, type ErrorCode } from '@td/core/api/errors';
import type { Route } from '@td/core/api/route';
import { AxiosError, type InternalAxiosRequestConfig } from 'axios';
import { http } from '../src/services/api/http';

interface Request {
  path: string;
  query: Record<string, unknown>;
  body: Record<string, unknown>;
  token: string | undefined;
}

class Refusal {
  constructor(
    readonly status: number,
    readonly data: unknown,
  ) {}
}

/** Return this from a handler to answer as the server does when it refuses. */
export const refusal = (code: ErrorCode, details = {}) =>
  new Refusal(ERROR_STATUS[code], { error: { code, message: code, ...details } });

/** Return this from a handler to lose the connection. */
export const NO_ANSWER = Symbol('no answer');

/** Return this from a handler to hold its answer back until `resolve` is called. */
export function later() {
  let resolve: (answer?: unknown) => void;
  const answer = new Promise((settle) => (resolve = settle));
  return Object.assign(answer, { resolve });
}

let handlers: { route: Route; handle: (request: Request) => unknown }[] = [];

/** Scripted answers beneath the real API client. A route without one gets no answer. */
export const server = {
  /** The newest handler of a route wins. Returns a mock that records the requests. */
  on(route: Route, answer: (request: Request) => unknown) {
    const handle = jest.fn(answer);
    handlers.unshift({ route, handle });
    return handle;
  },
  reset() {
    handlers = [];
  },
};

function handlerFor({ method, url }: InternalAxiosRequestConfig) {
  const candidates = handlers.filter(({ route }) => route.method === method.toUpperCase());
  const fits = ({ route }) => new RegExp(`^${route.path.replace(/:\w+/g, '[^/]+')}$`).test(url);
  return (candidates.find(({ route }) => route.path === url) ?? candidates.find(fits))?.handle;
}

http.defaults.adapter = async (config) => {
  const handle = handlerFor(config) ?? (() => NO_ANSWER);
  const answer = await handle({
    path: config.url,
    query: config.params ?? {},
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    token: config.headers.get('Authorization')?.toString().replace('Bearer ', ''),
  });
  if (answer === NO_ANSWER) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);

  const response = { config, headers: {}, statusText: '', status: 200, data: answer ?? '' };
  if (!(answer instanceof Refusal)) return response;
  throw new AxiosError('Refused', undefined, config, undefined, { ...response, ...answer });
};
