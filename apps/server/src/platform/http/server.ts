import cookie from '@fastify/cookie';
import Fastify, { type FastifyError, type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import type { Parts } from '../platform';
import { unavailable } from '../refusal';
import { JSON_BODY_LIMIT_BYTES, sendError } from './errors';
import { logRequests, serveMetrics } from './observability';
import { describeApi } from './openapi';
import { protect } from './protection';
import { certificateFrom, trustedProxies } from './transport';

const REQUEST_TIMEOUT_MS = 120_000;

/** Many clients give every request a type, JSON or a form, even one that has nothing to say. */
function acceptJsonOnly(server: FastifyInstance): void {
  server.addHook('onRequest', ({ headers }, _reply, done) => {
    const isEmpty = !headers['transfer-encoding'] && !Number(headers['content-length']);
    if (isEmpty && headers['content-type']) headers['content-type'] = 'application/json';
    done();
  });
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
  const { settings, clock, log } = parts;
  const server: FastifyInstance = Fastify({
    bodyLimit: JSON_BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    https: certificateFrom(settings),
    trustProxy: trustedProxies(settings),
    // Fastify's own 503 would not have the product's error shape.
    return503OnClosing: false,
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
    reply.header('x-server-time', clock.now().getTime());
    done();
  });
  logRequests(server, log);
  if (settings.METRICS_PORT !== undefined) serveMetrics(server, settings.METRICS_PORT);
  await protect(server, settings);
  await server.register(cookie, { parseOptions: { secure: settings.PUBLIC_URL !== undefined } });
  await describeApi(server);
  return server;
}
