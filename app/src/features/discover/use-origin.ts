import { useStoredSearch, type Where } from './search';

/** What distances are measured from: the searched town or the device, never a country's middle. */
export function useOrigin(): Where | null {
  return useStoredSearch(({ where, radiusKm, sort }) =>
    where && (!where.extent || radiusKm || sort === 'nearest') ? where : null,
  );
}
