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
import type { UseQueryResult } from '@tanstack/react-query';
import { useRouteQuery } from '@/lib/api';

export const ALL_ITEMS = { query: { limit: MAX_PROFILE_ITEMS } };

export type ItemsQuery<Item> = UseQueryResult<Page<Item>>;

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
