import { useFriendCounts } from './queries';

/** Friend requests and partnership proposals that wait for my answer. */
export function useCommunityBadge(): number {
  return useFriendCounts()?.received ?? 0;
}
