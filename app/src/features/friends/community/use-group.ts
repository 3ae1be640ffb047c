import { friendRoutes, GROUP_STANDINGS, type Diver, type FriendGroup } from '@dive/core/friends';
import { usePagedQuery, type Paged } from '@/lib/api';
import { useExpectedDivers } from '../use-friend-action';

interface Group {
  query: Paged<unknown>['query'];
  divers: Diver[];
}

/** One of my lists, with those who are on their way into it and without those leaving. */
export function useGroup(group: FriendGroup, limit: number): Group {
  const expected = useExpectedDivers();
  const { query, items } = usePagedQuery(
    friendRoutes.list,
    { query: { group, limit } },
    { offline: true },
  );
  const fetched = items.map(({ diver }) => expected.get(diver.id) ?? diver);
  const arriving = [...expected.values()].filter((diver) => !fetched.includes(diver));
  const divers = [...arriving, ...fetched].filter(({ standing }) =>
    GROUP_STANDINGS[group].includes(standing),
  );
  return { query, divers };
}
