import type { ErrorCode } from '@td/core/api/errors';
import { id, instant } from '@td/core/api/shapes';
import type { ServerFrame } from '@td/core/api/socket';
import { z } from 'zod';
import { backoffMs } from '../socket/backoff';
import type { Link } from '../socket/link';

const ACK_TIMEOUT_MS = 15_000;

/** The refusals that sending again would not change. Any other one is waited out. */
const finalRefusal = z.enum(['forbidden', 'unavailable', 'invalid'] satisfies ErrorCode[]);

export const outgoing = z.object({
  clientId: z.string(),
  conversationId: id,
  body: z.string(),
  createdAt: instant,
  /** A `sent` message stays until the history holds it, so that its bubble never blinks. */
  state: z.enum(['pending', 'sent', ...finalRefusal.options]),
});
export type Outgoing = z.output<typeof outgoing>;

interface OutboxOptions {
  link: Pick<Link, 'send' | 'onFrame'>;
  load: () => Promise<Outgoing[]>;
  save: (messages: Outgoing[]) => Promise<void>;
  onChange: (messages: Outgoing[]) => void;
  /** The server's time. */
  now: () => Date;
}

/**
 * Messages that the history does not hold yet. One is on its way at a time, so none can overtake
 * another, and each keeps its `clientId` however often it is sent, so none is stored twice.
 */
export class Outbox {
  private messages: Outgoing[] = [];
  private phase: 'loading' | 'open' | 'closed' = 'loading';
  private failures = 0;
  /** Set while an ack or a retry is awaited. */
  private timer?: ReturnType<typeof setTimeout>;
  private readonly stopListening: () => void;

  constructor(private readonly options: OutboxOptions) {
    this.stopListening = options.link.onFrame((frame) => this.hear(frame));
    void options.load().then((kept) => {
      if (this.phase === 'closed') return;
      this.phase = 'open';
      this.change([...kept, ...this.messages]);
    });
  }

  /** Adding a message that failed sends it again, after the others. */
  add(message: Pick<Outgoing, 'clientId' | 'conversationId' | 'body'>): void {
    const others = this.messages.filter(({ clientId }) => clientId !== message.clientId);
    const createdAt = this.options.now().toISOString();
    this.change([...others, { ...message, createdAt, state: 'pending' }]);
  }

  remove(clientIds: string[]): void {
    if (clientIds.length === 0) return;
    this.change(this.messages.filter(({ clientId }) => !clientIds.includes(clientId)));
  }

  /** After this nothing is sent or saved. */
  close(): void {
    this.phase = 'closed';
    this.stopListening();
    clearTimeout(this.timer);
  }

  private head(): Outgoing | undefined {
    return this.messages.find(({ state }) => state === 'pending');
  }

  private change(messages: Outgoing[]): void {
    if (this.phase === 'closed') return;
    this.messages = messages;
    this.options.onChange(messages);
    if (this.phase === 'loading') return;
    // On a full disk the messages still go out, for as long as the app runs.
    this.options.save(messages.filter(({ state }) => state !== 'sent')).catch(() => undefined);
    if (this.timer === undefined) this.sendHead();
  }

  private sendHead(): void {
    this.stopWaiting();
    const head = this.head();
    if (!head || this.phase !== 'open') return;
    const { clientId, conversationId, body } = head;
    if (this.options.link.send({ type: 'message.send', clientId, conversationId, body })) {
      this.sendHeadIn(ACK_TIMEOUT_MS);
    }
  }

  private sendHeadIn(ms: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.sendHead(), ms);
  }

  private stopWaiting(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
  }

  private hear(frame: ServerFrame): void {
    if (frame.type === 'ready') this.sendHead();
    if (frame.type === 'message.ack') this.settle(frame.clientId, 'sent');
    if (frame.type !== 'error' || !frame.clientId || frame.clientId !== this.head()?.clientId)
      return;

    const refusal = finalRefusal.safeParse(frame.code).data;
    if (refusal) {
      this.settle(frame.clientId, refusal);
    } else {
      const askedMs = frame.retryAt ? Date.parse(frame.retryAt) - this.options.now().getTime() : 0;
      this.sendHeadIn(Math.max(askedMs, backoffMs(this.failures++)));
    }
  }

  private settle(clientId: string, state: Outgoing['state']): void {
    if (clientId === this.head()?.clientId) {
      this.failures = 0;
      this.stopWaiting();
    }
    this.change(
      this.messages.map((kept) => (kept.clientId === clientId ? { ...kept, state } : kept)),
    );
  }
}
