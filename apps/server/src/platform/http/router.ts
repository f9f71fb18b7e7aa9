import { errorBody } from '@td/core/api/errors';
import type { Route, RouteInput, RouteResponse } from '@td/core/api/route';
import { millisecondsInMinute } from 'date-fns/constants';
import type { FastifyInstance, FastifyReply, FastifyRequest, FastifySchema } from 'fastify';
import type { Readable } from 'node:stream';
import { z } from 'zod';
import type { Clock } from '../clock';
import { createLocalLimit, type Limit } from '../limits';
import { requireAccess, type Authenticate, type Caller, type Member } from './caller';

const REQUESTS: Limit = {
  name: 'requests',
  max: 600,
  windowMs: millisecondsInMinute,
  description: '600 requests a minute',
};

type CallerOf<R extends Route> = R extends { access: 'public' }
  ? undefined
  : R extends { access: 'signedIn' | 'active' | 'moderator' }
    ? Caller
    : Member;

type Context<R extends Route> = RouteInput<R> & {
  caller: CallerOf<R>;
  request: FastifyRequest;
  reply: FastifyReply;
};

type Answer<R extends Route> = R extends { produces: string }
  ? Promise<Buffer | Readable | string>
  : R extends { response: z.ZodType }
    ? Promise<RouteResponse<R>>
    : Promise<void>;

/** Serves one of core's routes: checks access, validates the input and filters the answer. */
export type Router = <R extends Route>(
  route: R,
  handler: (context: Context<R>) => Answer<R>,
  options?: { /** Leaves the route out of the limit on requests. */ unmetered: true },
) => void;

function schemaOf(route: Route): FastifySchema {
  const { summary, access, params, query, body, upload, response, produces, accepted } = route;
  return {
    summary,
    description: `Access: ${access ?? 'member'}.${upload ? ` Takes a file in the multipart field "${upload}".` : ''}`,
    security: access === 'public' ? [] : [{ bearer: [] }],
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    ...(upload && { consumes: ['multipart/form-data'] }),
    response: {
      ...(response && { 200: response }),
      ...(produces && { 200: { content: { [produces]: { schema: z.unknown() } } } }),
      ...(!response && !produces && !accepted && { 204: z.undefined() }),
      ...(accepted && { 202: z.undefined() }),
      default: errorBody,
    },
  };
}

export function createRouter(
  server: FastifyInstance,
  clock: Clock,
  authenticate: Authenticate,
): Router {
  const countRequest = createLocalLimit(REQUESTS, clock);
  server.decorateRequest('caller');

  return (route, handler, options) => {
    const access = route.access ?? 'member';
    server.route({
      method: route.method,
      url: route.path,
      schema: schemaOf(route),
      // Before the body is read, so that strangers cost nothing and learn nothing from it.
      async onRequest(request) {
        if (access === 'public') return;
        const token = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1];
        const caller = await authenticate(token ?? '', () => request.socket.destroyed);
        if (!options?.unmetered) countRequest(caller.id);
        requireAccess(caller, access);
        request.setDecorator('caller', caller);
      },
      async handler(request, reply) {
        const { params, query, body } = request;
        const caller = request.getDecorator<Caller | undefined>('caller');
        // The route's schemas and the hook above have established these types.
        const context = { caller, params, query, body, request, reply } as Context<typeof route>;
        const answering: Promise<unknown> = handler(context);
        const answer = await answering;
        if (answer === undefined) return reply.code(route.accepted ? 202 : 204).send();
        if (route.produces) reply.type(route.produces);
        return reply.send(answer);
      },
    });
  };
}
