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

/** Discover's cards and its filter tell where friends are going. */
export const GOING_READS = [discoverRoutes.list, discoverRoutes.count, discoverRoutes.map];

export function useFriendCounts(): FriendCounts | undefined {
  return useRouteQuery(friendRoutes.counts, {}, { offline: true }).data;
}
