import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { useServer } from '../../test/server';
import { migrateDatabase } from '../platform/database/migrate';
import { foldChanges } from './tallies';

const server = useServer();

test('listings stored at schema version 4 are found by every filter after the upgrade', async () => {
  const { db } = server;
  await db.execute(sql`drop schema public cascade`);
  await db.execute(sql`create schema public`);
  await migrateDatabase(db, 4);
  const diver = await server.diver({ loggedDives: 10 });
  // The last one has more search text than an index entry holds, and text that does not compress.
  await db.execute(sql`
    insert into activities (type, status, title, search_text, start_at, end_at, time_zone, start_on, end_on,
      lat, lon, place_name, capacity, country, min_cert_rank, min_dives, required_doc_kinds)
    select 'dive', status, title, lower(title) || filler, '2099-03-13T08:00Z', '2099-03-13T12:00Z', 'UTC',
      '2099-03-13', '2099-03-13', 28.5, 34.5, 'Coast', 4, country, rank, dives, kinds
    from (values
      ('Ranked', 'published', 'EG', 3, null, '{}'::text[], ''),
      ('Logged', 'published', 'EG', null, 20, '{}', ''),
      ('Papers', 'published', 'SA', null, null, '{medical}', ''),
      ('Draft', 'draft', 'EG', null, null, '{}', ''),
      ('Open', 'published', null, null, 10, '{}', (select string_agg(' ' || md5(n::text), '') from generate_series(1, 200) n))
    ) given (title, status, country, rank, dives, kinds, filler)`);
  await db.execute(
    sql`insert into sites (name, search_text, lat, lon) values ('Reef', 'reef', 28.5, 34.5)`,
  );

  await migrateDatabase(db);

  const expected = {
    '': ['Logged', 'Open', 'Papers', 'Ranked'],
    'country=EG': ['Logged', 'Ranked'],
    'qualify=true': ['Open'],
    'q=open': ['Open'],
  };
  for (const isFolded of [false, true]) {
    if (isFolded) await foldChanges(db);
    for (const [query, titles] of Object.entries(expected)) {
      const { items } = (await diver.get(`/activities?${query}`)).body;
      expect(items.map(({ title }) => title).sort()).toEqual(titles);
      expect((await diver.get(`/activities/count?${query}`)).body.count).toBe(titles.length);
    }
    const { markers } = (await diver.get('/activities/map?bounds=30,20,40,30')).body;
    expect(markers).toMatchObject([{ activityCount: 4, siteCount: 1 }]);
  }
});
