import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type Logger } from 'pino';
import type { Config } from './config';

export type Log = Logger;

// Drizzle's message and PostgreSQL's detail both quote the values of a query.
function withoutValues(error: unknown): object {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  if (!(cause instanceof Error)) return { message: String(cause) };
  return { stack: cause.stack, ...(error instanceof DrizzleQueryError && { query: error.query }) };
}

export function createLog(config: Config): Log {
  return pino({
    level: config.LOG_LEVEL,
    base: undefined,
    timestamp: pino.stdTimeFunctions.isoTime,
    serializers: { error: withoutValues },
  });
}
