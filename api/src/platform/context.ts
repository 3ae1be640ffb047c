import type { Server } from 'node:http';
import type { Express } from 'express';
import type { Config } from './config';
import type { Db } from './database';
import type { Endpoint } from './http/endpoint';
import type { Job } from './jobs';
import type { Log } from './log';

/** Gives the current instant, as ISO 8601 text. */
export type Clock = () => string;

export const systemClock: Clock = () => new Date().toISOString();

/** What every service is given. */
export interface Context {
  config: Config;
  db: Db;
  log: Log;
  /** Tests move it. */
  now: Clock;
}

/** What one feature adds to the server. */
export interface Feature {
  endpoints: Endpoint[];
  jobs?: Job[];
  /** For what is not an API route, such as a page or a socket. It comes before the web app. */
  mount?(app: Express, server: Server): void | Promise<void>;
  close?(): Promise<void>;
}
