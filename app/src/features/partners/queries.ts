import { MAX_TRIPS, partnerRoutes, tripRoutes, type Trip } from '@dive/core/partners';
import type { ItemsQuery } from '@/features/profile/queries';
import { useRouteQuery } from '@/lib/api';

/** What Find a partner shows. */
export const PARTNER_READS = [tripRoutes.list, partnerRoutes.search];

export const ALL_TRIPS = { query: { limit: MAX_TRIPS } };

export function useTrips(): ItemsQuery<Trip> {
  return useRouteQuery(tripRoutes.list, ALL_TRIPS, { offline: true });
}
