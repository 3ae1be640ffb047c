import {
  friendRoutes,
  GROUP_STANDINGS,
  type Diver,
  type FriendCounts,
  type FriendGroup,
  type FriendStanding,
} from '@dive/core/friends';
import { create } from 'zustand';
import { queryClient, routeKey, usePagedQuery, type Paged } from '@/lib/api';

/** Divers as they will be once a write under way is through. Screens lay this over what they fetched. */
const useExpected = create<Record<string, Diver>>(() => ({}));

const COUNTS = routeKey(friendRoutes.counts, {});

function moveCounts(from: FriendStanding, to: FriendStanding): void {
  queryClient.setQueryData<FriendCounts>(COUNTS, (counts) => {
    if (!counts) return counts;
    const moved = { ...counts };
    for (const group of Object.keys(moved) as (keyof FriendCounts)[]) {
      const standings = GROUP_STANDINGS[group];
      moved[group] += Number(standings.includes(to)) - Number(standings.includes(from));
    }
    return moved;
  });
}

/** Goes back to showing what was fetched, unless a later action has taken over. */
export function settle(expected: Diver): void {
  const { [expected.id]: current, ...others } = useExpected.getState();
  if (current === expected) useExpected.setState(others, true);
}

/** Shows a diver's new standing everywhere at once. Returns what undoes that. */
export function showAtOnce(expected: Diver, from: FriendStanding): () => void {
  useExpected.setState({ [expected.id]: expected });
  // Counts on their way from before the action would replace the moved ones.
  void queryClient.cancelQueries({ queryKey: COUNTS });
  moveCounts(from, expected.standing);
  return () => {
    settle(expected);
    moveCounts(expected.standing, from);
  };
}

export function useExpectedDiver<Known extends Diver>(diver: Known): Known {
  const standing = useExpected((expected) => expected[diver.id]?.standing);
  return standing ? { ...diver, standing } : diver;
}

interface Group {
  query: Paged<unknown>['query'];
  divers: Diver[];
}

/** One of my lists, with those who are on their way into it and without those leaving. */
export function useGroup(group: FriendGroup, limit: number): Group {
  const expected = useExpected();
  const { query, items } = usePagedQuery(
    friendRoutes.list,
    { query: { group, limit } },
    { offline: true },
  );
  const fetched = items.map(({ diver }) => expected[diver.id] ?? diver);
  const arriving = Object.values(expected).filter((diver) => !fetched.includes(diver));
  const divers = [...arriving, ...fetched].filter(({ standing }) =>
    GROUP_STANDINGS[group].includes(standing),
  );
  return { query, divers };
}
