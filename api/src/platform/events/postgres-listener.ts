import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import type { Log } from '../log';
import { CHANNEL } from './topic';

const RETRY_MS = 500;
const PROBE_MS = 15_000;

interface Listener {
  isLive(): boolean;
  close(): Promise<void>;
}

/** Keeps one connection on LISTEN, and opens another whenever it is lost. */
export async function listenOnPostgres(
  url: string,
  log: Log,
  { onNotice, onLost }: { onNotice(text: string): void; onLost(): void },
): Promise<Listener> {
  const stop = new AbortController();
  let live: pg.Client | undefined;

  async function connect(): Promise<pg.Client> {
    const client = new pg.Client({
      connectionString: url,
      application_name: 'dive events',
      connectionTimeoutMillis: 10_000,
      query_timeout: PROBE_MS,
    });
    client.on('error', () => undefined);
    client.on('notification', ({ payload = '' }) => onNotice(payload));
    try {
      await client.connect();
      await client.query(`listen ${CHANNEL}`);
      return client;
    } catch (error) {
      await client.end();
      throw error;
    }
  }

  async function holdUntilLost(client: pg.Client): Promise<void> {
    // A connection that only listens would never notice a cut cable.
    const probe = setInterval(() => client.query('select 1').catch(() => client.end()), PROBE_MS);
    await once(client, 'end', { signal: stop.signal }).catch(() => undefined);
    clearInterval(probe);
    live = undefined;
    if (!stop.signal.aborted) {
      log.warn('lost the database connection that carries events');
      onLost();
    }
    await client.end();
  }

  async function keepListening(): Promise<void> {
    for (;;) {
      if (live) await holdUntilLost(live);
      if (!(await sleep(RETRY_MS, true, { signal: stop.signal }).catch(() => false))) return;
      live = await connect().catch(() => undefined);
    }
  }

  live = await connect();
  const running = keepListening();
  return {
    isLive: () => live !== undefined,
    close() {
      stop.abort();
      return running;
    },
  };
}
