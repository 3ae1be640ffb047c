import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { sessionReader } from './accounts/sessions';
import { FEATURES } from './features';
import { listeningUrl, OperatorError, type Config } from './platform/config';
import { systemClock, type Clock, type Context } from './platform/context';
import { openDatabase } from './platform/database/open';
import { openEvents } from './platform/events/open';
import { createHttpServer } from './platform/http/app';
import { startJobs } from './platform/jobs';
import { createLog, type Log } from './platform/log';

export interface ServerOptions {
  servesWeb?: boolean;
  /** Keeps the embedded database in memory, for tests. */
  inMemory?: boolean;
  now?: Clock;
  log?: Log;
  /** Runs on the migrated database before the first request is taken. */
  prepare?: (context: Context) => Promise<void>;
}

export interface RunningServer {
  url: string;
  context: Context;
  /** Lets requests under way finish, then closes the database. */
  close(): Promise<void>;
}

const DRAIN_MS = 10_000;

async function listen(server: Server, { HOST, PORT }: Config): Promise<string> {
  await once(server.listen(PORT, HOST), 'listening').catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(
      error.code === 'EADDRINUSE'
        ? `PORT ${PORT} is already in use. Set PORT to another.`
        : `HOST ${HOST} and PORT ${PORT} cannot be listened on: ${error.message}`,
    );
  });
  return listeningUrl(HOST, (server.address() as AddressInfo).port);
}

async function drain(server: Server): Promise<void> {
  const deadline = setTimeout(() => server.closeAllConnections(), DRAIN_MS);
  const idleSweep = setInterval(() => server.closeIdleConnections(), 50);
  await new Promise((closed) => server.close(closed));
  clearTimeout(deadline);
  clearInterval(idleSweep);
}

export async function startServer(
  config: Config,
  options: ServerOptions = {},
): Promise<RunningServer> {
  const { servesWeb = false, now = systemClock, log = createLog(config) } = options;
  const database = await openDatabase(config, log, options.inMemory ? 'in-memory' : 'serve');
  const context: Context = { config, db: database.db, log, now };
  const events = await openEvents(config, database, log);
  const features = FEATURES.map((create) => create(context, events));
  const closeFeatures = (): Promise<unknown> =>
    Promise.all(features.map((feature) => feature.close?.()));

  try {
    await options.prepare?.(context);
    const authenticate = sessionReader(context.db);
    const server = await createHttpServer(context, { features, authenticate, servesWeb });
    const url = await listen(server, config);
    const stopJobs = startJobs(
      features.flatMap((feature) => feature.jobs ?? []),
      log,
    );
    return {
      url,
      context,
      async close() {
        await Promise.all([drain(server), closeFeatures(), stopJobs()]);
        await events.close();
        await database.close();
      },
    };
  } catch (error) {
    await closeFeatures();
    await events.close();
    await database.close();
    throw error;
  }
}
