import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { OperatorError } from '../config';
import type { Log } from '../log';
import { migrateDatabase } from './migrate';
import type { Database } from './types';

export async function openPostgres(url: string, log: Log): Promise<Database> {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: 30_000,
    options: '-c timezone=UTC -c jit=off',
  });
  // With no listener, a connection that PostgreSQL drops would end the process.
  pool.on('error', (error) => log.warn({ error }, 'lost a database connection'));
  pool.on('connect', (client) => client.on('error', () => undefined));
  const db = drizzle({ client: pool, casing: 'snake_case' });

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
