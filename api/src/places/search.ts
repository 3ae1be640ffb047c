import type { Place } from '@dive/core/places';

/** The places that a diver may mean by that text, best first. */
export function searchPlaces(_query: string, _limit = 10): Place[] {
  return [];
}
