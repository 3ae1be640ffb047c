import { distanceKm } from '@dive/core/geo';
import { discoverRoutes } from '@dive/core/discover';
import { expect, test } from 'vitest';
import { DAHAB } from '../../test/activities';
import { useDiscover, WORLD } from '../../test/discover';
import { friendships } from '../friends/tables';
import { registrations } from '../registrations/tables';
import { foldChanges } from './tallies';

const { server, organizer, add, get, titles, markers } = useDiscover();

test('holds published activities only, soonest first', async () => {
  await add('Later', { startAt: server.inDays(20), endAt: server.inDays(21) });
  await add('Sooner');
  await add('Draft', { status: 'draft' });
  const cancelled = await add('Cancelled');
  await organizer().patch(`/activities/${cancelled.id}`, { status: 'cancelled' });
  expect(await titles('')).toEqual(['Sooner', 'Later']);
  expect((await get('/activities')).items[0]).toMatchObject({
    freeSpots: 8,
    timeZone: 'Africa/Cairo',
    organizer: { username: organizer().username },
  });
});

test('a country holds its islands and none of its neighbours, also after a move', async () => {
  const spots = {
    Lanzarote: [28.92, -13.67],
    Medes: [42.046, 3.222],
    Sesimbra: [38.44, -9.1],
    Kona: [19.64, -156.0],
    'Key Largo': [25.01, -80.37],
    Bimini: [25.72, -79.3],
    Brothers: [26.31, 34.85],
    Eilat: [29.505, 34.918],
  };
  for (const [title, [lat, lon]] of Object.entries(spots)) await add(title, { lat, lon });
  const moved = await add('Moved');
  await organizer().patch(`/activities/${moved.id}`, { lat: 37.08, lon: -8.67 });
  for (const [name, expected] of Object.entries({
    Spain: ['Lanzarote', 'Medes'],
    Portugal: ['Moved', 'Sesimbra'],
    'United States': ['Key Largo', 'Kona'],
    Egypt: ['Brothers'],
  })) {
    const query = `country=${(await get(`/geocode?q=${name}`)).items[0].country}`;
    for (const order of ['', '&sort=nearest&near=0,0'])
      expect((await titles(query + order)).sort()).toEqual(expected);
    expect(await get(`/activities/count?${query}`)).toEqual({ count: expected.length });
    expect(
      (await markers(`${query}&bounds=${WORLD}`)).reduce(
        (sum, { activityCount = 1 }) => sum + activityCount,
        0,
      ),
    ).toBe(expected.length);
  }
  expect((await server.guest.get('/activities?country=Spain')).status).toBe(422);
});

test('keeps a trip in progress, on the map too, until the moment it ends', async () => {
  const trip = await add('Trip', {
    startAt: '2031-03-10T06:00:00Z',
    endAt: '2031-03-17T14:00:00Z',
  });
  await foldChanges(server.db);
  server.setClock('2031-03-12T12:00:00Z');
  const dates = 'from=2031-03-13&to=2031-03-14';
  expect(await titles(dates)).toEqual(['Trip']);
  expect(await markers(`bounds=${WORLD}&${dates}`)).toMatchObject([
    { kind: 'pin', id: trip.id, type: 'dive', name: 'Trip', lat: DAHAB.lat, lon: DAHAB.lon },
  ]);
  server.setClock('2031-03-17T14:00:00Z');
  expect(await titles('')).toEqual([]);
  expect(await markers(`bounds=${WORLD}`)).toEqual([]);
  expect(await get('/activities/count')).toEqual({ count: 0 });
});

test('matches dates in the site’s own time', async () => {
  await add('13th', { startAt: '2031-03-13T21:00:00+02:00', endAt: '2031-03-14T00:00:00+02:00' });
  await add('14th', { startAt: '2031-03-14T00:00:00+02:00', endAt: '2031-03-14T01:00:00+02:00' });
  expect(await titles('from=2031-03-13&to=2031-03-13')).toEqual(['13th']);
  expect(await titles('from=2031-03-14')).toEqual(['14th']);
});

test('works across 180°', async () => {
  const at = (lon: number) => ({ lat: -16.8, lon, placeName: 'Taveuni' });
  const [west, east] = [await add('West', at(179.95)), await add('East', at(-179.95))];
  const greenwich = await add('Greenwich', at(0));
  expect(distanceKm(west, east)).toBeCloseTo(10.6, 1);
  expect(await titles('bounds=179,-17,-179,-16')).toEqual(['West', 'East']);
  expect(await markers('bounds=179.9,-17,-179.9,-16.7')).toHaveLength(2);
  expect(await titles('near=-16.8,-179.95&radiusKm=11&sort=nearest')).toEqual(['East', 'West']);
  expect(await titles('near=-16.8,-179.95&radiusKm=10')).toEqual(['East']);
  await organizer().patch(`/activities/${greenwich.id}`, { status: 'cancelled' });
  expect(await get('/activities/extent')).toEqual({ bounds: [179.95, -16.8, -179.95, -16.8] });
});

test.each(['sort=soonest', 'sort=nearest&near=28,34', 'sort=nearest&near=28,34&q=same'])(
  'pages through ties with no repeat or gap while others come and go (%s)',
  async (query) => {
    const startAt = server.inDays(5);
    const ids = [];
    for (let count = 0; count < 7; count++) ids.push((await add('Same', { startAt })).id);
    const first = await get(`/activities?${query}&limit=3`);
    await organizer().patch(`/activities/${first.items[2].id}`, { status: 'cancelled' });
    await add('Same', { startAt: server.inDays(1) });
    const second = await get(`/activities?${query}&limit=3&cursor=${first.nextCursor}`);
    const third = await get(`/activities?${query}&limit=3&cursor=${second.nextCursor}`);
    const seen = [first, second, third].flatMap(({ items }) => items.map(({ id }) => id));
    expect(seen).toEqual(ids.sort());
    expect(third.nextCursor).toBeNull();
  },
);

test('takes several types in either spelling, and words as plain text', async () => {
  await add('Łeba wreck');
  await add('Nitrox 100%', { type: 'course' });
  await add('Film night', { type: 'event' });
  expect(await titles('type=dive,Course')).toEqual(['Łeba wreck', 'Nitrox 100%']);
  expect(await titles('type=event&type=course&spots=false')).toHaveLength(2);
  expect(await titles('q=WRECK+leba')).toEqual(['Łeba wreck']);
  expect(await titles('q=%25')).toEqual([]);
  expect(await titles('q=&type=')).toHaveLength(3);
});

test('shows a diver what they qualify for, in every order and on the map', async () => {
  const me = await server.diver({ loggedDives: 30 });
  await add('Within reach', { minDives: 30 });
  await add('Too few dives', { minDives: 31 });
  await add('No card', { minCertRank: 2 });
  await add('No medical', { requiredDocKinds: ['medical'] });
  for (const query of ['', 'q=dahab', 'q=reach', 'near=28,34&sort=nearest']) {
    expect(await titles(`qualify=true&${query}`, me)).toEqual(['Within reach']);
  }
  expect(await get('/activities/count?qualify=true', me)).toEqual({ count: 1 });
  expect((await get(`/activities/map?qualify=true&bounds=${WORLD}`, me)).markers).toMatchObject([
    { name: 'Within reach' },
  ]);
});

test('shows where friends are going only if they chose to show it', async () => {
  const [me, friend, stranger] = await Promise.all([1, 2, 3].map(() => server.diver()));
  await server.db
    .insert(friendships)
    .values({ requesterId: me.id, addresseeId: friend.id, status: 'accepted' });
  for (const [title, { id: userId }, showGoing] of [
    ['Shown', friend, true],
    ['Kept private', friend, false],
    ['Stranger', stranger, true],
  ] as const) {
    const { id: activityId } = await add(title);
    await server.db
      .insert(registrations)
      .values({ activityId, userId, showGoing, status: 'confirmed' });
  }
  expect(await titles('friendsGoing=true', me)).toEqual(['Shown']);
  expect(await get('/activities/count?friendsGoing=true', me)).toEqual({ count: 1 });
  expect((await server.guest.get('/activities?friendsGoing=true')).status).toBe(401);
});

test.each([
  ['bounds=1,2,3', 'bounds'],
  ['bounds=0,50,10,40', 'bounds'],
  ['bounds=0,,10,40', 'bounds'],
  ['near=91,0', 'near'],
  ['radiusKm=5', 'near'],
  ['sort=nearest', 'near'],
  ['near=0,0&radiusKm=-1', 'radiusKm'],
  ['type=picnic', 'type'],
  ['from=2031-02-30', 'from'],
  ['from=2031-03-05&to=2031-03-04', 'to'],
  ['q=%00', 'q'],
  ['limit=101', 'limit'],
  ['cursor=abc', 'cursor'],
])('refuses %s and names the field', async (query, field) => {
  const { status, body } = await server.guest.get(`/activities?${query}`);
  expect([status, Object.keys(body.error.fields)]).toEqual([422, [field]]);
});

test.each([
  'near=1e-200,0&radiusKm=1e-200&sort=nearest',
  'near=1e-320,1e-320&radiusKm=100',
  'near=90,180&radiusKm=20040&sort=nearest',
  'bounds=-5e-324,-5e-324,5e-324,0&near=0,0&sort=nearest',
  'from=1900-01-01&to=2200-12-31',
])('answers the extreme %s', async (query) => {
  await add('Null Island', { lat: 1e-320, lon: 0 });
  await foldChanges(server.db);
  expect(await titles(query)).toHaveLength(
    (await get(`/activities/count?${query.replace('&sort=nearest', '')}`)).count,
  );
});

test('a guest’s cards hold what the route declares, and nothing else', async () => {
  const club = (await organizer().post('/organizations', { name: 'Club "Żak" \\' })).body;
  const title = 'A "title" \\ with \u2028 and 🐙';
  await add(title, {
    orgId: club.id,
    requiredDocKinds: ['medical'],
    regDeadline: server.inDays(1),
  });
  await add('Plain', { startAt: server.inDays(20), endAt: server.inDays(21) });
  const page = await get('/activities');
  expect(page).toEqual(discoverRoutes.list.response.parse(page));
  expect(page.items.map((card) => card.title)).toEqual([title, 'Plain']);
  for (const card of page.items) expect(await get(`/activities/${card.id}`)).toMatchObject(card);
});

test('an activity is listed however much search text its emoji spell out', async () => {
  const emoji = (from: number, length: number) =>
    String.fromCodePoint(...Array.from({ length }, (_, step) => from + step));
  const title = `Night ${emoji(0x1f600, 55)}`;
  await add(title, { placeName: emoji(0x1f4a0, 100) });
  expect(await titles('q=night')).toEqual([title]);
});
