import type { WebSocket } from '@fastify/websocket';
import type { ServerFrame } from '@td/core/api/socket';

const PING_INTERVAL_MS = 30_000;
const MAX_UNSENT_BYTES = 1024 * 1024;

/** A peer that is cut off loses nothing: it fetches what it missed when it connects again. */
export function send(socket: WebSocket, frame: ServerFrame): void {
  if (socket.readyState !== socket.OPEN) return;
  if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
  else socket.send(JSON.stringify(frame));
}

/** Pings, and cuts off a peer that has gone silent or has stopped reading. */
export function watchPeer(socket: WebSocket): void {
  let wasHeard = true;
  const hear = (): void => {
    wasHeard = true;
  };
  const timer = setInterval(() => {
    if (!wasHeard || socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
    else socket.ping();
    wasHeard = false;
  }, PING_INTERVAL_MS);
  socket.on('pong', hear).on('message', hear);
  socket.once('close', () => clearInterval(timer));
}
