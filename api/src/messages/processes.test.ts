import { sql } from 'drizzle-orm';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { serveProcess } from '../../test/process';
import { remote, signUpDiver } from '../../test/remote';
import { emptyInstance, onPostgres } from '../../test/server';
import { connect, openSocket } from '../../test/socket';
import { notify } from '../notifications/notify';
import { notifications } from '../notifications/tables';
import { readConfig } from '../platform/config';
import type { Db } from '../platform/database';
import { openDatabase } from '../platform/database/open';
import { createLog } from '../platform/log';

let instance: Awaited<ReturnType<typeof emptyInstance>>;
const started: Awaited<ReturnType<typeof serveProcess>>[] = [];
beforeEach(async () => void (instance = await emptyInstance()));
afterEach(async () => {
  await Promise.all(started.splice(0).map((server) => server.stop('SIGKILL')));
  await instance.remove();
});

async function start() {
  const server = await serveProcess({ ...instance.env, LOG_LEVEL: 'info' }, ['--no-web']);
  started.push(server);
  return server;
}

async function inDatabase(work: (db: Db) => Promise<unknown>) {
  const config = readConfig(instance.env);
  const database = await openDatabase(config, createLog(config));
  await work(database.db).finally(database.close);
}

test.runIf(onPostgres)(
  'two users chat across two server processes',
  { timeout: 120_000 },
  async () => {
    const [one, two] = await Promise.all([start(), start()]);
    const [ana, ben] = await Promise.all([signUpDiver(one.url), signUpDiver(two.url)]);
    await ana.post('/friendships', { username: ben.username });
    await ben.post('/friendships', { username: ana.username });
    const anaLive = await connect(one.url, ana);
    const benLive = await connect(two.url, ben);
    expect(await anaLive.next('presence')).toMatchObject({ userId: ben.id, online: true });

    const pastNotifyLimit = '潜'.repeat(4000);
    anaLive.say(ben, pastNotifyLimit);
    expect((await benLive.next('message.new')).body).toBe(pastNotifyLimit);
    benLive.send({ type: 'message.read', from: ana.id });
    expect(await anaLive.next('message.read')).toMatchObject({ upTo: 1 });
    benLive.say(ana, 'Secret reply');
    await anaLive.next('message.new');
    expect((await anaLive.next('message.new')).body).toBe('Secret reply');
    await vi.waitFor(
      () => expect(one.output() + two.output()).toContain('"kind":"message"'),
      20_000,
    );
    expect(one.output() + two.output()).not.toContain('Secret');

    // What a restart of PostgreSQL does to its clients.
    await inDatabase((db) =>
      db.execute(sql`select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and pid <> pg_backend_pid()`),
    );
    expect([(await anaLive.closed).code, (await benLive.closed).code]).toEqual([1012, 1012]);
    const benAgain = await vi.waitFor(
      async () => {
        const live = await openSocket(two.url);
        live.send({ type: 'auth', token: ben.token });
        await Promise.race([
          live.next('ready'),
          live.closed.then(() => Promise.reject(new Error('not yet'))),
        ]);
        return live;
      },
      { timeout: 20_000, interval: 200 },
    );
    await ana.post('/messages', { to: ben.id, body: 'Back again' });
    expect((await benAgain.next('message.new')).body).toBe('Back again');

    await remote(one.url, ben.token).post('/auth/sign-out');
    expect((await benAgain.closed).code).toBe(4401);
  },
);

test(
  'a server killed in mid-conversation loses no message and no notification',
  { timeout: 180_000 },
  async () => {
    let server = await start();
    const [ana, ben] = await Promise.all([signUpDiver(server.url), signUpDiver(server.url)]);
    const bodies = Array.from({ length: 90 }, (_, n) => `Message ${n}`);
    let live = await connect(server.url, ana);
    for (const body of bodies) live.say(ben, body, { clientId: body });
    for (let n = 0; n < 10; n++) await live.next('message.new');
    await server.stop('SIGKILL');
    await live.closed;
    const acknowledged = live.all('message.new').map(({ body }) => body);

    // One notice that the dead server never saw, and one that it was delivering.
    await inDatabase(async (db) => {
      await notify(db, [ben.id], { kind: 'service_due' });
      await db.update(notifications).set({ claimedUntil: sql`now()` });
      await notify(db, [ben.id], { kind: 'activity_cancelled' });
    });

    server = await start();
    const benLive = await connect(server.url, ben);
    live = await connect(server.url, ana);
    for (const body of bodies.slice(acknowledged.length)) {
      live.say(ben, body, { clientId: body });
      await live.next('message.new');
    }
    const { items } = await remote(server.url, ben.token).get(`/messages?with=${ana.id}&limit=100`);
    expect(items.map(({ body }) => body).reverse()).toEqual(bodies);
    await vi.waitFor(() => {
      expect(server.output()).toContain('"kind":"service_due"');
      expect(server.output()).toContain('"kind":"activity_cancelled"');
    }, 20_000);

    expect((await server.stop()).status).toBe(0);
    expect((await benLive.closed).code).toBe(1012);
  },
);
