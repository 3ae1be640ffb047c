import { execFileSync, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { request } from 'node:http';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createClient } from './client';
import { initdb, ownCluster, relayTo } from './postgres';
import { runCommand, serveProcess } from './process';
import { PASSWORD, signUpDiver } from './remote';
import { emptyInstance, onPostgres } from './server';
import { connect, openSocket } from './socket';

const PATIENTLY = { timeout: 30_000, interval: 100 };
const OUTAGE = {
  status: 503,
  body: { error: { code: 'database_unavailable', message: expect.stringContaining('database') } },
};

async function newInstance() {
  const instance = await emptyInstance();
  onTestFinished(instance.remove);
  return instance.env;
}

/** The built server with its fullest log, and two divers. */
async function serve(env: Record<string, string>) {
  const server = await serveProcess({ ...env, LOG_LEVEL: 'debug' });
  onTestFinished(async () => void (await server.stop('SIGKILL')));
  const [ana, ben] = await Promise.all([signUpDiver(server.url), signUpDiver(server.url)]);
  return { server, ana, ben, api: createClient(() => server.url, ana.token) };
}

async function reconnect(url: string, { token }: { token: string }) {
  const client = await openSocket(url);
  client.send({ type: 'auth', token });
  await once(client.socket, 'message');
  expect(client.frames[0]).toEqual({ type: 'ready' });
  return client;
}

test.runIf(onPostgres && initdb)(
  'the server outlives a restart and a crash of PostgreSQL',
  async () => {
    const cluster = await ownCluster();
    onTestFinished(cluster.remove);
    const { server, ana, ben, api } = await serve({
      ...(await newInstance()),
      DATABASE_URL: cluster.url,
    });
    let socket = await connect(server.url, ben);

    for (const mode of ['fast', 'immediate'] as const) {
      const statuses = new Set<number>();
      const stored: string[] = [];
      async function writeUntilRefused() {
        for (;;) {
          const { status, body } = await api.post('/me/equipment', { name: mode, kind: 'suit' });
          statuses.add(status);
          if (status !== 201) return;
          stored.push(body.id);
        }
      }
      const writers = Promise.all([writeUntilRefused(), writeUntilRefused()]);
      await vi.waitFor(() => expect(stored).not.toEqual([]), { ...PATIENTLY, interval: 1 });
      await cluster.stop(mode);
      await writers;

      expect(statuses).toEqual(new Set([201, 503]));
      expect(await api.get('/activities')).toMatchObject(OUTAGE);
      expect((await api.get('/health')).status).toBe(503);
      expect((await socket.closed).code).toBe(1012);

      await cluster.start();
      socket = await vi.waitFor(() => reconnect(server.url, ben), PATIENTLY);
      const { items } = await ana.get('/me/equipment?limit=100');
      expect(items.map(({ id }) => id)).toEqual(expect.arrayContaining(stored));
      await Promise.all(items.map(({ id }) => ana.delete(`/me/equipment/${id}`)));
      await ana.post('/messages', { to: ben.id, body: `After a ${mode} stop` });
      expect(await socket.next('message.new')).toMatchObject({ body: `After a ${mode} stop` });
    }
    expect((await server.stop()).status).toBe(0);
  },
);

// With a limit on file sizes the system refuses writes, as on a full disk, and needs no root.
const withFileLimits = test.runIf(!onPostgres && process.platform === 'linux');

withFileLimits('a first start without room says so, and the next one works', async () => {
  const env = await newInstance();
  const command = ['--fsize=1000000', process.execPath, 'dist/server/cli.js'];
  const cramped = spawnSync('prlimit', command, {
    env: { ...env, PATH: process.env.PATH, PORT: '0' },
    timeout: PATIENTLY.timeout,
  });
  expect(String(cramped.stderr)).toMatch(/database cannot be written: EFBIG/);
  expect((await (await serve(env)).api.get('/me')).status).toBe(200);
});

withFileLimits(
  'the embedded database refuses writes while it cannot write its log, and then recovers',
  async () => {
    const env = await newInstance();
    const { server, ana, ben, api } = await serve(env);
    const limitFiles = (bytes) =>
      execFileSync('prlimit', [`--pid=${server.pid}`, `--fsize=${bytes}:`]);
    const socket = await connect(server.url, ben);
    await ana.patch('/me', { bio: 'Kept' });

    limitFiles(1);
    expect(await api.patch('/me', { bio: 'Lost' })).toMatchObject(OUTAGE);
    expect((await api.get('/health')).status).toBe(503);
    expect(await runCommand(['suspend', ben.username], env).ended).toEqual({
      status: 1,
      output: expect.stringMatching(/^The database is away or out of room: .*disk full.*\n$/),
    });

    limitFiles('unlimited');
    await vi.waitFor(async () => expect((await ana.get('/me')).bio).toBe('Kept'), PATIENTLY);
    await ana.post('/messages', { to: ben.id, body: 'There is room again' });
    expect(await socket.next('message.new')).toMatchObject({ body: 'There is room again' });
    expect((await server.stop()).status).toBe(0);
  },
);

async function serveThroughRelay() {
  const env = await newInstance();
  const relay = await relayTo(env.DATABASE_URL);
  onTestFinished(relay.close);
  return { relay, ...(await serve({ ...env, DATABASE_URL: relay.url })) };
}

test.runIf(onPostgres)(
  'connections that are lost in a transaction do not use up the pool',
  async () => {
    const { relay, server, api } = await serveThroughRelay();

    for (const statement of ['begin', 'update "users"', 'commit']) {
      relay.cutAt = statement;
      // The pool holds ten.
      for (let attempt = 0; attempt < 11; attempt++)
        expect(await api.patch('/me', { bio: 'Lost' })).toMatchObject(OUTAGE);
    }
    relay.cutAt = null;

    expect((await api.get('/me')).body.bio).toBe('');
    expect((await api.patch('/me', { bio: 'Kept' })).body.bio).toBe('Kept');
    expect((await server.stop()).status).toBe(0);
  },
);

test.runIf(onPostgres)('logs hold no token, password, message text or position', async () => {
  const { relay, server, ana, ben, api } = await serveThroughRelay();
  const socket = await connect(server.url, ana);
  const [words, device, lat] = ['Meet me at the jetty', 'device-4f1c', '28.49841'];
  const calls = [
    ['POST', '/auth/password', { email: ana.email, password: PASSWORD }, ana.email],
    ['POST', '/messages', { to: ben.id, body: words }, words],
    ['PUT', '/me/device-tokens', { token: device, platform: 'ios' }, device],
    ['DELETE', `/me/device-tokens/${device}`, undefined, device],
    ['PATCH', '/me', { homeLat: Number(lat), homeLon: 34.5 }, lat],
    ['GET', `/activities?near=${lat},34.5&sort=nearest`, undefined, lat],
  ] as const;

  // Each call succeeds once, and then fails in the very query that carries the secret.
  for (const [method, path, body, secret] of calls) {
    relay.cutAt = null;
    expect((await api.send(method, path, body)).status).toBeLessThan(300);
    relay.cutAt = secret;
    expect(await api.send(method, path, body)).toMatchObject(OUTAGE);
  }
  relay.cutAt = words;
  socket.say(ben, words);
  expect(await socket.next('error')).toMatchObject(OUTAGE.body);

  const { output } = await server.stop();
  expect(output.match(/request failed/g)).toHaveLength(calls.length);
  for (const secret of [ana.token, ana.email, PASSWORD, words, device, lat])
    expect(output).not.toContain(secret);
});

test('SIGTERM lets a request finish, takes no new one, and tells sockets to return', async () => {
  const { server, ana, api } = await serve(await newInstance());
  const socket = await connect(server.url, ana);
  const underWay = request(`${server.url}/api/me`, {
    method: 'PATCH',
    headers: { authorization: `Bearer ${ana.token}`, expect: '100-continue' },
  });
  await once(underWay, 'continue');

  const ended = server.stop('SIGTERM');
  expect((await socket.closed).code).toBe(1012);
  await vi.waitFor(() => expect(api.get('/health')).rejects.toThrow(), PATIENTLY);
  const [reply] = await once(underWay.end(JSON.stringify({ bio: 'Last words' })), 'response');

  expect(JSON.parse((await reply.toArray()).join(''))).toMatchObject({ bio: 'Last words' });
  expect((await ended).status).toBe(0);
});
