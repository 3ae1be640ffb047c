import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { eq } from 'drizzle-orm';
import pg from 'pg';
import { afterAll, beforeAll } from 'vitest';
import { userSearchText } from '../src/accounts/search-text';
import { startSession } from '../src/accounts/sessions';
import { users } from '../src/accounts/tables';
import { notifications } from '../src/notifications/tables';
import { readConfig } from '../src/platform/config';
import { startServer, type RunningServer } from '../src/server';
import { createClient } from './client';

export const onPostgres = Boolean(process.env.TEST_ON_POSTGRES);

async function asAdmin(statement: string) {
  const admin = new pg.Client({ connectionString: process.env.TEST_DATABASE_URL });
  await admin.connect();
  await admin.query(statement).finally(() => admin.end());
}

/** Settings for an empty instance, on the database that this test project runs against. */
export async function emptyInstance() {
  const env: Record<string, string> = {
    PORT: '0',
    LOG_LEVEL: 'error',
    DATA_DIR: mkdtempSync(join(tmpdir(), 'dive-test-')),
  };
  const name = `dive_test_${randomUUID().replaceAll('-', '')}`;
  if (onPostgres) {
    await asAdmin(`create database ${name}`);
    env.DATABASE_URL = Object.assign(new URL(process.env.TEST_DATABASE_URL), {
      pathname: name,
    }).href;
  }
  async function remove() {
    if (onPostgres) await asAdmin(`drop database ${name} with (force)`);
    rmSync(env.DATA_DIR, { recursive: true, force: true });
  }
  return { env, remove };
}

/** The real server on an empty database, for the tests of one file. */
export function useServer(settings: Record<string, string> | (() => Record<string, string>) = {}) {
  let running: RunningServer;
  let instance: Awaited<ReturnType<typeof emptyInstance>>;
  let clockShiftMs = 0;
  let diverCount = 0;
  const now = () => new Date(Date.now() + clockShiftMs).toISOString();

  beforeAll(async () => {
    instance = await emptyInstance();
    const env = { ...instance.env, ...(typeof settings === 'function' ? settings() : settings) };
    running = await startServer(readConfig(env), { inMemory: true, now });
  });
  afterAll(async () => {
    await running?.close();
    await instance?.remove();
  });

  return {
    get url() {
      return running.url;
    },
    get context() {
      return running.context;
    },
    get db() {
      return running.context.db;
    },
    guest: createClient(() => running.url),
    /** The instant that many days from the server's now. */
    inDays: (days: number) => new Date(Date.parse(now()) + days * 86_400_000).toISOString(),
    /** Moves the server's clock, which runs on from there. With no instant, back to the real time. */
    setClock(instant?: string) {
      clockShiftMs = instant ? Date.parse(instant) - Date.now() : 0;
    },
    /** A signed-in diver, made without the cost of hashing a password. */
    async diver(values: Partial<typeof users.$inferInsert> = {}) {
      const username = values.username ?? `diver${++diverCount}`;
      const named = {
        username,
        displayName: username,
        email: `${username}@example.com`,
        ...values,
      };
      const [user] = await running.context.db
        .insert(users)
        .values({ ...named, searchText: userSearchText(named) })
        .returning();
      const { token } = await startSession(running.context.db, user);
      return { ...user, token, ...createClient(() => running.url, token) };
    },
    suspend: ({ id }: { id: string }) =>
      running.context.db.update(users).set({ suspendedAt: now() }).where(eq(users.id, id)),
    /** The kinds of notification stored for a diver, oldest first, each with what changed. */
    async inbox({ id }: { id: string }) {
      const rows = await running.context.db
        .select()
        .from(notifications)
        .where(eq(notifications.userId, id))
        .orderBy(notifications.createdAt);
      return rows.map(({ kind, details }) => [kind, ...(details.changed ?? [])].join(' '));
    },
  };
}

export type TestServer = ReturnType<typeof useServer>;
export type Diver = Awaited<ReturnType<TestServer['diver']>>;
