import { afterEach, describe, expect, test } from 'vitest';
import { publish } from '../../test/activities';
import { ask, befriend, block } from '../../test/friends';
import { divers } from '../../test/registrations';
import { everyPage, itemsOf } from '../../test/replies';
import { useServer } from '../../test/server';
import { users } from '../accounts/tables';
import { registrations } from '../registrations/tables';
import { friendships } from './tables';

const server = useServer();
afterEach(() => server.setClock());

const ids = async (who, path: string) =>
  (await itemsOf(who, path)).map((item) => (item.diver ?? item).id);

describe('search', () => {
  test.each(['lukasz', 'ŁUKASZ', ' żak  luk ', 'lu z', '@deep_blue', 'blue'])(
    '"%s" finds Łukasz Żak',
    async (q) => {
      if ((await server.guest.get('/users/deep_blue')).status === 404)
        await server.diver({ username: 'deep_blue', displayName: 'Łukasz Żak' });
      expect(await itemsOf(server.guest, `/users?q=${encodeURIComponent(q)}`)).toMatchObject([
        { displayName: 'Łukasz Żak' },
      ]);
    },
  );

  test.each(['', '%', '_', "'"])('"%s" is not a wildcard', async (q) => {
    expect(await itemsOf(server.guest, `/users?q=${encodeURIComponent(q)}`)).toEqual([]);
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
    const all = await everyPage(me, `/users?q=${name}`, 60);
    expect(all.slice(0, 2)).toMatchObject([
      { id: friend.id, standing: 'friend' },
      { id: theirs.id, mutualCount: 1 },
    ]);
    expect(new Set(all.map(({ id }) => id)).size).toBe(Math.min(size, 50) + 2);
  });
});

test('suggestions say who is in common, and leave out the asked, blocked and suspended', async () => {
  const [me, mia, jo, close, far, asked, blocked, gone] = await divers(server, 8);
  for (const one of [me, close]) await befriend(one, jo);
  for (const one of [me, jo, close, far, asked, blocked, gone]) await befriend(mia, one);
  await ask(me, asked);
  await block(blocked, me);
  await server.suspend(gone);
  expect(await everyPage(me, '/friendships/suggestions', 1)).toMatchObject([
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
  expect((await everyPage(me, '/friendships', 2)).map(({ diver }) => diver.displayName)).toEqual(
    names,
  );
  expect(await itemsOf(me, '/friendships?group=accepted&q=emi')).toHaveLength(1);
});

test('only friends see where I am going, and only where I chose to show it', async () => {
  const [me, friend, stranger, organizer] = await divers(server, 4);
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
  expect(await everyPage(server.guest, `/users/${organizer.username}/organizing`, 2)).toHaveLength(
    3,
  );
  server.setClock(server.inDays(11));
  expect(await ids(friend, '/friendships/activities')).toEqual([]);
});
