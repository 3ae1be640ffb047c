import { RANKS } from '@dive/core/profile';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { afterEach, describe, expect, test } from 'vitest';
import { DAHAB } from '../../test/activities';
import { block } from '../../test/friends';
import { divers, giveCard } from '../../test/registrations';
import { codeOf, created, idsOf, itemsOf, noticesOf } from '../../test/replies';
import { useServer, type Diver } from '../../test/server';
import { stays } from './tables';
import { forgetPastTrips } from './trips';

const server = useServer();
afterEach(() => server.setClock());

describe('find a partner', () => {
  // Each test has a year of its own, and so meets nobody from another.
  let year = 2100;
  afterEach(() => void year++);
  const tripOf = (from: number, to: number, place: object = DAHAB) => ({
    ...place,
    startOn: `${year}-03-${from}`,
    endOn: `${year}-03-${to}`,
  });
  const travel = (diver: Diver, ...trip: Parameters<typeof tripOf>) =>
    created(diver.post('/me/trips', tripOf(...trip)));
  const matchesOf = (diver: Diver, trip: { id: string }) =>
    itemsOf(diver, `/partners?tripId=${trip.id}`);
  const NUWEIBA = { placeName: 'Nuweiba, Egypt', lat: 29.03, lon: 34.66 };
  const CAIRO = { placeName: 'Cairo, Egypt', lat: 30.06, lon: 31.25 };

  test('overlapping trips nearby match, best first, page by page', async () => {
    const [me, whole, lastDay, nextTown, later, far, blocked, gone] = await divers(server, 8);
    const trip = await travel(me, 13, 20);
    await travel(lastDay, 20, 25);
    await travel(whole, 10, 28);
    await travel(nextTown, 13, 20, NUWEIBA);
    await travel(later, 21, 25);
    await travel(far, 13, 20, CAIRO);
    await Promise.all([travel(blocked, 13, 20), travel(gone, 13, 20), block(blocked, me)]);
    await server.suspend(gone);

    expect(await matchesOf(me, trip)).toMatchObject([
      { id: whole.id, reasons: [{ kind: 'days', count: 8 }] },
      { id: nextTown.id, reasons: [{ count: 8 }, { kind: 'stays', placeName: 'Nuweiba, Egypt' }] },
      { id: lastDay.id, reasons: [{ kind: 'days', count: 1 }] },
    ]);
    const path = `/partners?tripId=${trip.id}&limit=2`;
    const { total, nextCursor } = (await me.get(path)).body;
    expect(total).toBe(3);
    expect(idsOf(await itemsOf(me, `${path}&cursor=${nextCursor}`))).toEqual([lastDay.id]);
    expect((await far.get(path)).status).toBe(404);
  });

  test('trips match across the date line', async () => {
    const [me, other] = await divers(server, 2);
    const trip = await travel(me, 13, 20, { placeName: 'Taveuni', lat: -16.8, lon: 179.95 });
    await travel(other, 13, 20, { placeName: 'Qamea', lat: -16.8, lon: -179.95 });
    expect(idsOf(await matchesOf(me, trip))).toEqual([other.id]);
  });

  test('a new overlap is told once, and taken back with the trip', async () => {
    const [me, lee] = await divers(server, 2);
    const mine = await travel(me, 13, 20);
    const path = `/me/trips/${(await travel(lee, 22, 25)).id}`;
    expect(await noticesOf(me, 'trip_overlap')).toEqual([]);
    await lee.put(path, tripOf(18, 25));
    await lee.put(path, tripOf(17, 25));
    expect(await noticesOf(me, 'trip_overlap')).toMatchObject([
      { actor: { id: lee.id }, details: { placeName: DAHAB.placeName, tripId: mine.id } },
    ]);
    expect((await me.put(path, tripOf(13, 14))).status).toBe(404);
    expect((await me.delete(path)).status).toBe(404);
    await lee.delete(path);
    expect(await noticesOf(me, 'trip_overlap')).toEqual([]);
  });

  test('a trip lasts through its last day at the place, then goes', async () => {
    const [me, lee] = await divers(server, 2);
    const [mine, his] = [await travel(me, 13, 20), await travel(lee, 10, 15)];
    server.setClock(`${year}-03-15T21:00:00Z`);
    expect(await matchesOf(me, mine)).toMatchObject([{ reasons: [{ count: 1 }] }]);
    server.setClock(`${year}-03-15T22:01:00Z`);
    expect(await matchesOf(me, mine)).toEqual([]);
    expect(await itemsOf(lee, '/me/trips')).toEqual([]);
    expect((await lee.get(`/partners?tripId=${his.id}`)).status).toBe(404);
    server.setClock(`${year}-03-18T00:00:00Z`);
    await forgetPastTrips(server.context);
    expect(await server.db.$count(stays, eq(stays.id, his.id))).toBe(0);
    expect(idsOf(await itemsOf(me, '/me/trips'))).toEqual([mine.id]);
  });

  test('bad dates and a twenty-first trip are refused with the cause', async () => {
    const me = await server.diver();
    const problemOf = async (values: object) =>
      (await me.post('/me/trips', { ...tripOf(13, 20), ...values })).body.error?.fields?.endOn;
    expect(await problemOf({ endOn: `${year}-03-12` })).toMatch(/before the first/);
    expect(await problemOf({ endOn: `${year + 2}-03-12` })).toMatch(/366 days/);
    expect(await problemOf({ startOn: '2020-01-01', endOn: '2020-01-05' })).toMatch(/passed/);
    const nowhere = tripOf(13, 20, { placeName: 'Null Island', lat: 1e-320, lon: 0 });
    const replies = await Promise.all(
      Array.from({ length: 21 }, () => me.post('/me/trips', nowhere)),
    );
    expect(replies.flatMap(({ body }) => body.error?.code ?? [])).toEqual(['too_many_trips']);
  });

  const GOZO = { placeName: 'Victoria, Malta', lat: 36.04, lon: 14.24 };
  const gozoHome = { homeName: GOZO.placeName, homeLat: GOZO.lat, homeLon: GOZO.lon };

  test('a home is found only once chosen, and named only once public', async () => {
    const [me, noor] = await divers(server, 2);
    const trip = await travel(me, 13, 20, GOZO);
    await noor.patch('/me', gozoHome);
    expect(await matchesOf(me, trip)).toEqual([]);
    expect(await codeOf(noor.get('/partners'))).toBe('not_findable');

    await noor.patch('/me', { findableNearHome: true });
    expect((await matchesOf(me, trip))[0].reasons).toEqual([{ kind: 'lives', placeName: null }]);
    await noor.patch('/me', { homePublic: true });
    expect((await matchesOf(me, trip))[0].reasons[0].placeName).toBe(GOZO.placeName);
    server.setClock(`${year}-03-01T12:00:00Z`);
    expect((await itemsOf(noor, '/partners'))[0].reasons).toEqual([
      { kind: 'visits', startOn: trip.startOn, endOn: trip.endOn },
    ]);

    await noor.patch('/me', { findableNearHome: false });
    expect(await matchesOf(me, trip)).toEqual([]);
  });

  test('no private value, mine or theirs, changes the order or the reasons', async () => {
    const all = await divers(server, 4);
    const [me, ...others] = all;
    const TOWN = { placeName: 'Kralendijk', lat: 12.15, lon: -68.27 };
    const trip = await travel(me, 13, 20, TOWN);
    await travel(others[0], 13, 15, TOWN);
    const home = { homeLat: TOWN.lat, homeLon: TOWN.lon, findableNearHome: true };
    for (const diver of others) await diver.patch('/me', home);
    const before = await matchesOf(me, trip);
    const centres = () =>
      server.db.selectDistinct({ lat: stays.lat }).from(stays).orderBy(stays.lat);
    const centresBefore = await centres();
    expect(before).toHaveLength(3);

    const secrets = fc.record({
      rank: fc.constantFrom(...RANKS),
      homeName: fc.constantFrom('Here', 'There'),
      homeLat: fc.integer({ min: -40, max: 40 }).map((step) => TOWN.lat + step / 10_000),
      homeLon: fc.constant(TOWN.lon),
      loggedDives: fc.nat(60),
      lastDiveOn: fc.constantFrom('2020-05-01', '2024-01-31'),
      languages: fc.subarray(['en', 'es']),
      interests: fc.subarray(['reef', 'wreck']),
    });
    const property = fc.asyncProperty(
      fc.array(secrets, { minLength: 4, maxLength: 4 }),
      async (drawn) => {
        for (const [place, { rank, ...details }] of drawn.entries()) {
          await giveCard(server, all[place], rank);
          expect((await all[place].patch('/me', details)).status).toBe(200);
        }
        expect(await matchesOf(me, trip)).toEqual(before);
        expect(await centres()).toEqual(centresBefore);
      },
    );
    await fc.assert(property, { seed: 5, numRuns: 12 });

    for (const diver of [me, others[2]])
      await diver.patch('/me', { languages: ['fr'], languagesPublic: true });
    const [best] = await matchesOf(me, trip);
    expect(best).toMatchObject({ id: others[2].id, reasons: [{}, { value: 'fr' }] });
  });
});
