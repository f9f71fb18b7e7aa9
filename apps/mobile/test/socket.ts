import type { ClientFrame, ServerFrame } from '@td/core/api/socket';

/** Stands in for `WebSocket`. It lets any token in, answers pings, and acknowledges messages. */
export class FakeSocket {
  static opened: FakeSocket[] = [];
  /** Return a frame to answer with it instead, or null to stay silent. */
  static answer: (frame: ClientFrame) => ServerFrame | null | undefined;

  static reset() {
    FakeSocket.opened = [];
    FakeSocket.answer = () => undefined;
  }

  static get latest() {
    return FakeSocket.opened[FakeSocket.opened.length - 1];
  }

  /** The frames of one type that the app has sent, over every connection. */
  static sent<Type extends ClientFrame['type']>(type: Type) {
    return FakeSocket.opened
      .flatMap(({ frames }) => frames)
      .filter((frame): frame is Extract<ClientFrame, { type: Type }> => frame.type === type);
  }

  frames: ClientFrame[] = [];
  isClosed = false;
  onopen?: () => void;
  onclose?: () => void;
  onmessage?: (event: { data: string }) => void;

  constructor() {
    FakeSocket.opened.push(this);
    void Promise.resolve().then(() => this.onopen?.());
  }

  send(data: string) {
    const frame: ClientFrame = JSON.parse(data);
    this.frames.push(frame);
    const scripted = FakeSocket.answer(frame);
    const answer = scripted === undefined ? usualAnswer(frame) : scripted;
    if (answer) void Promise.resolve().then(() => this.receive(answer));
  }

  /** Plays a frame from the server. */
  receive(frame: ServerFrame) {
    if (!this.isClosed) this.onmessage?.({ data: JSON.stringify(frame) });
  }

  close() {
    this.isClosed = true;
    this.onclose?.();
  }
}

function usualAnswer(frame: ClientFrame): ServerFrame | undefined {
  if (frame.type === 'auth') return { type: 'ready' };
  if (frame.type === 'ping') return { type: 'pong' };
  if (frame.type !== 'message.send') return undefined;
  return { type: 'message.ack', clientId: frame.clientId, id: `id-of-${frame.clientId}` };
}
