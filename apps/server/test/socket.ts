import { once } from 'node:events';
import { SOCKET_PATH, type ServerFrame } from '@td/core/api/socket';
import { WebSocket, type ClientOptions } from 'ws';

type FrameOf<Type extends ServerFrame['type']> = Extract<ServerFrame, { type: Type }>;

export const socketUrl = (server: { url: string }) =>
  server.url.replace(/^http/, 'ws') + SOCKET_PATH;

/** A real socket that has not signed in. It keeps every frame that it receives in `frames`. */
export async function openSocket(server: { url: string }, options?: ClientOptions) {
  const ws = new WebSocket(socketUrl(server), options);
  const frames: ServerFrame[] = [];
  const taken = new Set<ServerFrame>();
  const waiting = new Set<() => void>();
  const wake = () => [...waiting].forEach((check) => check());

  ws.on('message', (data: Buffer) => {
    frames.push(JSON.parse(data.toString()));
    wake();
  });
  ws.on('error', () => undefined).on('close', wake);
  const closed = new Promise<number>((resolve) => ws.once('close', resolve));
  await once(ws, 'open');

  const send = (frame: unknown) => ws.send(JSON.stringify(frame));

  /** The oldest frame of one of these types that has not been returned before. */
  const next = <Type extends ServerFrame['type']>(...types: Type[]) =>
    new Promise<FrameOf<Type>>((resolve, reject) => {
      const check = () => {
        const found = frames.find(
          (frame) => types.includes(frame.type as Type) && !taken.has(frame),
        );
        if (!found && ws.readyState !== ws.CLOSED) return;
        waiting.delete(check);
        if (!found)
          return reject(new Error(`Closed before ${types}: ${JSON.stringify(frames.at(-1))}`));
        taken.add(found);
        resolve(found as FrameOf<Type>);
      };
      waiting.add(check);
      check();
    });

  return {
    ws,
    frames,
    /** The close code. */
    closed,
    send,
    next,
    all: <Type extends ServerFrame['type']>(type: Type) =>
      frames.filter((frame): frame is FrameOf<Type> => frame.type === type),
    /** Resolves once this socket's frames are handled and this server's events so far have arrived. */
    async settle() {
      send({ type: 'ping' });
      await next('pong');
    },
    /** Sends a message, and returns its ack or its refusal. */
    say(conversationId: string, body: string, clientId: string = crypto.randomUUID()) {
      send({ type: 'message.send', clientId, conversationId, body });
      return next('message.ack', 'error');
    },
  };
}

export type TestSocket = Awaited<ReturnType<typeof openSocket>>;

/** A member's socket, signed in and ready. It closes with the server. */
export async function connect(
  server: { url: string },
  member: { accessToken: () => string },
  options?: ClientOptions,
) {
  const socket = await openSocket(server, options);
  socket.send({ type: 'auth', token: member.accessToken() });
  await socket.next('ready');
  return socket;
}
