import { MAX_MARKERS } from '@dive/core/discover';
import { contains, distanceKm } from '@dive/core/geo';
import { shiftDay } from '@dive/core/time';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { giveCard, giveFile } from '../../test/registrations';
import { useServer, type Diver } from '../../test/server';
import { derivedColumns } from '../activities/derived';
import { finishEndedActivities } from '../activities/editing';
import { activities } from '../activities/tables';
import { sites } from '../sites/tables';
import { foldChanges } from './tallies';

const server = useServer();
const START = '2031-03-01';
const HOUR_MS = 3_600_000;
const MEDICAL_ENDS = '2031-04-15';
const TYPES = ['dive', 'event', 'course'] as const;
/** Has a card of rank 2 and a medical. */
let diver: Diver;

const clamp = (lat: number) => Math.max(-90, Math.min(90, lat));
const wrap = (lon: number) => (Math.abs(lon) <= 180 ? lon : ((lon + 540) % 360) - 180);
const between = (min: number, max: number) => fc.noBias(fc.integer({ min, max }));
const sometimes = <T>(value: fc.Arbitrary<T>, oneIn = 2) =>
  fc.tuple(between(1, oneIn), value).map(([roll, one]) => (roll === 1 ? one : undefined));
const reach = fc.constantFrom(0, 0.01, 0.3, 2, 12, 60, 179);

// Crowds on the corners of cells, on both sides of 180° and by a pole.
const position = fc
  .tuple(
    fc.constantFrom([28.5, 34.5], [0, 0], [32, -64], [-16.8, 180], [-17, -180], [88, 10]),
    reach,
    between(-16, 16),
    between(-16, 16),
  )
  .map(([[lat, lon], spread, up, right]) => ({
    lat: clamp(lat + (spread * up) / 32),
    lon: wrap(lon + (spread * right) / 16),
  }));

const activity = fc
  .record({
    position,
    type: fc.constantFrom(...TYPES),
    status: fc.constantFrom('published', 'published', 'published', 'draft', 'cancelled'),
    title: fc.constantFrom('Wreck dive', 'Night reef', 'Shipwreck at night', 'Cave'),
    timeZone: fc.constantFrom('Pacific/Kiritimati', 'Etc/GMT+12', 'Africa/Cairo'),
    startHour: between(-100, 2200),
    hours: fc.constantFrom(1, 3, 24, 30, 49, 215, 241, 900, 8784),
    confirmedCount: between(0, 1),
    pendingCount: between(0, 1),
    minCertRank: fc.constantFrom(null, 2, 3),
    requiredDocKinds: fc.constantFrom([], [], ['medical'], ['insurance']),
  })
  .map(({ position, startHour, hours, ...rest }) => {
    const at = (hour: number) => new Date(Date.parse(START) + hour * HOUR_MS).toISOString();
    const dates = { startAt: at(startHour), endAt: at(startHour + hours) };
    const title = startHour % 90 === 0 && startHour > 1000 ? 'Manta rays' : rest.title;
    const row = { ...rest, title, ...position, ...dates, placeName: 'Coast', capacity: 2 };
    return { ...row, ...derivedColumns(row), country: [null, 'EG', 'FJ'][(startHour + 100) % 3] };
  });

const bounds = fc
  .tuple(position, reach)
  .map(([{ lat, lon }, half]) => [
    wrap(lon - half),
    clamp(lat - half),
    wrap(lon + half),
    clamp(lat + half),
  ]);

const search = fc.record({
  view: fc.oneof(bounds, fc.constant([-180, -90, 180, 90])),
  isBounded: fc.boolean(),
  near: position,
  radiusKm: sometimes(fc.constantFrom(1, 40, 700, 6000, 19_000), 3),
  sort: fc.constantFrom('soonest', 'nearest'),
  type: sometimes(fc.subarray([...TYPES], { minLength: 1 })),
  spots: sometimes(fc.constant(true)),
  dates: fc.tuple(between(-3, 100), fc.constantFrom(0, 1, 7, 31, 70), between(0, 4)),
  q: sometimes(fc.constantFrom('wreck', 'night wr', 'coast', 'manta'), 5),
  country: sometimes(fc.constantFrom('EG', 'FJ'), 4),
  qualify: sometimes(fc.constant(true), 4),
});

function filtersOf({ view, isBounded, dates: [first, length, which], sort, ...rest }) {
  return {
    ...rest,
    bounds: isBounded ? view : undefined,
    from: which >= 2 ? shiftDay(START, first) : undefined,
    to: which % 2 === 1 || which === 4 ? shiftDay(START, first + length) : undefined,
  };
}

function bruteForce(rows, { bounds, near, radiusKm, type, spots, from, to, q, country, qualify }) {
  const hasWord = (row, word) => ` ${row.searchText}`.includes(word.length < 3 ? ` ${word}` : word);
  return rows.filter(
    (row) =>
      row.status === 'published' &&
      row.endAt > server.context.now() &&
      (!bounds || contains(bounds, row)) &&
      (!radiusKm || distanceKm(near, row) <= radiusKm) &&
      (!type || type.includes(row.type)) &&
      (!spots || row.confirmedCount + row.pendingCount < row.capacity) &&
      (!from || row.endOn >= from) &&
      (!to || row.startOn <= to) &&
      (!country || row.country === country) &&
      (!qualify ||
        (row.minCertRank !== 3 &&
          row.requiredDocKinds.every((kind) => kind === 'medical' && row.endOn <= MEDICAL_ENDS))) &&
      (!q || q.split(' ').every((word) => hasWord(row, word))),
  );
}

async function get(path: string, { near, ...rest }) {
  const given = Object.entries({ ...rest, near: `${near.lat},${near.lon}` });
  const query = given.map(([name, value]) => `${name}=${value ?? ''}`).join('&');
  const reply = await (rest.qualify ? diver : server.guest).get(`${path}?${query}`);
  expect(reply.status, JSON.stringify(reply.body)).toBe(200);
  return reply.body;
}

async function checkList(rows, filters, sort) {
  const listed = [];
  let cursor;
  do {
    const page = await get('/activities', { ...filters, sort, cursor, limit: cursor ? 100 : 7 });
    listed.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  const expected = bruteForce(rows, filters);
  const ids = (items) => items.map(({ id }) => id).sort();
  expect(ids(listed)).toEqual(ids(expected));
  expect(await get('/activities/count', filters)).toEqual({ count: expected.length });

  const order = listed.map((item) =>
    sort === 'soonest' ? Date.parse(item.startAt) : distanceKm(filters.near, item),
  );
  expect(order.filter((value, place) => value < order[place - 1] - 1e-3)).toEqual([]);
  return expected.length;
}

async function checkMap(rows, siteRows, filters, view) {
  const { markers, bounds } = await get('/activities/map', { ...filters, bounds: view });
  const expected = bruteForce(rows, { ...filters, bounds });
  const pins = markers.filter(({ kind }) => kind === 'pin');
  const groups = markers.filter(({ kind }) => kind !== 'pin');
  const total = (name) => groups.reduce((sum, group) => sum + group[name], 0);
  const sitePins = pins.filter(({ type }) => type === 'site').length;

  expect(markers.length).toBeLessThanOrEqual(MAX_MARKERS);
  expect(expected).toEqual(expect.arrayContaining(bruteForce(rows, { ...filters, bounds: view })));
  expect(total('activityCount') + pins.length - sitePins).toBe(expected.length);
  expect(total('siteCount') + sitePins).toBe(siteRows.filter((s) => contains(bounds, s)).length);
  for (const { id, lat, lon } of pins) {
    expect([...expected, ...siteRows].find((row) => row.id === id)).toMatchObject({ lat, lon });
  }
  for (const group of groups) {
    const inside = expected.filter((row) => contains(group.bounds, row));
    expect(group.activityCount + group.siteCount).toBeGreaterThan(1);
    expect(inside.length).toBeGreaterThanOrEqual(group.activityCount);
  }
}

async function expectAgreement(seed: number) {
  const rows = await server.db.select().from(activities);
  const siteRows = await server.db.select().from(sites);
  let found = 0;
  await fc.assert(
    fc.asyncProperty(search, async (one) => {
      found += await checkList(rows, filtersOf(one), one.sort);
      await checkMap(rows, siteRows, filtersOf(one), one.view);
    }),
    { seed, numRuns: 40, endOnFailure: true },
  );
  expect(found).toBeGreaterThan(200);
}

/** Moves, redates, fills, frees, cancels, publishes or deletes about a quarter of the activities. */
async function changeSome(seed: number) {
  const rows = await server.db.select().from(activities).orderBy(activities.createdAt).limit(400);
  const changes = fc.sample(fc.tuple(between(0, 399), between(0, 5), activity), {
    seed,
    numRuns: 120,
  });
  for (const [place, kind, other] of changes) {
    const { lat, lon, country, status, confirmedCount, pendingCount, minCertRank } = other;
    const change = [
      { lat, lon, country },
      { status },
      { confirmedCount, pendingCount },
      { minCertRank },
      other,
    ][kind];
    const which = eq(activities.id, rows[place].id);
    if (change) await server.db.update(activities).set(change).where(which);
    else await server.db.delete(activities).where(which);
  }
}

test('list, count and map agree with a brute-force filter, through every kind of change', async () => {
  diver = await server.diver();
  await giveCard(server, diver, 2);
  await giveFile(server, diver, { kind: 'medical', expiresOn: MEDICAL_ENDS });
  server.setClock(`${START}T00:10:00Z`);
  await server.db.insert(activities).values(fc.sample(activity, { seed: 1, numRuns: 500 }));
  const places = fc.sample(position, { seed: 2, numRuns: 80 });
  await server.db
    .insert(sites)
    .values(places.map((at, n) => ({ ...at, name: `S${n}`, searchText: `s${n}` })));
  await foldChanges(server.db);
  await expectAgreement(3);

  // The tallies now lag behind both the changes and the clock.
  await changeSome(4);
  server.setClock(`${shiftDay(START, 12)}T00:10:00Z`);
  await expectAgreement(5);

  await finishEndedActivities(server.context);
  await foldChanges(server.db);
  await changeSome(6);
  await foldChanges(server.db);
  await expectAgreement(7);
}, 120_000);

test('the count is exact where the edge of an area cuts through a crowd', async () => {
  await server.db.delete(activities);
  server.setClock('2031-01-01T00:00:00Z');
  const crowd = fc.sample(activity, { seed: 8, numRuns: 1800 }).map((row, n) => ({
    ...row,
    status: 'published' as const,
    lat: 28.1 + (n % 40) / 110,
    lon: 34.1 + (n % 37) / 100,
  }));
  await server.db.insert(activities).values(crowd);
  await foldChanges(server.db);
  const near = { lat: 10, lon: 20 };
  const radiusKm = distanceKm(near, { lat: 28.3, lon: 34.3 }) + 0.01;
  for (const filters of [
    { near, bounds: [-100, -50, 34.305, 28.305] },
    { near, bounds: [34.305, -50, -170, 60] },
    { near, radiusKm },
  ]) {
    const count = bruteForce(crowd, filters).length;
    expect(count).toBeGreaterThan(200);
    expect(count).toBeLessThan(1600);
    expect(await get('/activities/count', filters)).toEqual({ count });
  }
}, 60_000);
