import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { OperatorError } from '../config';
import type { Log } from '../log';
import { migrateDatabase } from './migrate';
import type { Database } from './types';

const MIGRATION_LOCK = 0x64697665;

async function migrateUnderLock(url: string): Promise<void> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  await client.connect().catch((error: Error & { code?: string }) => {
    throw new OperatorError(`DATABASE_URL cannot be reached: ${error.message || error.code}`);
  });
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await migrateDatabase(drizzle({ client }));
  } finally {
    await client.end();
  }
}

export async function openPostgres(url: string, log: Log): Promise<Database> {
  await migrateUnderLock(url);
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: 30_000,
    options: '-c timezone=UTC -c jit=off',
  });
  // With no listener, a connection that PostgreSQL drops would end the process.
  pool.on('error', (error) => log.warn({ error }, 'lost a database connection'));
  pool.on('connect', (client) => client.on('error', () => undefined));
  return { db: drizzle({ client: pool, casing: 'snake_case' }), close: () => pool.end() };
}
