import { MAX_PROFILE_ITEMS } from '@dive/core/profile';
import { eq } from 'drizzle-orm';
import { afterEach, expect, test } from 'vitest';
import { PDF, PNG, upload } from '../../test/files';
import { useServer } from '../../test/server';
import { users } from '../accounts/tables';
import { notifications } from '../notifications/tables';
import { remindOfServices } from './reminders';
import { equipment } from './tables';

const server = useServer();
afterEach(() => server.setClock());

test('a change touches only its own fields, and everything starts private', async () => {
  const diver = await server.diver();
  const home = { homeName: 'Łeba', homeLat: 54.76, homeLon: 17.55 };
  await diver.patch('/me', { ...home, loggedDives: 42, languages: ['pl', 'en', 'pl'] });
  const { body } = await diver.patch('/me', {
    displayName: ' Łukasz Żak ',
    email: 'a@b.example',
    id: 'x',
  });
  expect(body).toMatchObject({
    ...home,
    id: diver.id,
    email: diver.email,
    displayName: 'Łukasz Żak',
    loggedDives: 42,
    languages: ['pl', 'en'],
    homePublic: false,
    loggedDivesPublic: false,
    languagesPublic: false,
  });
  const [row] = await server.db.select().from(users).where(eq(users.id, diver.id));
  expect(row.searchText).toContain('lukasz zak');
  expect((await diver.patch('/me', {})).body).toEqual(body);
});

test.each([
  [{ displayName: ' ' }, 'displayName'],
  [{ loggedDives: -1 }, 'loggedDives'],
  [{ lastDiveOn: '2199-01-01' }, 'lastDiveOn'],
  [{ homeLat: 10 }, 'homeLon'],
  [{ homeLat: 10, homeLon: null }, 'homeLon'],
  [{ interests: ['golf'] }, 'interests.0'],
])('%j is refused beside its field', async (change, field) => {
  const reply = await (await server.diver()).patch('/me', change);
  expect([reply.status, Object.keys(reply.body.error.fields)]).toEqual([422, [field]]);
});

test('an avatar is a photo, and the one that it replaces is removed', async () => {
  const diver = await server.diver();
  expect((await diver.patch('/me', { avatarFileId: await upload(diver, PDF) })).status).toBe(422);
  const avatarFileId = await upload(diver, PNG);
  await diver.patch('/me', { avatarFileId });
  const { avatarUrl } = (await diver.patch('/me', { bio: 'Hello' })).body;
  expect((await fetch(server.url + avatarUrl)).status).toBe(200);
  expect((await diver.patch('/me', { avatarFileId: null })).body.avatarUrl).toBeNull();
  expect((await diver.get(`/files/${avatarFileId}`)).status).toBe(404);
});

test('the server derives a listed card’s rank, and takes the given one for any other', async () => {
  const diver = await server.diver();
  const { body: card } = await diver.post('/me/certifications', {
    agency: 'padi',
    level: 'open water',
    rank: 6,
  });
  expect(card).toMatchObject({ agency: 'PADI', rank: 2, public: false, number: '' });
  const rankAfter = async (change) =>
    (await diver.patch(`/me/certifications/${card.id}`, change)).body.rank;
  expect(await rankAfter({ rank: 6 })).toBe(2);
  expect(await rankAfter({ level: 'Divemaster' })).toBe(5);
  expect(await rankAfter({ level: 'Fish spotter' })).toBeNull();
  expect(await rankAfter({ agency: 'Club', rank: 3 })).toBe(3);
  expect(await rankAfter({ public: true })).toBe(3);
});

test.each([
  ['certifications', { agency: 'BSAC', level: 'Ocean Diver', number: '7' }],
  ['equipment', { name: 'Wing', kind: 'bcd', serial: 'S1' }],
  ['documents', { kind: 'insurance', expiresOn: '2030-02-28' }],
])('%s are added, paged, changed and deleted by their owner alone', async (name, values) => {
  const [diver, other] = [await server.diver(), await server.diver()];
  const path = `/me/${name}`;
  const input = { ...values, fileId: await upload(diver, PDF) };
  const first = await diver.post(path, input);
  const second = (await diver.post(path, input)).body;
  expect(first).toMatchObject({ status: 201, body: { ...values, public: false } });
  const one = `${path}/${first.body.id}`;

  const page = (await diver.get(`${path}?limit=1`)).body;
  const rest = (await diver.get(`${path}?limit=1&cursor=${page.nextCursor}`)).body;
  expect([...page.items, ...rest.items, rest.nextCursor]).toEqual([first.body, second, null]);

  expect((await server.guest.get(path)).status).toBe(401);
  expect((await other.get(path)).body.items).toEqual([]);
  expect((await other.patch(one, { public: true })).status).toBe(404);
  expect((await other.delete(one)).status).toBe(404);

  expect((await diver.patch(one, {})).body).toEqual(first.body);
  expect((await diver.patch(one, { public: true })).body).toEqual({ ...first.body, public: true });
  await diver.delete(one);
  expect((await diver.get(path)).body.items).toEqual([second]);
});

test('a list has a limit', async () => {
  const diver = await server.diver();
  const item = { name: 'Tank', kind: 'cylinder' as const };
  await server.db
    .insert(equipment)
    .values(Array(MAX_PROFILE_ITEMS).fill({ ...item, userId: diver.id }));
  expect((await diver.post('/me/equipment', item)).body.error.code).toBe('profile_list_full');
});

test('the inbox is told once of each due date, from 30 days before it', async () => {
  const diver = await server.diver();
  const service = { kind: 'regulator', lastServiceOn: '2024-02-29', serviceIntervalMonths: 12 };
  const { body: item } = await diver.post('/me/equipment', { ...service, name: 'Reg' });
  const { body: sold } = await diver.post('/me/equipment', { ...service, name: 'Sold' });
  await diver.delete(`/me/equipment/${sold.id}`);

  async function toldBy(day: string) {
    server.setClock(`${day}T08:00:00Z`);
    await Promise.all([remindOfServices(server.context), remindOfServices(server.context)]);
    const rows = await server.db
      .select()
      .from(notifications)
      .where(eq(notifications.userId, diver.id));
    return rows.map(({ details }) => details.dueOn).sort();
  }

  expect(await toldBy('2025-01-28')).toEqual([]);
  expect(await toldBy('2025-01-29')).toEqual(['2025-02-28']);
  await diver.patch(`/me/equipment/${item.id}`, { name: 'Renamed' });
  expect(await toldBy('2025-03-10')).toEqual(['2025-02-28']);
  await diver.patch(`/me/equipment/${item.id}`, { lastServiceOn: '2025-03-10' });
  expect(await toldBy('2026-02-07')).toEqual(['2025-02-28']);
  expect(await toldBy('2026-02-08')).toEqual(['2025-02-28', '2026-03-10']);
});
