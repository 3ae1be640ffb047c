import { messageRoutes } from '@dive/core/messages';
import { useRouteQuery } from '@/lib/api';

export function useUnreadMessages(): number {
  return useRouteQuery(messageRoutes.unread, {}).data?.count ?? 0;
}
