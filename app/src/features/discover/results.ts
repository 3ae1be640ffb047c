import type { ActivityCard } from '@dive/core/activities';
import { discoverRoutes, type FiltersInput, type Sort } from '@dive/core/discover';
import { queryClient, routeKey, usePagedQuery, useRouteQuery, type Paged } from '@/lib/api';
import { useIsOnline } from '@/stores/connection';
import { daysOf } from './date-choice';
import type { Search } from './search';

type ListInput = FiltersInput & { sort?: Sort };

/** A search as the parameters that the list, its count and the map take. */
export function filtersOf({ where, radiusKm, text, dates, types, flags }: Search): FiltersInput {
  return {
    ...(where && radiusKm
      ? { near: `${where.lat},${where.lon}`, radiusKm }
      : { bounds: where?.extent?.join() }),
    ...(dates && daysOf(dates)),
    ...Object.fromEntries(flags.map((flag) => [flag, true])),
    type: types.join() || undefined,
    q: text || undefined,
  };
}

export function listInputOf(search: Search): ListInput {
  const { where, sort } = search;
  const order = where && sort === 'nearest' && { sort, near: `${where.lat},${where.lon}` };
  return { ...filtersOf(search), ...order };
}

/** The input of the list that was loaded last, if this one never was. */
function savedInsteadOf(query: ListInput): ListInput | undefined {
  const saved = (key: readonly unknown[]) =>
    queryClient
      .getQueryCache()
      .findAll({ queryKey: key })
      .filter(({ meta, state }) => meta?.offline && state.data);
  if (queryClient.getQueryData([...routeKey(discoverRoutes.list, { query }), 'pages'])) return;
  const [newest] = saved(routeKey(discoverRoutes.list)).sort(
    (a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt,
  );
  return (newest?.queryKey[1] as { query: ListInput } | undefined)?.query;
}

export interface Results {
  paged: Paged<ActivityCard>;
  count: number | undefined;
  /** Changes when the list is another list. */
  identity: string;
  /** Offline, these are the results of an earlier search. */
  isEarlier: boolean;
}

export function useResults(search: Search): Results {
  const wanted = listInputOf(search);
  const earlier = useIsOnline() ? undefined : savedInsteadOf(wanted);
  const query = earlier ?? wanted;
  const { sort: _, near, ...filters } = query;
  const paged = usePagedQuery(
    discoverRoutes.list,
    { query },
    { offline: true, keepPrevious: true },
  );
  const counted = useRouteQuery(
    discoverRoutes.count,
    { query: { ...filters, near: filters.radiusKm ? near : undefined } },
    { offline: true, keepPrevious: true },
  );
  // A list that is all here counts itself, and so stays right after a pull to refresh.
  const { data, hasNextPage, isPlaceholderData } = paged.query;
  const isWhole = data && !hasNextPage && !isPlaceholderData;
  return {
    paged,
    count: isWhole ? paged.items.length : counted.data?.count,
    identity: JSON.stringify(query),
    isEarlier: earlier !== undefined,
  };
}
