import type { DevicePlatform, Notification, NotificationKind } from '@dive/core/notifications';
import { and, eq, ne } from 'drizzle-orm';
import type { Context } from '../platform/context';
import type { Events } from '../platform/events';
import { deviceTokens } from './tables';
import { inboxChanged } from './topics';

/** Reaches a user's devices. Callers check the user's switches first. */
export interface PushService {
  /** The token lasts until it is unregistered or its session ends. */
  register(
    userId: string,
    token: string,
    device: { platform: DevicePlatform; sessionId: string },
  ): Promise<void>;
  unregister(token: string): Promise<void>;
  /** A send that fails is tried again. */
  send(userId: string, kind: NotificationKind, payload: Notification): Promise<void>;
}

/** With no vendor, a push is logged and goes to the user's open sockets, which show a banner. */
export function localPushService({ db, log }: Context, events: Events): PushService {
  return {
    register: (userId, token, device) =>
      db.transaction(async (tx) => {
        const owner = { userId, ...device };
        await tx
          .delete(deviceTokens)
          .where(and(eq(deviceTokens.sessionId, device.sessionId), ne(deviceTokens.token, token)));
        await tx
          .insert(deviceTokens)
          .values({ token, ...owner })
          .onConflictDoUpdate({ target: deviceTokens.token, set: owner });
      }),
    async unregister(token) {
      await db.delete(deviceTokens).where(eq(deviceTokens.token, token));
    },
    async send(userId, kind, payload) {
      await events.publish(inboxChanged, { userId, frame: { type: 'push', ...payload } });
      log.info({ userId, kind, notificationId: payload.id }, 'push');
    },
  };
}

export async function ownsDevice({ db }: Context, userId: string, token: string): Promise<boolean> {
  const mine = and(eq(deviceTokens.token, token), eq(deviceTokens.userId, userId));
  return (await db.$count(deviceTokens, mine)) > 0;
}
