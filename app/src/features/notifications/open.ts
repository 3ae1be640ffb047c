import { notificationRoutes, type Notification } from '@dive/core/notifications';
import { router } from 'expo-router';
import { call } from '@/lib/api';
import { addressOf } from './describe';
import { refreshInbox } from './receive';

/** Opens its subject. If it cannot be marked as read, it simply stays new. */
export function openNotification(notification: Notification): void {
  router.push(addressOf(notification));
  if (notification.readAt) return;
  call(notificationRoutes.markRead, { body: { id: notification.id } }).then(
    refreshInbox,
    () => undefined,
  );
}
