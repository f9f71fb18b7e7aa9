import type { WebSocket } from '@fastify/websocket';
import { ERROR_STATUS, type ErrorCode } from '@td/core/api/errors';
import { clientFrame, TOPICS, type ServerFrame } from '@td/core/api/socket';
import type { MemberEvent } from '../../platform/events/events';
import {
  requireAccess,
  type Authenticate,
  type Caller,
  type Member,
} from '../../platform/http/caller';
import type { Parts } from '../../platform/platform';
import { Refusal, tryLater } from '../../platform/refusal';
import { findMessage, toMessage } from '../chat/message-queries';
import { callerOf, signInAgain } from '../sessions/callers';
import { act, decode, errorFrame, validate } from './frames';
import { Lane } from './lane';
import { send, watchPeer } from './wire';

const AUTH_TIMEOUT_MS = 10_000;
const MAX_FRAME_BACKLOG = 16;
const MAX_EVENT_BACKLOG = 1000;
/** A socket is closed with this plus the HTTP status of the reason, as in 4401. */
const CLOSE_CODE_BASE = 4000;
const ACCESS_LOST: readonly ErrorCode[] = ['unauthorized', 'suspended', 'onboarding_required'];

export type SocketParts = Parts<'db' | 'clock' | 'events' | 'log'> & { authenticate: Authenticate };

function asMember(caller: Caller): Member {
  requireAccess(caller, 'member');
  return caller as Member;
}

/** One socket. Its frames are handled in order, and so are the events that go out on it. */
export class Connection {
  private signIn?: { userId: string; sessionId: string };
  private unsubscribe?: () => void;
  private readonly frames = new Lane((error) => this.end(error));
  // An event that cannot be passed on ends the socket, so that the client fetches what it missed.
  private readonly events = new Lane((error) => this.end(error));
  private readonly authTimer = setTimeout(() => this.end(signInAgain()), AUTH_TIMEOUT_MS);

  constructor(
    private readonly parts: SocketParts,
    private readonly socket: WebSocket,
    private readonly countFrame: (userId: string) => void,
  ) {
    watchPeer(socket);
    socket.on('message', (data: Buffer) => this.enqueue(data));
    socket.once('close', () => {
      clearTimeout(this.authTimer);
      this.unsubscribe?.();
    });
  }

  /** Events may have been missed, one that ends this sign-in among them. */
  resynchronise(): void {
    if (!this.signIn) return;
    this.forward({ type: 'access.changed' });
    this.forward({ type: 'stale', topics: [...TOPICS] });
  }

  /** Settles when nothing of this socket's is using the database any more. */
  async finish(): Promise<void> {
    await this.frames.drained;
    await this.events.drained;
  }

  private isOpen(): boolean {
    return this.socket.readyState === this.socket.OPEN;
  }

  private enqueue(data: Buffer): void {
    // The rest waits in the sender's buffers, so nothing is dropped and memory stays flat.
    if (this.frames.backlog >= MAX_FRAME_BACKLOG) this.socket.pause();
    this.frames.add(async () => {
      if (this.frames.backlog === 1) this.socket.resume();
      if (!this.isOpen()) return;
      const value = decode(data);
      await (this.signIn ? this.handle(this.signIn.userId, value) : this.admit(value));
    });
  }

  private async admit(value: unknown): Promise<void> {
    const frame = clientFrame.safeParse(value).data;
    if (frame?.type !== 'auth') throw signInAgain();
    // Any wait from here on is the server's, and must not pass for a bad token.
    clearTimeout(this.authTimer);
    const caller = await this.parts.authenticate(frame.token, () => !this.isOpen());
    const { id: userId, sessionId } = asMember(caller);
    if (!this.isOpen()) return;
    this.signIn = { userId, sessionId };
    this.unsubscribe = this.parts.events.subscribe(userId, (event) => this.forward(event));
    this.events.add(async () => {
      // The sign-in may have ended, unheard, while it was being read.
      await this.caller();
      send(this.socket, { type: 'ready' });
    });
    await this.events.drained;
  }

  private async caller(): Promise<Member> {
    if (!this.signIn) throw signInAgain();
    return asMember(await callerOf(this.parts, this.signIn.sessionId));
  }

  private async handle(userId: string, value: unknown): Promise<void> {
    try {
      this.countFrame(userId);
      const frame = validate(value);
      await act(this.parts, await this.caller(), frame, {
        now: (reply) => send(this.socket, reply),
        afterEvents: (reply) => this.forward(reply),
      });
    } catch (error) {
      const refusal = this.refusalFor(error);
      if (ACCESS_LOST.includes(refusal.code)) throw refusal;
      send(this.socket, errorFrame(refusal, value));
    }
  }

  private forward(event: MemberEvent | ServerFrame): void {
    if (this.events.backlog >= MAX_EVENT_BACKLOG) {
      this.socket.terminate();
      return;
    }
    this.events.add(async () => {
      if (!this.isOpen()) return;
      if (event.type === 'access.changed') {
        await this.caller();
      } else if (event.type === 'message.stored') {
        const row = await findMessage(this.parts.db, event.messageId);
        if (row) send(this.socket, { type: 'message.new', message: toMessage(row) });
      } else {
        send(this.socket, event);
      }
    });
  }

  private refusalFor(error: unknown): Refusal {
    if (error instanceof Refusal) return error;
    this.parts.log.error({ err: error }, 'socket frame failed');
    return tryLater();
  }

  private end(error: unknown): void {
    const refusal = this.refusalFor(error);
    send(this.socket, errorFrame(refusal));
    this.socket.close(CLOSE_CODE_BASE + ERROR_STATUS[refusal.code], refusal.code);
  }
}
