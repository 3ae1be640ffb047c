import { discoverRoutes } from '@dive/core/discover';
import {
  diverRoutes,
  friendRoutes,
  GROUP_STANDINGS,
  type FriendCounts,
  type FriendStanding,
} from '@dive/core/friends';
import { invitationRoutes, partnerRoutes } from '@dive/core/partners';
import { queryClient, routeKey, useRouteQuery } from '@/lib/api';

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

/** Counts one diver under their new standing, ahead of the reload. */
export function moveCounts(from: FriendStanding, to: FriendStanding): void {
  const queryKey = routeKey(friendRoutes.counts, {});
  // Counts on their way from before the action would replace the moved ones.
  void queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData<FriendCounts>(queryKey, (counts) => {
    if (!counts) return counts;
    const moved = { ...counts };
    for (const group of Object.keys(moved) as (keyof FriendCounts)[]) {
      const standings = GROUP_STANDINGS[group];
      moved[group] += Number(standings.includes(to)) - Number(standings.includes(from));
    }
    return moved;
  });
}
