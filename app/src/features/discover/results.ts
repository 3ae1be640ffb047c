import type { ActivityCard } from '@dive/core/activities';
import { discoverRoutes, type FiltersInput, type Sort } from '@dive/core/discover';
import { useEffect } from 'react';
import {
  pagedKey,
  pagedQuery,
  queryClient,
  usePagedQuery,
  useRouteQuery,
  type Paged,
} from '@/lib/api';
import { useIsOnline } from '@/stores/connection';
import { useSession } from '@/stores/session';
import { daysOf } from './date-choice';
import { useMemory } from './memory';
import { inForce, useStoredSearch, type Search, type Where } from './search';

type ListInput = FiltersInput & { sort?: Sort };

const KEPT = { offline: true, keepPrevious: true };

function areaOf({ lat, lon, extent, country }: Where, radiusKm: number | null): FiltersInput {
  if (radiusKm) return { near: `${lat},${lon}`, radiusKm };
  return country ? { country } : { bounds: extent?.join() };
}

/** A search as the parameters that the list, its count and the map take. */
export function filtersOf({ where, radiusKm, text, dates, types, flags }: Search): FiltersInput {
  return {
    ...(where && areaOf(where, radiusKm)),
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

const isSaved = (search: Search): boolean =>
  queryClient.getQueryData(pagedKey(discoverRoutes.list, { query: listInputOf(search) })) !==
  undefined;

/** The search whose results were shown last, if those of this one were never loaded. */
function savedInsteadOf(search: Search): Search | undefined {
  const { lastLoaded } = useMemory.getState();
  return lastLoaded && !isSaved(search) && isSaved(lastLoaded) ? lastLoaded : undefined;
}

/** Asks for the list before its screen is built, so that the reply travels meanwhile. */
export function prefetchResults(): void {
  const search = inForce(useStoredSearch.getState(), !useSession.getState().credentials);
  const list = pagedQuery(discoverRoutes.list, { query: listInputOf(search) }, KEPT);
  void queryClient.prefetchInfiniteQuery(list);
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
  const earlier = useIsOnline() ? undefined : savedInsteadOf(search);
  const query = listInputOf(earlier ?? search);
  const paged = usePagedQuery(discoverRoutes.list, { query }, KEPT);
  const counted = useRouteQuery(
    discoverRoutes.count,
    { query: filtersOf(earlier ?? search) },
    KEPT,
  );
  const { data, hasNextPage, isPlaceholderData } = paged.query;
  const isLoaded = data !== undefined && !isPlaceholderData;

  useEffect(() => {
    // With its days spelt out, "Next 7 days" finds its saved results tomorrow too.
    if (isLoaded && !earlier)
      useMemory.setState({
        lastLoaded: { ...search, dates: search.dates && daysOf(search.dates) },
      });
  }, [isLoaded, earlier, search]);

  return {
    paged,
    // A list that is all here counts itself, so the two cannot disagree.
    count: isLoaded && !hasNextPage ? paged.items.length : counted.data?.count,
    identity: JSON.stringify(query),
    isEarlier: earlier !== undefined,
  };
}
