import type { Page, RouteInput } from '@dive/core/contract';
import { manageRoutes, MAX_MATERIALS, type Material } from '@dive/core/manage';
import type { UseQueryResult } from '@tanstack/react-query';
import { useRouteQuery } from '@/lib/api';

export function allMaterialsOf(id: string): RouteInput<typeof manageRoutes.materials> {
  return { params: { id }, query: { limit: MAX_MATERIALS } };
}

export function useMaterials(activityId: string): UseQueryResult<Page<Material>> {
  return useRouteQuery(manageRoutes.materials, allMaterialsOf(activityId), { offline: true });
}
