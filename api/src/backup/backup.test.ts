import {
  cpSync,
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { extract } from 'tar';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { runCommand, serveProcess } from '../../test/process';
import { remote, signUpDiver } from '../../test/remote';
import { emptyInstance, onPostgres } from '../../test/server';
import { readConfig } from '../platform/config';
import { startServer } from '../server';
import { seedDemo } from '../demo';

const folder = mkdtempSync(join(tmpdir(), 'dive-backup-'));
const archive = join(folder, 'backup.tgz');
const run = (args: string[], env: Record<string, string>) => runCommand(args, env).ended;
let target: Awaited<ReturnType<typeof emptyInstance>>;
let token: string;
let activity: { id: string };

async function linesIn(file: string) {
  const cwd = mkdtempSync(join(folder, 'open-'));
  await extract({ file, cwd });
  const tables = readdirSync(join(cwd, 'tables')).sort();
  return tables.flatMap((table) =>
    readFileSync(join(cwd, 'tables', table), 'utf8')
      .split('\n')
      .sort(),
  );
}

// The source is always embedded, so the PostgreSQL run is the move from one to the other.
beforeAll(async () => {
  const source = { DATA_DIR: join(folder, 'source'), PORT: '0', LOG_LEVEL: 'error' };
  const server = await startServer(readConfig(source), { prepare: seedDemo });
  const diver = await signUpDiver(server.url, 'Łukasz "Żak"');
  token = diver.token;
  activity = await diver.publish({ description: 'Two lines\nand a \\ \u2028 🐙' });
  mkdirSync(join(source.DATA_DIR, 'uploads'), { recursive: true });
  writeFileSync(join(source.DATA_DIR, 'uploads/photo'), 'bytes');

  expect(await run(['backup', archive], source)).toEqual({
    status: 0,
    output: expect.stringMatching(/^Saved \d+ rows/),
  });
  expect(await run(['restore', archive, '--replace'], source)).toEqual({
    status: 1,
    output: expect.stringMatching(/is in use/),
  });
  await diver.publish();
  await server.close();
  target = await emptyInstance();
});

afterAll(async () => {
  await target.remove();
  rmSync(folder, { recursive: true });
});

test('a backup of a running server is restored whole', async () => {
  expect((await run(['restore', archive], target.env)).output).toMatch(/^Restored/);
  expect(readFileSync(join(target.env.DATA_DIR, 'uploads/photo'), 'utf8')).toBe('bytes');
  const again = join(folder, 'again.tgz');
  await run(['backup', again], target.env);
  expect(await linesIn(again)).toEqual(await linesIn(archive));

  const server = await serveProcess(target.env);
  const diver = remote(server.url, token);
  expect(await diver.get(`/activities/${activity.id}`)).toEqual(activity);
  await diver.publish();
  await server.stop();
});

test('restore overwrites only when asked, and never from a damaged archive', async () => {
  const later = join(target.env.DATA_DIR, 'uploads/later');
  writeFileSync(later, '');
  expect(await run(['restore', archive], target.env)).toEqual({
    status: 1,
    output: expect.stringContaining('--replace'),
  });
  const cut = join(folder, 'cut.tgz');
  writeFileSync(cut, readFileSync(archive).subarray(0, -200));
  expect(await run(['restore', cut, '--replace'], target.env)).toEqual({
    status: 1,
    output: expect.stringContaining('damaged'),
  });
  expect(existsSync(later)).toBe(true);

  expect((await run(['restore', archive, '--replace'], target.env)).status).toBe(0);
  expect(existsSync(later)).toBe(false);
});

test.skipIf(onPostgres)('a data folder from a newer program is refused untouched', async () => {
  const DATA_DIR = join(folder, 'newer');
  cpSync(target.env.DATA_DIR, DATA_DIR, { recursive: true });
  writeFileSync(join(DATA_DIR, 'version'), '999');
  const changeTimes = () =>
    readdirSync(DATA_DIR, { recursive: true }).map(
      (file) => statSync(join(DATA_DIR, String(file))).mtimeMs,
    );
  const before = changeTimes();
  expect(await run([], { DATA_DIR })).toEqual({
    status: 1,
    output: expect.stringContaining('newer Dive Community'),
  });
  expect(changeTimes()).toEqual(before);
});

test.runIf(onPostgres)(
  'servers that start together migrate once, and refuse a newer database',
  async () => {
    const { env, remove } = await emptyInstance();
    const servers = await Promise.all(Array.from({ length: 4 }, () => serveProcess(env)));
    for (const server of servers)
      expect(await remote(server.url).get('/health')).toEqual({ status: 'ok' });
    await Promise.all(servers.map((server) => server.stop()));

    const client = new pg.Client(env.DATABASE_URL);
    await client.connect();
    await client.query('insert into schema_versions values (999)').finally(() => client.end());
    expect(await run([], env)).toEqual({
      status: 1,
      output: expect.stringContaining('newer Dive Community'),
    });
    await remove();
  },
);
