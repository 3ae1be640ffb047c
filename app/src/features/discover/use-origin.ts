import type { Position } from '@dive/core/geo';
import { useStoredSearch } from './search';

/** What distances are measured from: the searched town or the device, never a country's middle. */
export function useOrigin(): Position | null {
  return useStoredSearch(({ where, radiusKm, sort }) =>
    where && (!where.extent || radiusKm || sort === 'nearest') ? where : null,
  );
}
