import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type Logger } from 'pino';
import type { Config } from './config';

export type Log = Logger;

/** PostgreSQL's class of errors whose message quotes the value that it could not take. */
const DATA_EXCEPTION = '22';

// Drizzle's message and PostgreSQL's detail both quote the values of a query.
function withoutValues(error: unknown): object {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  if (!(cause instanceof Error)) return { message: String(cause) };
  if (!(error instanceof DrizzleQueryError)) return { stack: cause.stack };
  const { code } = cause as { code?: string };
  const quotesValue = code?.startsWith(DATA_EXCEPTION);
  return { code, stack: quotesValue ? undefined : cause.stack, query: error.query };
}

export function createLog(config: Config): Log {
  return pino({
    level: config.LOG_LEVEL,
    base: undefined,
    timestamp: pino.stdTimeFunctions.isoTime,
    serializers: { error: withoutValues },
  });
}
