import { MINUTE_MS } from '@dive/core/time';
import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { OperatorError } from '../config';
import type { Log } from '../log';
import { migrateDatabase } from './migrate';
import type { Database, Db } from './types';

/** Drizzle's own transaction never gives its connection back when `begin` fails, and the pool runs dry. */
function drizzleOverPool(pool: pg.Pool): Db {
  const over = (client: pg.Pool | pg.PoolClient): Db => drizzle({ client, casing: 'snake_case' });
  const byClient = new WeakMap<pg.PoolClient, Db>();
  const transaction: Db['transaction'] = async (work, config) => {
    const client = await pool.connect().catch((error: Error) => {
      throw new DrizzleQueryError('begin', [], error);
    });
    const db = byClient.get(client) ?? over(client);
    byClient.set(client, db);
    return db.transaction(work, config).finally(() => client.release());
  };
  return Object.assign(over(pool), { transaction });
}

export async function openPostgres(url: string, log: Log): Promise<Database> {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: 30_000,
    // A new connection must prepare its statements again, which a quiet server would do all day.
    idleTimeoutMillis: 4 * MINUTE_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    options: '-c timezone=UTC -c jit=off',
  });
  // With no listener, a connection that PostgreSQL drops would end the process.
  pool.on('error', (error) => log.warn({ error }, 'lost a database connection'));
  pool.on('connect', (client) => client.on('error', () => undefined));
  const db = drizzleOverPool(pool);

  try {
    await pool.query('select 1').catch((error: Error & { code?: string }) => {
      throw new OperatorError(`DATABASE_URL cannot be reached: ${error.message || error.code}`);
    });
    await migrateDatabase(db);
  } catch (error) {
    await pool.end();
    throw error;
  }
  return { db, close: () => pool.end() };
}
