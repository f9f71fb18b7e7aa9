import type { ClientFrame, ServerFrame } from '@td/core/api/socket';
import { backoffMs } from './backoff';

const QUIET_MS = 25_000;
const ANSWER_TIMEOUT_MS = 10_000;
/** A connection that drops sooner counts as a failure, so that the delays keep growing. */
const STABLE_AFTER_MS = 5000;

type FrameListener = (frame: ServerFrame) => void;

interface LinkOptions {
  openSocket: () => WebSocket;
  /** Given the token that the server refused, it must return a newer one. */
  accessToken: (refused?: string) => Promise<string>;
  retryDelayMs?: (failures: number) => number;
}

/** A socket that stays signed in: it pings, reconnects, and says `ready` each time it is back. */
export class Link {
  private readonly listeners = new Set<FrameListener>();
  /** Stands for the attempt under way, so that what an older one still does is ignored. */
  private attempt?: { socket?: WebSocket; token?: string; readyAt?: number };
  private isStarted = false;
  private failures = 0;
  private refusedToken?: string;
  /** One wait at a time: for an answer, for the next ping or for the next attempt. */
  private timer?: ReturnType<typeof setTimeout>;

  constructor(private readonly options: LinkOptions) {}

  start(): void {
    this.isStarted = true;
    this.failures = 0;
    this.connect();
  }

  stop(): void {
    this.isStarted = false;
    this.disconnect();
  }

  /** Finds out now whether the connection lives, as after the phone has slept. */
  check(): void {
    if (this.attempt) this.ping();
    else if (this.isStarted) this.connect();
  }

  /** False when there is no connection. True does not mean that the frame will arrive. */
  send(frame: ClientFrame): boolean {
    if (this.attempt?.readyAt === undefined) return false;
    this.attempt.socket?.send(JSON.stringify(frame));
    return true;
  }

  onFrame(listener: FrameListener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private wait(ms: number, then: () => void): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(then, ms);
  }

  private ping(): void {
    if (this.send({ type: 'ping' })) this.wait(ANSWER_TIMEOUT_MS, () => this.retry());
  }

  private connect(): void {
    this.disconnect();
    const attempt: typeof this.attempt = {};
    this.attempt = attempt;
    const fail = (): void => {
      if (this.attempt === attempt) this.retry();
    };

    this.options
      .accessToken(this.refusedToken)
      .then((token) => {
        if (this.attempt !== attempt) return;
        const socket = this.options.openSocket();
        Object.assign(attempt, { socket, token });
        socket.onopen = () => socket.send(JSON.stringify({ type: 'auth', token }));
        socket.onmessage = ({ data }: { data: string }) => {
          if (this.attempt === attempt) this.receive(attempt, JSON.parse(data) as ServerFrame);
        };
        socket.onerror = socket.onclose = fail;
        this.wait(ANSWER_TIMEOUT_MS, fail);
      })
      .catch(fail);
  }

  private receive(attempt: NonNullable<typeof this.attempt>, frame: ServerFrame): void {
    if (frame.type === 'ready') attempt.readyAt = Date.now();
    if (frame.type === 'error' && frame.code === 'unauthorized') this.refusedToken = attempt.token;
    if (attempt.readyAt !== undefined) this.wait(QUIET_MS, () => this.ping());
    for (const listener of [...this.listeners]) listener(frame);
  }

  private retry(): void {
    const readyAt = this.attempt?.readyAt;
    if (readyAt !== undefined && Date.now() - readyAt >= STABLE_AFTER_MS) this.failures = 0;
    this.disconnect();
    const { retryDelayMs = backoffMs } = this.options;
    this.wait(retryDelayMs(this.failures++), () => this.connect());
  }

  private disconnect(): void {
    clearTimeout(this.timer);
    const socket = this.attempt?.socket;
    this.attempt = undefined;
    socket?.close();
  }
}
