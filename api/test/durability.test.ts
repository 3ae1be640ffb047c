import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { runCommand, serveProcess } from './process';
import { remote, signUpDiver } from './remote';
import { emptyInstance, onPostgres } from './server';

let instance: Awaited<ReturnType<typeof emptyInstance>>;
beforeEach(async () => void (instance = await emptyInstance()));
afterEach(() => instance.remove());

test(
  'kill -9 under writes, 20 times, loses nothing that was acknowledged',
  { timeout: 300_000 },
  async () => {
    let server = await serveProcess(instance.env);
    const { token } = await signUpDiver(server.url);
    const acknowledged: string[] = [];

    for (let round = 0; round < 20; round++) {
      const diver = remote(server.url, token);
      const killAt = acknowledged.length + 3 + (round % 5);
      const writeUntilKilled = async () => {
        for (;;) {
          // With its zone given, no restart has to load the place index.
          const { id } = await diver.publish({ timeZone: 'Africa/Cairo' });
          if (acknowledged.push(id) === killAt) void server.stop('SIGKILL');
        }
      };
      await Promise.allSettled(Array.from({ length: 4 }, writeUntilKilled));
      expect(acknowledged.length).toBeGreaterThanOrEqual(killAt);
      await server.stop('SIGKILL');
      server = await serveProcess(instance.env);
    }

    const stored = await Promise.all(
      acknowledged.map((id) => remote(server.url).get(`/activities/${id}`)),
    );
    expect(stored.map(({ id }) => id)).toEqual(acknowledged);
    expect((await server.stop()).status).toBe(0);
  },
);

test.skipIf(onPostgres)('a second server on the same data folder is refused', async () => {
  const first = await serveProcess(instance.env);
  const second = await runCommand([], instance.env).ended;
  await first.stop();
  expect(second).toEqual({ status: 1, output: expect.stringMatching(/^DATA_DIR .* is in use/) });
});

test.skipIf(onPostgres).each([
  ['PORT', 'eighty'],
  ['HOST', 'not a host'],
  ['DATABASE_URL', 'mysql://localhost/dive'],
  ['PUBLIC_URL', 'dive.example.org'],
])('a bad %s stops the start, and is named', async (name, value) => {
  const { status, output } = await runCommand([], { ...instance.env, [name]: value }).ended;
  expect({ status, named: output.split(' ')[0] }).toEqual({ status: 1, named: name });
});

test.skipIf(onPostgres)('a DATA_DIR that is a file stops the start, and is named', async () => {
  const file = join(instance.env.DATA_DIR, 'file');
  writeFileSync(file, '');
  expect((await runCommand([], { DATA_DIR: file }).ended).output).toMatch(
    /^DATA_DIR must be a folder/,
  );
});
