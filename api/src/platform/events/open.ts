import { EventEmitter } from 'node:events';
import { sql } from 'drizzle-orm';
import type { Config } from '../config';
import type { Database, Db } from '../database';
import type { Log } from '../log';
import { listenOnPostgres } from './postgres-listener';
import { CHANNEL, eventsLost, type Events } from './topic';

/** What is published in one turn of the event loop goes in one statement. */
function batchedNotify(db: Db): Events['publish'] {
  let batch: { texts: string[]; sent: Promise<void> } | undefined;

  async function sendSoon(texts: string[]): Promise<void> {
    await new Promise(setImmediate);
    batch = undefined;
    await db.execute(
      sql`select pg_notify(${CHANNEL}, event) from unnest(${sql.param(texts)}::text[]) event`,
    );
  }

  return ({ name }, payload) => {
    if (!batch) {
      const texts: string[] = [];
      batch = { texts, sent: sendSoon(texts) };
    }
    batch.texts.push(JSON.stringify([name, payload]));
    return batch.sent;
  };
}

/** LISTEN/NOTIFY when DATABASE_URL is set, and an emitter in this process otherwise. */
export async function openEvents(config: Config, database: Database, log: Log): Promise<Events> {
  const emitter = new EventEmitter();
  const on: Events['on'] = ({ name }, handle) => void emitter.on(name, handle);

  function onNotice(text: string): void {
    try {
      emitter.emit(...(JSON.parse(text) as [string, unknown]));
    } catch (error) {
      log.error({ error }, 'event failed');
    }
  }

  if (config.DATABASE_URL) {
    const onLost = (): void => void emitter.emit(eventsLost.name);
    const listener = await listenOnPostgres(config.DATABASE_URL, log, { onNotice, onLost });
    return { on, publish: batchedNotify(database.db), ...listener };
  }

  await database.listen?.(CHANNEL, onNotice);
  return {
    on,
    publish: async ({ name }, payload) => void emitter.emit(name, payload),
    isLive: () => true,
    close: async () => void emitter.removeAllListeners(),
  };
}
