import { distanceKm, type Bounds } from '@dive/core/geo';
import type { Place } from '@dive/core/places';
import { afterSignIn } from '@/stores/session';
import { FLAGS, type Flag } from './flags';
import { remember } from './memory';
import { useStoredSearch, type Search, type Where } from './search';

/** About a day trip. */
const DEFAULT_RADIUS_KM = 100;

export const NO_FILTERS: Partial<Search> = { radiusKm: null, dates: null, types: [], flags: [] };

export function changeSearch(changes: Partial<Search>): void {
  useStoredSearch.setState(changes);
}

export function toggled<Value>(values: Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}

export function toggleFlag(flag: Flag, flags: Flag[]): void {
  const toggle = (): void => changeSearch({ flags: toggled(flags, flag) });
  (FLAGS[flag].personal ? afterSignIn(toggle) : toggle)();
}

/** A country is searched by its code; a region or a sea within its extent; a town or a reef by radius. */
export function whereOf({ label, kind, lat, lon, extent, country }: Place): Where {
  const [west, south, east, north]: Bounds = extent;
  const acrossKm = distanceKm({ lat: south, lon: west }, { lat: north, lon: east });
  const isLarge = kind === 'country' || (kind !== 'town' && acrossKm > 2 * DEFAULT_RADIUS_KM);
  const where: Where = { kind: 'place', label, lat, lon, extent: isLarge ? extent : null };
  return kind === 'country' && country ? { ...where, country } : where;
}

export function lookIn(where: Where | null): void {
  useStoredSearch.setState(({ radiusKm, sort }) => {
    const isPoint = where && !where.extent;
    return {
      where,
      radiusKm: isPoint ? (radiusKm ?? DEFAULT_RADIUS_KM) : null,
      sort: isPoint ? sort : 'soonest',
    };
  });
}

export function searchPlace(where: Where): void {
  remember({ where, text: '' });
  changeSearch({ text: '' });
  lookIn(where);
}

export function searchWords(text: string): void {
  if (text) remember({ where: null, text });
  changeSearch({ text });
}
