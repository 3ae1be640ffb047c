import type { NotificationFrame } from '@dive/core/messages';
import type { Topic } from '../platform/events';

/** Raised by a trigger on the notifications table. */
export const notificationStored: Topic<void> = { name: 'notification.stored' };

/** A frame for each open socket of one user. */
export const inboxChanged: Topic<{ userId: string; frame: NotificationFrame }> = {
  name: 'inbox.changed',
};
