import { ACTIVITY_TYPES } from '@dive/core/activities';
import { latitude, longitude, text } from '@dive/core/contract';
import { SORTS } from '@dive/core/discover';
import { countryCode } from '@dive/core/places';
import { useMemo } from 'react';
import * as z from 'zod';
import { createDeviceStore } from '@/stores/device-store';
import { useUserId } from '@/stores/session';
import { dateChoice } from './date-choice';
import { FLAG_NAMES, FLAGS } from './flags';

const extent = z.tuple([longitude, latitude, longitude, latitude]);

/**
 * Where a search looks: around a `place` or the `device`, or in an `area` of the map. An area and a
 * large place have an extent, which holds the results while no radius is set. A country's
 * extent only frames the map: its code decides the results.
 */
export const where = z.object({
  kind: z.enum(['place', 'device', 'area']),
  label: text(200).catch(''),
  lat: latitude,
  lon: longitude,
  extent: extent.nullable().catch(null),
  country: countryCode.optional().catch(undefined),
});
export type Where = z.output<typeof where>;

/** The one query behind the list and the map. A part that is damaged falls back to its default. */
export const search = z.object({
  where: where.nullable().catch(null),
  radiusKm: z.number().min(1).max(20_000).nullable().catch(null),
  text: text(100).catch(''),
  dates: dateChoice.nullable().catch(null),
  types: z.array(z.enum(ACTIVITY_TYPES)).catch([]),
  flags: z.array(z.enum(FLAG_NAMES)).catch([]),
  sort: z.enum(SORTS).catch('soonest'),
  view: z.enum(['list', 'map']).catch('list'),
});
export type Search = z.output<typeof search>;

export const useStoredSearch = createDeviceStore('discover', search);

/** Personal filters rest while nobody is signed in. */
export function inForce(stored: Search, isGuest: boolean): Search {
  return { ...stored, flags: stored.flags.filter((flag) => !(isGuest && FLAGS[flag].personal)) };
}

export function useSearch(): Search {
  const stored = useStoredSearch();
  const isGuest = !useUserId();
  return useMemo(() => inForce(stored, isGuest), [stored, isGuest]);
}

export function countFilters({ radiusKm, dates, types, flags }: Search): number {
  return [radiusKm, dates, types.length].filter(Boolean).length + flags.length;
}
