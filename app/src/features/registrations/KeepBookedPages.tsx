import { accountRoutes } from '@dive/core/accounts';
import { activityRoutes, type ActivityCard } from '@dive/core/activities';
import type { idParams, Route } from '@dive/core/contract';
import { manageRoutes } from '@dive/core/manage';
import { pairRoutes } from '@dive/core/partners';
import { registrationRoutes } from '@dive/core/registrations';
import { siteRoutes } from '@dive/core/sites';
import { HOUR_MS } from '@dive/core/time';
import type { FetchQueryOptions } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { forgetMaterialsAtSignOut, keepMaterials } from '@/features/manage/keep-materials';
import { allMaterialsOf } from '@/features/manage/materials-query';
import { keepPreview } from '@/features/map/keep-preview';
import { pagedKey, queryClient, routeKey, routeQuery } from '@/lib/api';
import { pinQueries } from '@/lib/api/cache';
import { useMyActivities } from './queries';

// One page of each list, which bounds what the device stores.
const KEPT_PER_LIST = 20;

/** What leads a diver to a booked page with no signal. */
const WAY_THERE = [
  routeKey(accountRoutes.me, {}),
  pagedKey(registrationRoutes.mine, { query: { list: 'upcoming' } }),
  pagedKey(registrationRoutes.mine, { query: { list: 'waiting' } }),
];

type RouteById = Omit<Route, 'query' | 'body'> & { params: typeof idParams };

function kept(route: RouteById, id: string, staleTime: number): FetchQueryOptions {
  return routeQuery(route, { params: { id } }, { offline: true, staleTime }) as FetchQueryOptions;
}

/** Every query that an activity's page makes. A new section adds its own here. */
function pageQueries({ id, siteId, standing }: ActivityCard): FetchQueryOptions[] {
  const materials = routeQuery(manageRoutes.materials, allMaterialsOf(id), { offline: true });
  return [
    kept(activityRoutes.get, id, 0),
    kept(activityRoutes.organizer, id, HOUR_MS),
    ...(siteId ? [kept(siteRoutes.get, siteId, HOUR_MS)] : []),
    ...(standing?.status === 'confirmed'
      ? [materials as FetchQueryOptions, kept(pairRoutes.mine, id, 0)]
      : []),
  ];
}

/** Keeps the page of each booked activity on the device, whether or not it is ever opened. */
export function KeepBookedPages(): ReactNode {
  const [upcoming, waiting] = [useMyActivities('upcoming'), useMyActivities('waiting')];
  const isKnown = upcoming.query.data !== undefined && waiting.query.data !== undefined;
  const isSettled = !upcoming.query.isFetching && !waiting.query.isFetching;

  useEffect(() => {
    if (!isKnown || !isSettled) return;
    const booked = [upcoming.items, waiting.items].flatMap((cards) =>
      cards.slice(0, KEPT_PER_LIST),
    );
    const queries = booked.flatMap(pageQueries);
    booked.forEach(keepPreview);
    pinQueries([...WAY_THERE, ...queries.map(({ queryKey }) => queryKey)]);
    const confirmedIds = upcoming.items.slice(0, KEPT_PER_LIST).map(({ id }) => id);
    void Promise.all(queries.map((query) => queryClient.prefetchQuery(query))).then(() =>
      keepMaterials(confirmedIds),
    );
  }, [isKnown, isSettled, upcoming.items, waiting.items]);

  useEffect(() => forgetMaterialsAtSignOut(), []);

  return null;
}
