import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { publish } from '../../test/activities';
import { block } from '../../test/friends';
import { unread } from '../../test/replies';
import { useServer, type Diver } from '../../test/server';
import { connect, online, openSocket } from '../../test/socket';
import { startSession } from '../accounts/sessions';
import { users } from '../accounts/tables';
import { friendships } from '../friends/tables';
import { MESSAGES_PER_MINUTE } from './service';

const server = useServer();

const history = async (diver: Diver, peer: Diver, more = '') =>
  (await diver.get(`/messages?with=${peer.id}${more}`)).body;

describe('messages', () => {
  test('a message reaches both sides, is counted as unread, and gets a read mark', async () => {
    const [ana, ben, eve] = [await online(server), await online(server), await online(server)];
    ana.live.say(ben, ' Dive at nine? ');
    ana.live.say(ben, 'Or ten');
    const first = await ben.live.next('message.new');
    expect(first).toMatchObject({ from: ana.id, to: ben.id, body: 'Dive at nine?', seq: 1 });
    expect(await ana.live.next('message.new')).toEqual(first);
    await ben.live.next('message.new');
    expect((await ben.get('/conversations')).body.items).toMatchObject([
      { peer: { id: ana.id }, lastMessage: { body: 'Or ten' }, unreadCount: 2 },
    ]);
    expect(await ben.live.next('push')).toMatchObject({ kind: 'message', actor: { id: ana.id } });

    ben.live.send({ type: 'message.read', from: ana.id, upTo: 1 });
    expect(await ana.live.next('message.read')).toMatchObject({
      from: ana.id,
      to: ben.id,
      upTo: 1,
    });
    expect(await unread(ben, 'messages')).toBe(1);
    expect((await history(ana, ben)).items.map(({ readAt }) => readAt !== null)).toEqual([
      false,
      true,
    ]);
    ben.live.send({ type: 'message.read', from: ana.id });
    await ana.live.next('message.read');
    expect([await unread(ben, 'messages'), await unread(ben, 'notifications')]).toEqual([0, 0]);
    expect((await ben.get('/notifications')).body.items).toHaveLength(1);

    expect(eve.live.frames).toEqual([{ type: 'ready' }]);
    expect((await history(eve, ana)).items).toEqual([]);
  });

  test('messages that cross have one order on both sides and in the paged history', async () => {
    const [ana, ben] = [await online(server), await online(server)];
    for (let n = 0; n < 30; n++) {
      ana.live.say(ben, `a${n}`);
      ben.live.say(ana, `b${n}`);
    }
    for (let seq = 1; seq <= 60; seq++)
      for (const { live } of [ana, ben]) expect((await live.next('message.new')).seq).toBe(seq);
    const bodies = ben.live.all('message.new').map(({ body }) => body);
    expect(bodies.filter((body) => body[0] === 'a')).toEqual(
      Array.from({ length: 30 }, (_, n) => `a${n}`),
    );
    const newer = await history(ana, ben, '&limit=40');
    const older = await history(ana, ben, `&limit=40&cursor=${newer.nextCursor}`);
    expect([...newer.items, ...older.items].map(({ body }) => body).reverse()).toEqual(bodies);
    expect(older.nextCursor).toBeNull();
  });

  test('conversations are paged, the most recent first', async () => {
    const ana = await server.diver();
    const peers = [await server.diver(), await server.diver(), await server.diver()];
    for (const peer of [...peers, peers[0]])
      await ana.post('/messages', { to: peer.id, body: 'Hi' });
    const first = (await ana.get('/conversations?limit=2')).body;
    const second = (await ana.get(`/conversations?limit=2&cursor=${first.nextCursor}`)).body;
    expect([...first.items, ...second.items].map(({ peer }) => peer.id)).toEqual(
      [0, 2, 1].map((n) => peers[n].id),
    );
  });

  test('a resend is acknowledged again and stored once, also when sends race', async () => {
    const [ana, ben] = [await online(server), await online(server)];
    const input = { to: ben.id, body: 'Once', clientId: 'c1' };
    const replies = await Promise.all(
      Array.from({ length: 6 }, () => ana.post('/messages', input)),
    );
    const { id } = await ana.live.next('message.new');
    expect(replies.map(({ body }) => body.id)).toEqual(Array(6).fill(id));
    ana.live.send({ type: 'message.send', ...input });
    expect(await ana.live.next('message.new')).toMatchObject({ id, clientId: 'c1' });
    ana.live.say(ben, 'Next');
    expect(await ben.live.next('message.new')).toMatchObject({ body: 'Once' });
    expect(await ben.live.next('message.new')).toMatchObject({ body: 'Next', seq: 2 });
  });

  test('an activity can be sent, but not a draft', async () => {
    const [ana, ben] = [await server.diver(), await server.diver()];
    const share = async (status: string) =>
      ana.post('/messages', {
        to: ben.id,
        activityId: (await publish(server, ana, { status })).id,
      });
    expect((await share('published')).body.activity.title).toBe('Canyon, two tanks');
    expect((await share('draft')).body.error.code).toBe('activity_not_shareable');
  });

  test('a block stops messages both ways and hides the conversation', async () => {
    const [ana, ben] = [await online(server), await online(server)];
    await ben.post('/messages', { to: ana.id, body: 'Before' });
    await block(ana, ben);
    for (const [from, to] of [
      [ana, ben],
      [ben, ana],
    ]) {
      from.live.say(to, 'After', { clientId: 'x' });
      expect(await from.live.next('error')).toMatchObject({
        clientId: 'x',
        error: { code: 'cannot_message' },
      });
      expect((await from.get('/conversations')).body.items).toEqual([]);
      expect((await from.get(`/conversations/${to.username}`)).status).toBe(404);
      expect((await from.get(`/messages?with=${to.id}`)).status).toBe(404);
    }
    expect([await unread(ana, 'messages'), await unread(ana, 'notifications')]).toEqual([0, 0]);
  });

  test('presence goes to friends only', async () => {
    const [friend, stranger, ana] = [
      await online(server),
      await online(server),
      await server.diver(),
    ];
    await server.db.insert(friendships).values([
      { requesterId: ana.id, addresseeId: friend.id, status: 'accepted' },
      { requesterId: stranger.id, addresseeId: ana.id, status: 'pending' },
    ]);
    const live = await connect(server.url, ana);
    expect(await friend.live.next('presence')).toEqual({
      type: 'presence',
      userId: ana.id,
      online: true,
    });
    expect((await friend.get(`/conversations/${ana.username}`)).body.online).toBe(true);
    expect((await stranger.get(`/conversations/${ana.username}`)).body.online).toBe(false);
    live.socket.close();
    expect(await friend.live.next('presence')).toMatchObject({ online: false });
    expect(stranger.live.all('presence')).toEqual([]);
  });
});

describe('the socket', () => {
  test('takes the token in the first frame only, at either path', async () => {
    const { token } = await server.diver();
    const inUrl = await openSocket(server.url, `/api/socket?token=${token}`);
    inUrl.send({ type: 'ping' });
    const wrong = await openSocket(server.url);
    wrong.send({ type: 'auth', token: 'not a token' });
    for (const { closed } of [inUrl, wrong])
      expect(await closed).toEqual({ code: 4401, reason: 'sign_in_required' });
    const short = await openSocket(server.url, '/socket');
    short.send({ type: 'auth', token, language: 'es' });
    short.socket.send('{');
    expect((await short.next('error')).error.message).toMatch(/^No se pudo leer/);
    await expect(openSocket(server.url, '/elsewhere')).rejects.toThrow('404');
  });

  test.each([
    ['sign-out', (diver: Diver) => diver.post('/auth/sign-out')],
    ['suspension', server.suspend],
    ['deletion', ({ id }: Diver) => server.db.delete(users).where(eq(users.id, id))],
  ])('closes at %s', async (cause, end) => {
    const ana = await online(server);
    const elsewhere = await connect(server.url, await startSession(server.db, ana));
    await end(ana);
    expect((await ana.live.closed).code).toBe(4401);
    if (cause === 'sign-out') {
      elsewhere.send({ type: 'ping' });
      await elsewhere.next('pong');
    } else expect((await elsewhere.closed).code).toBe(4401);
  });

  test('refuses bad frames with a reason, and goes on', async () => {
    const [ana, ben] = [await online(server), await online(server)];
    const send = (fields: object) =>
      JSON.stringify({ type: 'message.send', to: ben.id, body: 'Hi', ...fields });
    for (const [frame, reason] of [
      ['{"type":', 'could not be read'],
      ['null', 'could not be read'],
      [Buffer.from(send({})), 'could not be read'],
      ['{"type":"dance"}', 'type:'],
      [send({ body: 'x'.repeat(4001) }), 'at most 4000 characters'],
      [send({ body: '  ' }), 'required'],
      [send({ body: 'a\0b' }), 'cannot be stored'],
      [send({ to: 'ben' }), 'to:'],
      [send({ to: randomUUID() }), 'cannot be reached'],
      [send({ to: ana.id }), 'yourself'],
      [`{"type":"message.read","from":"${ben.id}","upTo":1e12}`, 'upTo:'],
    ]) {
      ana.live.socket.send(frame);
      expect((await ana.live.next('error')).error.message).toContain(reason);
    }
    const longest = '潜'.repeat(4000);
    ana.live.say(ben, longest);
    expect(await ben.live.next('message.new')).toMatchObject({ body: longest, seq: 1 });
    ana.live.say(ben, 'x'.repeat(100_000));
    expect(await ana.live.closed).toEqual({ code: 1009, reason: 'frame_too_large' });
  });

  test('cuts off a flood while others chat on', async () => {
    const [flooder, target, ana, ben] = [
      await online(server),
      await online(server),
      await online(server),
      await online(server),
    ];
    for (let n = 0; n < 3000; n++) flooder.live.say(target, 'Again');
    ana.live.say(ben, 'Still here');
    expect((await ben.live.next('message.new')).body).toBe('Still here');
    expect(await flooder.live.closed).toEqual({ code: 1008, reason: 'too_many_messages' });
    expect(await unread(target, 'messages')).toBe(MESSAGES_PER_MINUTE);
  });
});
