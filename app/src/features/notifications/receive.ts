import type { NotificationFrame } from '@dive/core/messages';
import {
  notificationRoutes,
  PREF_OF_KIND,
  type Notification,
  type NotificationPref,
} from '@dive/core/notifications';
import { create } from 'zustand';
import { queryClient, reload } from '@/lib/api';

/** The push that the banner shows. */
export const useBanner = create<{ push: Notification | null }>(() => ({ push: null }));

const BOOKINGS = /activit|registration|material/;

/** The paths of the routes whose replies each group of notifications may have changed. */
const CONCERNS: Record<NotificationPref, RegExp | null> = {
  changeToActivity: BOOKINGS,
  registrationUpdates: BOOKINGS,
  // A message comes in a frame of its own.
  messages: null,
  friendRequests: /friend|users|partner|trip|activit|invitation|organization|conversations/,
  discussionReplies: /posts|organizer/,
  serviceReminders: /equipment/,
};

export function refreshInbox(): void {
  void reload(notificationRoutes.list, notificationRoutes.unread);
}

export function receiveNotification(frame: NotificationFrame): void {
  refreshInbox();
  const concerned = frame.kind && CONCERNS[PREF_OF_KIND[frame.kind]];
  if (concerned)
    void queryClient.invalidateQueries({
      predicate: ({ queryKey }) => concerned.test(String(queryKey[0])),
    });
  if (frame.type === 'push') useBanner.setState({ push: frame });
}
