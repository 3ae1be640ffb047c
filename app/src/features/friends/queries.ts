import { activityRoutes } from '@dive/core/activities';
import { discoverRoutes } from '@dive/core/discover';
import { diverRoutes, friendRoutes, type FriendCounts } from '@dive/core/friends';
import { invitationRoutes, partnerRoutes } from '@dive/core/partners';
import { useRouteQuery } from '@/lib/api';

/** The lists and profiles that change when a friendship does. */
export const FRIEND_READS = [
  friendRoutes.list,
  friendRoutes.counts,
  friendRoutes.suggestions,
  friendRoutes.going,
  partnerRoutes.search,
  invitationRoutes.received,
  ...Object.values(diverRoutes),
];

/** The replies that say which friends are going to an activity. */
export const GOING_READS = [
  activityRoutes.get,
  discoverRoutes.list,
  discoverRoutes.count,
  discoverRoutes.map,
];

export function useFriendCounts(): FriendCounts | undefined {
  return useRouteQuery(friendRoutes.counts, {}, { offline: true }).data;
}
