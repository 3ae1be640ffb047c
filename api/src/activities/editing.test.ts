import { afterEach, expect, test } from 'vitest';
import { activityInput, publish } from '../../test/activities';
import { useServer } from '../../test/server';
import { sites } from '../sites/tables';

const server = useServer();
afterEach(() => server.setClock());

test('a guest reads a published activity, whose zone comes from its place', async () => {
  const organizer = await server.diver({ displayName: 'Sam' });
  const { id } = await publish(server, organizer);
  expect((await server.guest.get(`/activities/${id}`)).body).toMatchObject({
    timeZone: 'Africa/Cairo',
    freeSpots: 8,
    regMode: 'auto',
    canManage: false,
    organizer: { kind: 'diver', name: 'Sam' },
  });
});

test('a site gives the place', async () => {
  const [site] = await server.db
    .insert(sites)
    .values({ name: 'Rainbow Reef', searchText: 'rainbow reef', lat: -16.77, lon: 179.95 })
    .returning();
  const place = { siteId: site.id, lat: undefined, lon: undefined, placeName: undefined };
  expect(await publish(server, await server.diver(), place)).toMatchObject({
    placeName: 'Rainbow Reef',
    timeZone: 'Pacific/Fiji',
  });
});

test('a draft is found by its organizer alone, until it is published', async () => {
  const [organizer, other] = [await server.diver(), await server.diver()];
  const path = `/activities/${(await publish(server, organizer, { status: 'draft' })).id}`;
  expect((await other.get(path)).status).toBe(404);
  expect((await other.patch(path, { title: 'Mine' })).status).toBe(404);
  expect((await organizer.patch(path, { status: 'cancelled' })).body.error.code).toBe(
    'draft_not_cancellable',
  );
  expect((await organizer.patch(path, { status: 'published' })).body.status).toBe('published');
  expect((await other.patch(path, { title: 'Mine' })).status).toBe(403);
  expect((await server.guest.patch(path, { title: 'Mine' })).status).toBe(401);
  expect((await organizer.patch(path, { status: 'draft' })).status).toBe(409);
  expect((await organizer.delete(path)).status).toBe(409);
});

test('an edit is judged with the dates that it leaves alone', async () => {
  const organizer = await server.diver();
  const { id } = await publish(server, organizer);
  const reply = await organizer.patch(`/activities/${id}`, { startAt: server.inDays(11) });
  expect(reply.body.error.fields).toEqual({ endAt: 'The end must be after the start.' });
});

test.each([
  [{ capacity: 0 }, 'capacity'],
  [{ title: '  ' }, 'title'],
  [{ timeZone: 'Mars/Olympus' }, 'timeZone'],
  [{ lat: undefined }, 'lat'],
  [{ startAt: 'soon' }, 'startAt'],
  [{ regDeadline: '2199-01-01T00:00:00Z' }, 'regDeadline'],
  [{ startAt: '2001-01-01T00:00:00Z', endAt: '2001-01-02T00:00:00Z' }, 'endAt'],
])('%o is refused beside %s', async (values, field) => {
  const reply = await (await server.diver()).post('/activities', activityInput(server, values));
  expect(reply.status).toBe(422);
  expect(reply.body.error.fields).toHaveProperty(field);
});

test('a cancelled activity keeps its reason, and one that has ended is finished', async () => {
  const organizer = await server.diver();
  const [cancelled, ended] = [await publish(server, organizer), await publish(server, organizer)];
  await organizer.patch(`/activities/${cancelled.id}`, {
    status: 'cancelled',
    cancelReason: 'Storm',
  });
  server.setClock(server.inDays(11));
  expect((await server.guest.get(`/activities/${cancelled.id}`)).body).toMatchObject({
    status: 'cancelled',
    cancelReason: 'Storm',
  });
  expect((await server.guest.get(`/activities/${ended.id}`)).body.status).toBe('finished');
  expect((await organizer.patch(`/activities/${ended.id}`, { title: 'Late' })).status).toBe(409);
});
