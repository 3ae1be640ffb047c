import { activityRoutes, type Activity, type ActivityCard } from '@dive/core/activities';
import type { Page } from '@dive/core/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';
import { hasStatus, queryClient, useRouteQuery } from '@/lib/api';

const FRESH_MS = 10_000;

/** A list's card at first, and the whole activity once that has loaded. */
export type ShownActivity = ActivityCard & Partial<Activity>;

export interface SectionProps {
  activity: ShownActivity;
}

/** Reloads whenever its screen comes to the front, and keeps the spots fresh while it stays there. */
export function useActivity(id: string): UseQueryResult<Activity> {
  return useRouteQuery(
    activityRoutes.get,
    { params: { id } },
    { offline: true, enabled: useIsFocused(), staleTime: 0, refetchInterval: FRESH_MS },
  );
}

type Listing = Partial<Page<ActivityCard>> & {
  pages?: Page<ActivityCard>[];
  upcoming?: ActivityCard[];
};

function findListedCard(id: string): ActivityCard | undefined {
  return queryClient
    .getQueryCache()
    .getAll()
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .flatMap(({ state }) => {
      const { pages, items, upcoming } = (state.data ?? {}) as Listing;
      return pages?.flatMap((page) => page.items) ?? items ?? upcoming ?? [];
    })
    .find((item) => item?.id === id && 'freeSpots' in item);
}

export function useShownActivity(id: string): {
  query: UseQueryResult<Activity>;
  activity?: ShownActivity;
} {
  const query = useActivity(id);
  const card = useMemo(() => findListedCard(id), [id]);
  return { query, activity: hasStatus(query.error, 404) ? undefined : (query.data ?? card) };
}
