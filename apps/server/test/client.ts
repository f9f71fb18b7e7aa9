import type { ErrorBody } from '@td/core/api/errors';
import type { Route, RouteRequest, RouteResponse } from '@td/core/api/route';
import type { FastifyInstance, InjectOptions } from 'fastify';

interface LooseRequest {
  params?: object;
  query?: unknown;
  body?: unknown;
  headers?: Record<string, string>;
}

export function pathOf(route: Route, { params = {}, query }: LooseRequest = {}) {
  const path = route.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(String(Reflect.get(params, name))),
  );
  const given = Object.entries(query ?? {}).filter(([, value]) => value !== undefined);
  const search = new URLSearchParams(
    given.map(([name, value]): [string, string] => [name, String(value)]),
  );
  return given.length > 0 ? `${path}?${search}` : path;
}

export function createClient(app: FastifyInstance, accessToken?: () => string) {
  /** The raw response, whatever its status. The request may break the route's schema. */
  const send = (route: Route, request: LooseRequest = {}) =>
    app.inject({
      method: route.method,
      url: pathOf(route, request),
      payload: request.body as InjectOptions['payload'],
      headers: {
        ...(accessToken && { authorization: `Bearer ${accessToken()}` }),
        ...request.headers,
      },
    });

  return {
    send,
    /** The body of a call that must succeed. */
    async call<R extends Route>(route: R, request?: Partial<RouteRequest<R>>) {
      const response = await send(route, request as LooseRequest);
      if (response.statusCode >= 300) throw new Error(`${route.path} refused: ${response.body}`);
      return (response.body ? response.json() : undefined) as RouteResponse<R>;
    },
    /** The error, with its status, of a call that must fail. */
    async refusal(route: Route, request?: LooseRequest) {
      const response = await send(route, request);
      if (response.statusCode < 400) throw new Error(`${route.path} succeeded: ${response.body}`);
      return { status: response.statusCode, ...response.json<ErrorBody>().error };
    },
  };
}
