import { notificationRoutes } from '@dive/core/notifications';
import { useEffect, useRef } from 'react';
import { refresh, useRouteQuery } from '@/lib/api';
import { FRIEND_READS, useFriendCounts } from './queries';

/** Friend requests and partnership proposals that wait for my answer. */
export function useCommunityBadge(): number {
  // The inbox hears of requests and answers whether or not their pushes are switched on.
  const unread = useRouteQuery(notificationRoutes.unread, {}).data?.count;
  const before = useRef(unread);
  useEffect(() => {
    if (before.current !== undefined && before.current !== unread) void refresh(...FRIEND_READS);
    before.current = unread;
  }, [unread]);
  return useFriendCounts()?.received ?? 0;
}
