import websocket from '@fastify/websocket';
import { SOCKET_PATH } from '@td/core/api/socket';
import { millisecondsInMinute } from 'date-fns/constants';
import type { FastifyInstance } from 'fastify';
import { createLocalLimit, type Limit } from '../../platform/limits';
import { Connection, type SocketParts } from './connection';

const GOING_AWAY = 1001;

const SOCKET_OPTIONS = {
  maxPayload: 64 * 1024,
  // How long a peer has to answer a close, and so the longest that one can delay a shutdown.
  closeTimeout: 2000,
};

const FRAMES: Limit = {
  name: 'frames',
  max: 600,
  windowMs: millisecondsInMinute,
  description: '600 frames a minute',
};

export async function serveSocket(server: FastifyInstance, parts: SocketParts): Promise<void> {
  const connections = new Set<Connection>();
  const countFrame = createLocalLimit(FRAMES, parts.clock);

  await server.register(websocket, {
    options: SOCKET_OPTIONS,
    // The default drops the connection before the peer has heard why, such as 1009 for too large.
    errorHandler: (_error, socket) => socket.close(),
    async preClose() {
      for (const socket of server.websocketServer.clients) socket.close(GOING_AWAY);
      await Promise.all([...connections].map((connection) => connection.finish()));
    },
  });

  server.get(SOCKET_PATH, { websocket: true }, (socket) => {
    const connection = new Connection(parts, socket, countFrame);
    connections.add(connection);
    socket.once('close', () => void connection.finish().then(() => connections.delete(connection)));
  });

  parts.events.onGap(() => {
    for (const connection of connections) connection.resynchronise();
  });
}
