import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { create } from 'tar';
import { expect, onTestFinished, test } from 'vitest';
import { itemsOf } from '../../test/replies';
import { useServer } from '../../test/server';
import { migrateDatabase } from '../platform/database/migrate';
import { restore } from './archive';
import { dumpTables } from './tables';

const FIRST_RELEASED_SCHEMA = 4;
const server = useServer();

test('a backup from the first release is migrated as it loads', async () => {
  const { db, config } = server.context;
  await db.execute(sql`drop schema public cascade`);
  await db.execute(sql`create schema public`);
  await migrateDatabase(db, FIRST_RELEASED_SCHEMA);
  await db.execute(sql`
    insert into activities (type, status, title, search_text, start_at, end_at, time_zone, start_on,
      end_on, lat, lon, place_name, capacity, country)
    values ('dive', 'published', 'Canyon', 'canyon', '2099-03-13T08:00Z', '2099-03-13T12:00Z', 'UTC',
      '2099-03-13', '2099-03-13', 28.5, 34.5, 'Dahab', 4, 'EG')`);

  const cwd = mkdtempSync(join(tmpdir(), 'dive-earlier-'));
  onTestFinished(() => rmSync(cwd, { recursive: true }));
  mkdirSync(join(cwd, 'tables'));
  const rows = await dumpTables(db, join(cwd, 'tables'));
  const manifest = { product: 'dive-community', schemaVersion: FIRST_RELEASED_SCHEMA, rows };
  writeFileSync(join(cwd, 'manifest.json'), JSON.stringify(manifest));
  const file = join(cwd, 'backup.tgz');
  await create({ file, cwd, gzip: true }, ['manifest.json', 'tables']);
  await db.execute(sql`delete from activities`);

  await restore(db, config.DATA_DIR, file, { replace: true });

  expect(await itemsOf(server.guest, '/activities?country=EG')).toMatchObject([
    { title: 'Canyon' },
  ]);
  expect((await server.guest.get('/activities/count?country=EG')).body.count).toBe(1);
});
