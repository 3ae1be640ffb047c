// The routes of docs/api.md, called as a client that knows nothing else: literal names, least input.
import { expect, test } from 'vitest';
import { createClient } from './client';
import { fileForm, PDF } from './files';
import { useServer } from './server';
import { openSocket } from './socket';

const server = useServer();
const INSTANT = expect.stringMatching(/^\d{4}-\d\d-\d\dT[\d:.]+Z$/);
const pageOf = (...items: object[]) => ({ items, nextCursor: null });

async function signUp(username: string) {
  const account = { email: `${username}@example.com`, password: 'correct horse' };
  await server.guest.post('/auth/sign-up', { ...account, username, displayName: username });
  const { token, user } = (await server.guest.post('/auth/password', account)).body;
  return { ...user, token, ...createClient(() => server.url, token) };
}

test('an account, its cards and its switches carry the data model’s names', async () => {
  const ana = await signUp('ana');
  const profile = { displayName: 'Ana', bio: 'Reefs', homeLat: 41.4, homeLon: 2.2, theme: 'dark' };
  await ana.patch('/me', profile);
  const me = { ...profile, id: ana.id, username: 'ana', avatarUrl: null, createdAt: INSTANT };
  expect((await ana.get('/me')).body).toMatchObject(me);

  const cardFileId = (await ana.post('/files', fileForm(PDF))).body.id;
  const card = {
    agency: 'Our club',
    level: 'Grade B',
    rank: 3,
    number: 'B-17',
    issuedOn: '2020-02-29',
    cardFileId,
  };
  expect((await ana.post('/me/certifications', card)).body).toMatchObject({
    ...card,
    userId: ana.id,
    public: false,
  });
  await ana.post('/me/certifications', { agency: 'PADI', level: 'Open Water', public: true });
  expect((await ana.get(`/files/${cardFileId}`)).bytes).toEqual(PDF);
  expect((await server.guest.get('/users?q=ana')).body).toMatchObject(pageOf({ id: ana.id }));
  expect((await server.guest.get('/users/ana')).body.certifications).toMatchObject([{ rank: 2 }]);

  expect(
    (await ana.patch('/me/notification-prefs', { changeToActivity: false })).body,
  ).toMatchObject({
    changeToActivity: false,
    registrationUpdates: true,
    messages: true,
    friendRequests: true,
    discussionReplies: true,
    serviceReminders: true,
  });

  expect((await ana.delete('/me')).status).toBe(204);
  expect(await ana.get('/me')).toMatchObject({
    status: 401,
    body: { error: { code: 'sign_in_required', message: expect.any(String) } },
  });
});

test('an activity goes from a place search to a participant list', async () => {
  const [ben, eve] = await Promise.all(['ben', 'eve'].map(signUp));
  const [{ name, lat, lon }] = (await server.guest.get('/geocode?q=dahab')).body.items;
  const site = (await ben.post('/sites', { name: 'Canyon', lat, lon })).body;
  expect((await server.guest.get('/sites?bounds=34,28,35,29&q=canyon')).body).toEqual(pageOf(site));

  const [startAt, endAt] = [10, 11].map(
    (days) => `${server.inDays(days).slice(0, 10)}T07:00:00.000Z`,
  );
  const given = {
    type: 'course',
    title: 'Nitrox',
    startAt,
    endAt,
    lat,
    lon,
    placeName: name,
    capacity: 2,
  };
  const withoutSeconds = startAt.replace('07:00:00.000Z', '09:00+02:00');
  const draft = { ...given, startAt: withoutSeconds, status: 'draft' };
  const { id } = (await ben.post('/activities', draft)).body;
  expect((await ben.patch(`/activities/${id}`, { status: 'published' })).body).toMatchObject({
    ...given,
    ...{ description: '', siteId: null, minCertRank: null, minDives: null, requiredDocKinds: [] },
    ...{ regMode: 'auto', regDeadline: null, publisherUserId: ben.id, orgId: null },
    ...{ status: 'published', confirmedCount: 0, freeSpots: 2, timeZone: 'Africa/Cairo' },
  });

  const days = `from=${startAt.slice(0, 10)}&to=${endAt.slice(0, 10)}`;
  const filters = `bounds=34,28,35,29&near=28,34&radiusKm=200&type=course&${days}&spots=true&q=nitrox`;
  for (const sort of ['soonest', 'nearest'])
    expect(
      (await server.guest.get(`/activities?${filters}&sort=${sort}&limit=100`)).body,
    ).toMatchObject(pageOf({ id }));

  const seat = (await eve.post(`/activities/${id}/registrations`)).body;
  expect(seat).toMatchObject({
    activityId: id,
    userId: eve.id,
    status: 'confirmed',
    note: '',
    createdAt: INSTANT,
  });
  expect((await ben.get(`/activities/${id}/registrations`)).body).toMatchObject(pageOf(seat));
  expect((await ben.get(`/activities/${id}/participants.csv`)).body).toContain('eve');
  expect((await server.guest.get(`/activities/${id}/calendar.ics`)).body).toContain(
    'SUMMARY:Nitrox',
  );

  await ben.patch(`/activities/${id}`, { status: 'cancelled' });
  expect((await eve.get('/notifications')).body).toMatchObject(
    pageOf({ kind: 'activity_cancelled', createdAt: INSTANT }),
  );
  await eve.patch(`/registrations/${seat.id}`, { status: 'cancelled' });
  expect((await eve.get(`/registrations/${seat.id}`)).body.status).toBe('cancelled');
});

test.each(['/socket', '/api/socket'])('friends meet, chat on %s, and part', async (path) => {
  const [kai, lou] = await Promise.all(['kai', 'lou'].map((name) => signUp(name + path.length)));
  const [kais, lous] = await Promise.all([
    openSocket(server.url, path),
    openSocket(server.url, path),
  ]);
  lous.send({ type: 'auth', token: lou.token });
  expect(await lous.next('ready')).toEqual({ type: 'ready' });

  const { id } = (await kai.post('/friendships', { username: lou.username })).body;
  expect(await lous.next('push')).toMatchObject({ kind: 'friend_request' });
  const tie = { id, requesterId: kai.id, addresseeId: lou.id, status: 'accepted', buddy: false };
  expect((await lou.patch(`/friendships/${id}`, { status: 'accepted' })).body).toMatchObject(tie);
  expect((await kai.get('/friendships')).body).toMatchObject(pageOf(tie));

  kais.send({ type: 'auth', token: kai.token });
  kais.send({ type: 'message.send', to: lou.id, body: 'Hello' });
  expect(await lous.next('message.new')).toMatchObject({ from: kai.id, to: lou.id, body: 'Hello' });
  expect(await lous.next('presence')).toMatchObject({ userId: kai.id, online: true });
  lous.send({ type: 'message.read', from: kai.id });
  expect(await kais.next('message.read')).toMatchObject({ from: kai.id, to: lou.id });

  expect((await kai.delete(`/friendships/${id}`)).status).toBe(204);
  expect((await kai.post('/blocks', { username: lou.username })).status).toBe(201);
  expect((await lou.get(`/users/${kai.username}`)).status).toBe(404);
});
