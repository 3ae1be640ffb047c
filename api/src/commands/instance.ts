import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { OperatorError, readConfig } from '../platform/config';
import { systemClock, type Context } from '../platform/context';
import { isOutage } from '../platform/database';
import { openDatabase, type Use } from '../platform/database/open';
import { createLog } from '../platform/log';

export type Instance = Pick<Context, 'config' | 'db' | 'log' | 'now'>;

function explainOutage(error: Error): never {
  if (!isOutage(error)) throw error;
  const { message } = error.cause as Error;
  throw new OperatorError(`The database is away or out of room: ${message}`);
}

/** Runs an operator's command on the configured instance, whether or not its server is running. */
export async function withInstance(
  work: (instance: Instance) => Promise<void>,
  use?: Use,
): Promise<void> {
  const config = readConfig(process.env);
  const log = createLog(config);
  const { db, close } = await openDatabase(config, log, use);
  await work({ config, db, log, now: systemClock }).catch(explainOutage).finally(close);
}

/** With a mistyped DATA_DIR, a command would make an empty instance, and back up or report on that. */
export function withExistingInstance(work: (instance: Instance) => Promise<void>): Promise<void> {
  const { DATABASE_URL, DATA_DIR } = readConfig(process.env);
  if (!DATABASE_URL && !existsSync(join(DATA_DIR, 'database'))) {
    throw new OperatorError(`DATA_DIR ${DATA_DIR} holds no data.`);
  }
  return withInstance(work);
}

/** A path as the operator meant it. npm runs its scripts from the root, wherever it was called. */
export function operatorPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? '', path);
}
