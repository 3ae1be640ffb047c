import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { afterEach, describe, expect, test } from 'vitest';
import { publish } from '../../test/activities';
import { ask, befriend, block } from '../../test/friends';
import { divers } from '../../test/registrations';
import { everyPage, itemsOf } from '../../test/replies';
import { useServer, type Diver } from '../../test/server';
import { reports } from '../moderation/tables';

const server = useServer();
afterEach(() => server.setClock());

const ids = async (who, path: string) =>
  (await itemsOf(who, path)).map((item) => (item.diver ?? item).id);
const standing = async (who: Diver, to: Diver) =>
  (await who.get(`/users/${to.username}`)).body.standing;
const inbox = async (who: Diver) => (await server.inbox(who)).sort();

describe('a friendship', () => {
  test('is asked for, accepted and ended, with notice of all but the end', async () => {
    const [a, b] = await divers(server, 2);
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
    expect(await itemsOf(a, '/friendships')).toEqual([]);
    expect(await inbox(a)).toEqual(['friend_accepted']);
  });

  test('a withdrawn request leaves no trace', async () => {
    const [a, b] = await divers(server, 2);
    const path = `/friendships/${(await ask(a, b)).body.id}`;
    await a.delete(path);
    expect([await itemsOf(b, '/friendships'), await inbox(b)]).toEqual([[], []]);
    expect((await b.patch(path, { status: 'accepted' })).status).toBe(404);
  });

  test('requests that cross, even at one moment, become one friendship', async () => {
    const [a, ...others] = await divers(server, 13);
    const replies = await Promise.all(others.flatMap((b) => [ask(a, b), ask(b, a)]));
    expect(replies.map(({ status }) => status)).toEqual(Array(24).fill(201));
    expect((await itemsOf(a, '/friendships')).map(({ status }) => status)).toEqual(
      Array(12).fill('accepted'),
    );
  });

  test('only the one who was asked answers, and bad input is refused', async () => {
    const [a, b, c] = await divers(server, 3);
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
    const [a, b] = await divers(server, 2);
    const { body } = await ask(a, b);
    await b.patch(`/friendships/${body.id}`, { status: 'declined' });
    return { a, b, sent: body };
  }

  test('changes nothing that the sender sees', async () => {
    const { a, b, sent } = await declined();
    expect(await itemsOf(a, '/friendships')).toEqual([sent]);
    expect((await ask(a, b)).body).toEqual(sent);
    expect([await standing(a, b), await standing(b, a), await inbox(a)]).toEqual([
      'sent',
      'none',
      [],
    ]);
    expect(await itemsOf(b, '/friendships')).toEqual([]);
  });

  test('holds back new requests for 30 days, through a withdrawal and a block', async () => {
    const { a, b, sent } = await declined();
    await a.delete(`/friendships/${sent.id}`);
    expect(await itemsOf(a, '/friendships')).toEqual([]);
    await a.delete(`/blocks/${(await block(a, b)).body.id}`);

    server.setClock(server.inDays(29.9));
    expect(await ask(a, b)).toMatchObject({ status: 201, body: { status: 'pending' } });
    expect([await itemsOf(b, '/friendships'), await inbox(b)]).toEqual([[], []]);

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
  const [a, b] = await divers(server, 2);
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
    const [a, b, organizer] = await divers(server, 3);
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
      expect(await itemsOf(one, '/friendships')).toEqual([]);
      expect(await itemsOf(one, '/friendships/activities')).toEqual([]);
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
    expect(await itemsOf(organizer, `/activities/${boat.id}/registrations`)).toHaveLength(2);
    expect((await organizer.get(`/activities/${boat.id}`)).body.confirmedCount).toBe(2);

    expect([await ids(a, '/blocks'), await ids(b, '/blocks')]).toEqual([[b.id], []]);
    expect((await b.delete(`/blocks/${body.id}`)).status).toBe(404);
    await a.delete(`/blocks/${body.id}`);
    expect(await standing(b, a)).toBe('none');
  });

  test('wins over a request made at the same moment', async () => {
    const [a, ...others] = await divers(server, 9);
    await Promise.all(others.flatMap((b) => [ask(b, a), block(a, b)]));
    expect([await itemsOf(a, '/friendships'), await inbox(a)]).toEqual([[], []]);
    expect(await everyPage(a, '/blocks', 3)).toHaveLength(8);
  });
});

test('a report is kept once, and needs something real and a reason', async () => {
  const [a, b] = await divers(server, 2);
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
