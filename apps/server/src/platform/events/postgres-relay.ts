import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import type { Logger } from 'pino';
import type { EventHub, MemberEvent } from './events';

const CHANNEL = 'member_events';
const RECONNECT_DELAY_MS = 500;
const PING_INTERVAL_MS = 5000;
const TIMEOUT_MS = 5000;

type Payload = { gap: true } | { origin: string; userId: string; event: MemberEvent };

/**
 * Carries events between the servers on one PostgreSQL, in order, over one connection. Whatever
 * is published while that connection is down is not replayed: every server is told of the gap,
 * and its members' apps load what they missed. Returns the function that stops it.
 */
export async function relayThroughPostgres(
  hub: EventHub,
  url: string,
  log: Logger,
): Promise<() => Promise<void>> {
  const origin = randomUUID();
  const stopping = new AbortController();
  let waiting: Payload[] = [];
  let wake: (() => void) | undefined;

  function receive({ payload = '' }: pg.Notification): void {
    const message = JSON.parse(payload) as Payload;
    if ('gap' in message) hub.reportGap();
    else if (message.origin !== origin) hub.deliver(message.userId, message.event);
  }

  async function connect(): Promise<pg.Client> {
    const client = new pg.Client({
      connectionString: url,
      application_name: 'td-events',
      connectionTimeoutMillis: TIMEOUT_MS,
      query_timeout: TIMEOUT_MS,
    });
    client.on('notification', receive).on('error', () => wake?.());
    // A first connection is a gap too: this server may have died with events unsent.
    waiting = [{ gap: true }];
    try {
      await client.connect();
      await client.query(`set synchronous_commit = off; listen ${CHANNEL}`);
      return client;
    } catch (error) {
      await client.end();
      throw error;
    }
  }

  function nextWork(): Promise<void> {
    return new Promise((resolve) => {
      const timer = setTimeout(resolve, PING_INTERVAL_MS);
      wake = () => {
        clearTimeout(timer);
        resolve();
      };
    });
  }

  // An empty batch doubles as the ping that finds a dead connection.
  async function sendUntilStopped(client: pg.Client): Promise<void> {
    while (waiting.length > 0 || !stopping.signal.aborted) {
      if (waiting.length === 0) await nextWork();
      const batch = waiting.splice(0).map((payload) => JSON.stringify(payload));
      await client.query('select pg_notify($1, p) from unnest($2::text[]) p', [CHANNEL, batch]);
    }
  }

  async function run(first: pg.Client): Promise<void> {
    let client: pg.Client | undefined = first;
    do {
      try {
        client ??= await connect();
        await sendUntilStopped(client);
      } catch (error) {
        if (client) log.warn({ err: error }, 'event connection lost');
        await sleep(RECONNECT_DELAY_MS);
      }
      await client?.end();
      client = undefined;
    } while (!stopping.signal.aborted);
  }

  const running = run(await connect());
  hub.onPublish((userId, event) => {
    waiting.push({ origin, userId, event });
    wake?.();
  });
  return () => {
    stopping.abort();
    wake?.();
    return running;
  };
}
