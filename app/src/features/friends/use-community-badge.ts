export function useCommunityBadge(): number {
  return 0;
}
