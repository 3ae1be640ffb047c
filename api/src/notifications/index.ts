import { notificationRoutes } from '@dive/core/notifications';
import type { Context, Feature } from '../platform/context';
import type { Events } from '../platform/events';
import { endpoint } from '../platform/http/endpoint';
import { countUnread, listInbox, markRead } from './inbox';
import { startOutbox } from './outbox';
import { readPrefs, updatePrefs } from './prefs';
import { localPushService, ownsDevice } from './push';
import { inboxChanged } from './topics';

// Also the wait after a start, in which the apps that were open connect again.
const SWEEP_MS = 5000;

export function notificationsFeature(context: Context, events: Events): Feature {
  const { db } = context;
  const push = localPushService(context, events);
  const outbox = startOutbox(context, events, push);

  return {
    endpoints: [
      endpoint(notificationRoutes.list, ({ viewer, query }) => listInbox(db, viewer.id, query)),
      endpoint(notificationRoutes.unread, async ({ viewer }) => ({
        count: await countUnread(db, viewer.id),
      })),
      endpoint(notificationRoutes.markRead, async ({ viewer, body }) => {
        await markRead(db, viewer.id, body);
        await events.publish(inboxChanged, { userId: viewer.id, frame: { type: 'inbox' } });
      }),
      endpoint(notificationRoutes.prefs, ({ viewer }) => readPrefs(db, viewer.id)),
      endpoint(notificationRoutes.updatePrefs, ({ viewer, body }) =>
        updatePrefs(db, viewer.id, body),
      ),
      endpoint(notificationRoutes.registerDevice, ({ viewer, body: { token, platform } }) =>
        push.register(viewer.id, token, { platform, sessionId: viewer.sessionId }),
      ),
      endpoint(notificationRoutes.unregisterDevice, async ({ viewer, params: { token } }) => {
        if (await ownsDevice(context, viewer.id, token)) await push.unregister(token);
      }),
    ],
    jobs: [{ name: 'deliver notifications', everyMs: SWEEP_MS, run: async () => outbox.wake() }],
    close: outbox.stop,
  };
}
