import {
  certificationRoutes,
  documentRoutes,
  equipmentRoutes,
  MAX_PROFILE_ITEMS,
  type Certification,
  type EquipmentItem,
  type ProfileDocument,
} from '@dive/core/profile';
import type { Page } from '@dive/core/contract';
import type { QueryKey, UseQueryResult } from '@tanstack/react-query';
import { flipCached, queryClient, useAction, useRouteQuery, type Action } from '@/lib/api';

export const ALL_ITEMS = { query: { limit: MAX_PROFILE_ITEMS } };

export type ItemsQuery<Item> = UseQueryResult<Page<Item>>;
export type ItemRoutes =
  typeof certificationRoutes | typeof documentRoutes | typeof equipmentRoutes;

export function useCertifications(): ItemsQuery<Certification> {
  return useRouteQuery(certificationRoutes.list, ALL_ITEMS, { offline: true });
}

export function useEquipment(): ItemsQuery<EquipmentItem> {
  return useRouteQuery(equipmentRoutes.list, ALL_ITEMS, { offline: true });
}

/** Kinds and dates alone are kept on the device, never the files. */
export function useDocuments(): ItemsQuery<ProfileDocument> {
  return useRouteQuery(documentRoutes.list, ALL_ITEMS, { offline: true });
}

/** Checklists, cards and public profiles all follow from the profile, so a change reloads them all. */
export function profileChanged(): void {
  void queryClient.invalidateQueries();
}

/** A visibility switch, which moves at once and moves back if the write is refused. */
export function useVisibility<Cached>(
  queryKey: QueryKey,
  withValue: (cached: Cached, isPublic: boolean) => Cached,
  write: (isPublic: boolean) => Promise<unknown>,
): Action<boolean> {
  return useAction({ write, optimistic: flipCached(queryKey, withValue), onDone: profileChanged });
}
