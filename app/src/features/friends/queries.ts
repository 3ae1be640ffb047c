import { diverRoutes, friendRoutes, type FriendCounts } from '@dive/core/friends';
import { invitationRoutes, partnerRoutes } from '@dive/core/partners';
import { useRouteQuery } from '@/lib/api';

/** Every reply that can change when a friendship does. */
export const FRIEND_READS = [
  friendRoutes.list,
  friendRoutes.counts,
  friendRoutes.suggestions,
  friendRoutes.going,
  partnerRoutes.search,
  invitationRoutes.received,
  ...Object.values(diverRoutes),
];

export function useFriendCounts(): FriendCounts | undefined {
  return useRouteQuery(friendRoutes.counts, {}, { offline: true }).data;
}
