import { EARTH_RADIUS_KM, radians, type Bounds, type Position } from '@dive/core/geo';

export const KM_PER_DEGREE = radians(EARTH_RADIUS_KM);

/** The same meridian, within 180° of `near`. */
export function unwrap(lon: number, near = 0): number {
  return lon - 360 * Math.round((lon - near) / 360);
}

const rounded = (degrees: number): number => Math.round(degrees * 1000) / 1000;

/** Adds a margin to a box whose longitudes may run past ±180°, and brings them back within. */
export function widen([west, south, east, north]: Bounds, km: number): Bounds {
  const up = km / KM_PER_DEGREE;
  const across = up / Math.cos(radians((south + north) / 2));
  const [bottom, top] = [rounded(Math.max(-90, south - up)), rounded(Math.min(90, north + up))];
  if (east - west + 2 * across >= 360) return [-180, bottom, 180, top];
  return [rounded(unwrap(west - across)), bottom, rounded(unwrap(east + across)), top];
}

export function boxAround({ lat, lon }: Position, radiusKm: number): Bounds {
  return widen([lon, lat, lon, lat], radiusKm);
}
