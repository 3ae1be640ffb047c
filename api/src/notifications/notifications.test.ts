import { describe, expect, test } from 'vitest';
import { publish } from '../../test/activities';
import { block } from '../../test/friends';
import { unread } from '../../test/replies';
import { useServer, type Diver } from '../../test/server';
import { online } from '../../test/socket';
import { notify } from './notify';
import { deviceTokens } from './tables';

const server = useServer();

describe('notifications', () => {
  test('a switch that is off stops the push, and the inbox still keeps the notice', async () => {
    const [organizer, on, off] = [await server.diver(), await online(server), await online(server)];
    const { id, title } = await publish(server, organizer);
    const prefs = await off.patch('/me/notification-prefs', { changeToActivity: false });
    expect(prefs.body).toMatchObject({ changeToActivity: false, messages: true });
    expect((await off.patch('/me/notification-prefs', {})).body).toEqual(prefs.body);
    await block(on, organizer);

    const notice = { kind: 'activity_changed', details: { changed: ['dates' as const] } } as const;
    await notify(server.db, [on.id, off.id], {
      kind: notice.kind,
      details: { changed: ['dates'] },
      activityId: id,
      actorId: organizer.id,
    });
    expect(await on.live.next('push')).toMatchObject({ ...notice, activity: { id, title } });
    expect(await off.live.next('inbox')).toEqual({ type: 'inbox', kind: 'activity_changed' });
    expect(off.live.all('push')).toEqual([]);
    expect((await off.get('/notifications')).body.items).toMatchObject([notice]);
  });

  test('a cause that is rolled back tells nobody', async () => {
    const ana = await online(server);
    const failing = server.db.transaction(async (tx) => {
      await notify(tx, [ana.id], { kind: 'activity_cancelled' });
      tx.rollback();
    });
    await expect(failing).rejects.toThrow();
    await notify(server.db, [ana.id], { kind: 'service_due' });
    expect((await ana.live.next('push')).kind).toBe('service_due');
  });

  test('the inbox is paged, and only its owner marks it as read', async () => {
    const [ana, eve] = [await server.diver(), await server.diver()];
    await notify(server.db, [ana.id, ana.id, ana.id], { kind: 'service_due' });
    const first = (await ana.get('/notifications?limit=2')).body;
    const second = (await ana.get(`/notifications?limit=2&cursor=${first.nextCursor}`)).body;
    expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(3);
    await eve.post('/notifications/read', { id: first.items[1].id });
    await ana.post('/notifications/read', { id: first.items[0].id });
    expect(await unread(ana, 'notifications')).toBe(2);
    await ana.post('/notifications/read', {});
    expect(await unread(ana, 'notifications')).toBe(0);
  });

  test('a device token follows its latest account, and goes when unregistered or signed out', async () => {
    const [ana, ben] = [await server.diver(), await server.diver()];
    const register = (diver: Diver) =>
      diver.put('/me/device-tokens', { token: 'phone', platform: 'ios' });
    const owners = async () =>
      (await server.db.select().from(deviceTokens)).map(({ userId }) => userId);
    await register(ana);
    await register(ben);
    await ana.delete('/me/device-tokens/phone');
    expect(await owners()).toEqual([ben.id]);
    await ben.delete('/me/device-tokens/phone');
    expect(await owners()).toEqual([]);
    await register(ana);
    await ana.post('/auth/sign-out');
    expect(await owners()).toEqual([]);
  });
});
