import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { afterEach, describe, expect, test } from 'vitest';
import { publish } from '../../test/activities';
import { befriend } from '../../test/friends';
import { useServer, type Diver } from '../../test/server';
import { users } from '../accounts/tables';
import { reports } from '../moderation/tables';
import { notifications } from '../notifications/tables';
import { registrations } from '../registrations/tables';
import { friendships } from './tables';

const server = useServer();
afterEach(() => server.setClock());

const divers = (count: number) => Promise.all(Array.from({ length: count }, () => server.diver()));
const ask = (from: Diver, to: Diver) => from.post('/friendships', { username: to.username });
const block = (from: Diver, to: Diver) => from.post('/blocks', { username: to.username });
const items = async (who, path: string) => (await who.get(path)).body.items;
const ids = async (who, path: string) =>
  (await items(who, path)).map((item) => (item.diver ?? item).id);
const standing = async (who: Diver, to: Diver) =>
  (await who.get(`/users/${to.username}`)).body.standing;
const suspend = (who: Diver) =>
  server.db
    .update(users)
    .set({ suspendedAt: server.inDays(0) })
    .where(eq(users.id, who.id));

async function inbox(who: Diver) {
  const rows = await server.db.select().from(notifications).where(eq(notifications.userId, who.id));
  return rows.map(({ kind }) => kind).sort();
}

async function everyPage(who, path: string) {
  const all = [];
  for (let cursor = ''; cursor !== null;) {
    const { body } = await who.get(`${path}&cursor=${cursor}`);
    all.push(...body.items);
    cursor = body.nextCursor;
  }
  return all;
}

describe('a friendship', () => {
  test('is asked for, accepted and ended, with notice of all but the end', async () => {
    const [a, b] = await divers(2);
    const sent = await ask(a, b);
    expect(sent).toMatchObject({
      status: 201,
      body: { requesterId: a.id, addresseeId: b.id, status: 'pending', buddy: false },
    });
    expect((await ask(a, b)).body.id).toBe(sent.body.id);
    expect(await ids(a, '/friendships?group=sent')).toEqual([b.id]);
    expect(await ids(b, '/friendships?group=received')).toEqual([a.id]);
    expect((await b.get('/friendships/counts')).body).toEqual({
      received: 1,
      sent: 0,
      partners: 0,
      friends: 0,
    });

    const path = `/friendships/${sent.body.id}`;
    expect((await b.patch(path, { status: 'accepted' })).body.status).toBe('accepted');
    expect((await b.patch(path, { status: 'accepted' })).status).toBe(200);
    expect(await ids(a, '/friendships?group=friends')).toEqual([b.id]);
    expect((await b.patch(path, { status: 'declined' })).status).toBe(409);
    expect([await inbox(a), await inbox(b)]).toEqual([['friend_accepted'], ['friend_request']]);

    expect((await b.delete(path)).status).toBe(204);
    expect(await items(a, '/friendships')).toEqual([]);
    expect(await inbox(a)).toEqual(['friend_accepted']);
  });

  test('a withdrawn request leaves no trace', async () => {
    const [a, b] = await divers(2);
    const path = `/friendships/${(await ask(a, b)).body.id}`;
    await a.delete(path);
    expect([await items(b, '/friendships'), await inbox(b)]).toEqual([[], []]);
    expect((await b.patch(path, { status: 'accepted' })).status).toBe(404);
  });

  test('requests that cross, even at one moment, become one friendship', async () => {
    const [a, ...others] = await divers(13);
    const replies = await Promise.all(others.flatMap((b) => [ask(a, b), ask(b, a)]));
    expect(replies.map(({ status }) => status)).toEqual(Array(24).fill(201));
    expect((await items(a, '/friendships')).map(({ status }) => status)).toEqual(
      Array(12).fill('accepted'),
    );
  });

  test('only the one who was asked answers, and bad input is refused', async () => {
    const [a, b, c] = await divers(3);
    const path = `/friendships/${(await ask(a, b)).body.id}`;
    const replies = [
      await a.patch(path, { status: 'accepted' }),
      await c.patch(path, { status: 'accepted' }),
      await c.delete(path),
      await b.patch(path, {}),
      await a.patch(path, { buddy: true }),
      await ask(a, a),
      await a.post('/friendships', { username: 'nobody' }),
      await server.guest.post('/friendships', { username: b.username }),
      await a.get('/friendships?cursor=nonsense'),
      await a.get('/users/%00'),
    ];
    expect(replies.map(({ status }) => status)).toEqual([
      403, 404, 404, 422, 409, 422, 404, 401, 422, 404,
    ]);
  });
});

describe('a decline', () => {
  async function declined() {
    const [a, b] = await divers(2);
    const { body } = await ask(a, b);
    await b.patch(`/friendships/${body.id}`, { status: 'declined' });
    return { a, b, sent: body };
  }

  test('changes nothing that the sender sees', async () => {
    const { a, b, sent } = await declined();
    expect(await items(a, '/friendships')).toEqual([sent]);
    expect((await ask(a, b)).body).toEqual(sent);
    expect([await standing(a, b), await standing(b, a), await inbox(a)]).toEqual([
      'sent',
      'none',
      [],
    ]);
    expect(await items(b, '/friendships')).toEqual([]);
  });

  test('holds back new requests for 30 days, through a withdrawal and a block', async () => {
    const { a, b, sent } = await declined();
    await a.delete(`/friendships/${sent.id}`);
    expect(await items(a, '/friendships')).toEqual([]);
    await a.delete(`/blocks/${(await block(a, b)).body.id}`);

    server.setClock(server.inDays(29.9));
    expect(await ask(a, b)).toMatchObject({ status: 201, body: { status: 'pending' } });
    expect([await items(b, '/friendships'), await inbox(b)]).toEqual([[], []]);

    server.setClock(server.inDays(0.2));
    await ask(a, b);
    expect([await standing(b, a), await inbox(b)]).toEqual(['received', ['friend_request']]);
  });

  test('lets whoever declined ask at once', async () => {
    const { a, b } = await declined();
    expect((await ask(b, a)).body).toMatchObject({ requesterId: b.id, status: 'pending' });
    expect([await standing(a, b), await inbox(a)]).toEqual(['received', ['friend_request']]);
  });
});

test('one friend proposes a partnership, the other accepts, and either ends it', async () => {
  const [a, b] = await divers(2);
  const path = `/friendships/${(await befriend(a, b)).id}`;
  await a.patch(path, { buddy: true });
  expect((await a.patch(path, { buddy: true })).body.buddy).toBe(false);
  expect(await ids(b, '/friendships?group=received')).toEqual([a.id]);
  expect(await inbox(b)).toEqual(['friend_request', 'partner_proposed']);

  expect((await b.patch(path, { buddy: true })).body.buddy).toBe(true);
  expect(await ids(a, '/friendships?group=partners')).toEqual([b.id]);
  expect(await inbox(a)).toEqual(['friend_accepted', 'partner_accepted']);

  await a.patch(path, { buddy: false });
  expect([await standing(a, b), await standing(b, a)]).toEqual(['friend', 'friend']);
});

describe('a block', () => {
  test('hides two friends on one boat from each other, not from the organizer', async () => {
    const [a, b, organizer] = await divers(3);
    await befriend(a, b);
    const boat = await publish(server, organizer);
    for (const one of [a, b])
      await one.post(`/activities/${boat.id}/registrations`, { showGoing: true });
    expect(await ids(a, '/friendships/activities')).toEqual([boat.id]);

    const { status, body } = await block(a, b);
    expect([status, (await block(a, b)).body.id]).toEqual([201, body.id]);
    for (const [one, other] of [
      [a, b],
      [b, a],
    ]) {
      expect(await items(one, '/friendships')).toEqual([]);
      expect(await items(one, '/friendships/activities')).toEqual([]);
      expect(await ids(one, `/users?q=${other.username}`)).not.toContain(other.id);
      expect((await one.get(`/users/${other.username}`)).status).toBe(404);
      expect(JSON.stringify((await one.get(`/activities/${boat.id}`)).body)).not.toContain(
        other.id,
      );
    }
    expect((await ask(a, b)).body.error.code).toBe('unblock_first');
    expect((await ask(b, a)).body).toEqual(
      (await b.post('/friendships', { username: 'nobody' })).body,
    );
    expect(await items(organizer, `/activities/${boat.id}/registrations`)).toHaveLength(2);
    expect((await organizer.get(`/activities/${boat.id}`)).body.confirmedCount).toBe(2);

    expect([await ids(a, '/blocks'), await ids(b, '/blocks')]).toEqual([[b.id], []]);
    expect((await b.delete(`/blocks/${body.id}`)).status).toBe(404);
    await a.delete(`/blocks/${body.id}`);
    expect(await standing(b, a)).toBe('none');
  });

  test('wins over a request made at the same moment', async () => {
    const [a, ...others] = await divers(9);
    await Promise.all(others.flatMap((b) => [ask(b, a), block(a, b)]));
    expect([await items(a, '/friendships'), await inbox(a)]).toEqual([[], []]);
    expect(await everyPage(a, '/blocks?limit=3')).toHaveLength(8);
  });
});

describe('search', () => {
  test.each(['lukasz', 'ŁUKASZ', ' żak  luk ', 'lu z', '@deep_blue', 'blue'])(
    '"%s" finds Łukasz Żak',
    async (q) => {
      if ((await server.guest.get('/users/deep_blue')).status === 404)
        await server.diver({ username: 'deep_blue', displayName: 'Łukasz Żak' });
      expect(await items(server.guest, `/users?q=${encodeURIComponent(q)}`)).toMatchObject([
        { displayName: 'Łukasz Żak' },
      ]);
    },
  );

  test.each(['', '%', '_', "'"])('"%s" is not a wildcard', async (q) => {
    expect(await items(server.guest, `/users?q=${encodeURIComponent(q)}`)).toEqual([]);
  });

  test.each([5, 250])('puts friends, then their friends, before %i strangers', async (size) => {
    const name = `marina${size}x`;
    const strangers = Array.from({ length: size }, (_, n) => `${name}a${n}`);
    await server.db
      .insert(users)
      .values(strangers.map((one) => ({ username: one, displayName: one, searchText: one })));
    const me = await server.diver();
    const theirs = await server.diver({ displayName: `${name} y` });
    const friend = await server.diver({ displayName: `${name} z` });
    await befriend(me, friend);
    await befriend(theirs, friend);
    const all = await everyPage(me, `/users?q=${name}&limit=60`);
    expect(all.slice(0, 2)).toMatchObject([
      { id: friend.id, standing: 'friend' },
      { id: theirs.id, mutualCount: 1 },
    ]);
    expect(new Set(all.map(({ id }) => id)).size).toBe(Math.min(size, 50) + 2);
  });
});

test('suggestions say who is in common, and leave out the asked, blocked and suspended', async () => {
  const [me, mia, jo, close, far, asked, blocked, gone] = await divers(8);
  for (const one of [me, close]) await befriend(one, jo);
  for (const one of [me, jo, close, far, asked, blocked, gone]) await befriend(mia, one);
  await ask(me, asked);
  await block(blocked, me);
  await suspend(gone);
  expect(await everyPage(me, '/friendships/suggestions?limit=1')).toMatchObject([
    { id: close.id, mutualCount: 2, via: { length: 2 } },
    { id: far.id, mutualCount: 1, via: [{ id: mia.id }] },
  ]);
  expect((await ids(me, `/users/${close.username}/mutual-friends`)).sort()).toEqual(
    [mia.id, jo.id].sort(),
  );
  expect(await ids(mia, '/friendships')).not.toContain(gone.id);
  expect((await mia.get('/friendships/counts')).body.friends).toBe(6);
  expect((await me.get(`/users/${gone.username}`)).status).toBe(404);
});

test('friends are paged by name, however long the names are', async () => {
  const me = await server.diver();
  const names = ['ana', 'Émile', 'Łukasz', ...Array(3).fill('深'.repeat(60)), 'Zoe'];
  for (const displayName of names) {
    const { id } = await server.diver({ displayName });
    await server.db
      .insert(friendships)
      .values({ requesterId: id, addresseeId: me.id, status: 'accepted' });
  }
  expect(
    (await everyPage(me, '/friendships?limit=2')).map(({ diver }) => diver.displayName),
  ).toEqual(names);
  expect(await items(me, '/friendships?group=accepted&q=emi')).toHaveLength(1);
});

test('only friends see where I am going, and only where I chose to show it', async () => {
  const [me, friend, stranger, organizer] = await divers(4);
  await befriend(me, friend);
  const [shown, hidden, waiting] = await Promise.all(
    [1, 2, 3].map(() => publish(server, organizer)),
  );
  await publish(server, organizer, { status: 'draft' });
  await server.db.insert(registrations).values([
    { userId: me.id, activityId: shown.id, status: 'confirmed', showGoing: true },
    { userId: me.id, activityId: hidden.id, status: 'confirmed' },
    { userId: me.id, activityId: waiting.id, status: 'waitlisted', showGoing: true },
  ]);
  expect(await ids(friend, '/friendships/activities')).toEqual([shown.id]);
  expect(await ids(friend, `/users/${me.username}/going`)).toEqual([shown.id]);
  expect(await ids(stranger, `/users/${me.username}/going`)).toEqual([]);
  expect(
    await everyPage(server.guest, `/users/${organizer.username}/organizing?limit=2`),
  ).toHaveLength(3);
  server.setClock(server.inDays(11));
  expect(await ids(friend, '/friendships/activities')).toEqual([]);
});

test('a report is kept once, and needs something real and a reason', async () => {
  const [a, b] = await divers(2);
  const activity = await publish(server, b);
  await block(b, a);
  const report = async (targetType: string, targetId: string, rest = {}) =>
    (await a.post('/reports', { targetType, targetId, reason: 'spam', ...rest })).status;
  expect([
    await report('user', b.id),
    await report('user', b.id, { reason: 'harassment' }),
    await report('activity', activity.id),
    await report('activity', randomUUID()),
    await report('user', a.id),
    await report('user', b.id, { reason: 'other' }),
  ]).toEqual([201, 201, 201, 404, 422, 422]);
  const kept = await server.db.select().from(reports).where(eq(reports.reporterId, a.id));
  expect(kept.map(({ reason }) => reason).sort()).toEqual(['harassment', 'spam']);
});
