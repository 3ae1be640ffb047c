import { friendRoutes } from '@dive/core/friends';
import { notificationRoutes } from '@dive/core/notifications';
import { useEffect } from 'react';
import { refresh, useRouteQuery } from '@/lib/api';
import { useFriendCounts } from './queries';

/** Friend requests and partnership proposals that wait for my answer. */
export function useCommunityBadge(): number {
  // A request made while the socket was down shows only as a change in the inbox.
  const unread = useRouteQuery(notificationRoutes.unread, {}).data?.count;
  useEffect(() => {
    if (unread) void refresh(friendRoutes.counts);
  }, [unread]);
  return useFriendCounts()?.received ?? 0;
}
