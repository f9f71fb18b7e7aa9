import { once } from 'node:events';
import { createServer } from 'node:http';
import type { FastifyInstance } from 'fastify';
import type { Logger } from 'pino';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';

interface Served {
  method: string;
  /** The route's pattern. The address itself can hold an id, a cursor or a search term. */
  route: string;
  status: number;
}

function onServed(server: FastifyInstance, listener: (served: Served, ms: number) => void): void {
  server.addHook('onResponse', ({ method, routeOptions }, reply, done) => {
    const route = routeOptions.url ?? 'unknown';
    listener({ method, route, status: reply.statusCode }, reply.elapsedTime);
    done();
  });
}

export function logRequests(server: FastifyInstance, log: Logger): void {
  onServed(server, (served, ms) => log.info({ ...served, ms: Math.round(ms) }, 'request'));
}

/** Prometheus metrics, on a loopback port of their own so that members never reach them. */
export function serveMetrics(server: FastifyInstance, port: number): void {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  const durations = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Time to answer a request',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.002, 0.01, 0.05, 0.25, 1, 5],
    registers: [registry],
  });
  onServed(server, (served, ms) => durations.observe(served, ms / 1000));
  const sockets = new Gauge({ name: 'open_sockets', help: 'Open sockets', registers: [registry] });

  const listener = createServer((_request, response) => {
    sockets.set(server.websocketServer.clients.size);
    response.setHeader('content-type', registry.contentType);
    void registry.metrics().then((text) => response.end(text));
  });
  server.addHook('onReady', async () => {
    await once(listener.listen(port, '127.0.0.1'), 'listening');
  });
  server.addHook('onClose', () => void listener.close());
}
