import cookie from '@fastify/cookie';
import Fastify, { type FastifyError, type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import type { Parts } from '../platform';
import { unavailable } from '../refusal';
import { JSON_BODY_LIMIT_BYTES, sendError } from './errors';
import { describeApi } from './openapi';
import { protect } from './protection';

const REQUEST_TIMEOUT_MS = 120_000;

/** Many clients label every request as JSON, even one that has nothing to say. */
function acceptJsonOnly(server: FastifyInstance): void {
  const parse = server.getDefaultJsonParser('error', 'error');
  server.removeAllContentTypeParsers();
  server.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => void parse(request, body || '{}', done),
  );
}

/** An HTTP server with the product's error shape, limits and headers, and no routes yet. */
export async function createHttpServer(
  parts: Parts<'settings' | 'clock' | 'log'>,
): Promise<FastifyInstance> {
  const server = Fastify({
    bodyLimit: JSON_BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: parts.settings.TRUST_PROXY,
    frameworkErrors: (error, _request, reply) => sendError(parts, error, reply),
  });
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler<FastifyError>((error, _request, reply) => sendError(parts, error, reply));
  server.setNotFoundHandler(() => {
    throw unavailable();
  });
  acceptJsonOnly(server);

  server.addHook('onRequest', (_request, reply, done) => {
    // The app's countdowns follow this clock, since a phone's may be wrong.
    reply.header('x-server-time', parts.clock.now().getTime());
    done();
  });
  await protect(server, parts.settings);
  await server.register(cookie);
  await describeApi(server);
  return server;
}
