export interface Position {
  lat: number;
  lon: number;
}

/** West, south, east, north. West is greater than east for a box across 180°. */
export type Bounds = [west: number, south: number, east: number, north: number];

export const EARTH_RADIUS_KM = 6371.0088;

export const radians = (degrees: number): number => (degrees * Math.PI) / 180;

export const KM_A_DEGREE = radians(EARTH_RADIUS_KM);

export function wrapLongitude(lon: number): number {
  return Math.abs(lon) <= 180 ? lon : ((((lon + 180) % 360) + 360) % 360) - 180;
}

/** The smallest box that holds the circle, with a hair's margin for rounding. */
export function boxAround({ lat, lon }: Position, radiusKm: number): Bounds {
  const reach = radiusKm / KM_A_DEGREE + 1e-6;
  const [south, north] = [Math.max(-90, lat - reach), Math.min(90, lat + reach)];
  if (south === -90 || north === 90) return [-180, south, 180, north];
  const sideways = Math.asin(Math.sin(radians(reach)) / Math.cos(radians(lat))) / radians(1);
  return [wrapLongitude(lon - sideways), south, wrapLongitude(lon + sideways), north];
}

/** Along the great circle. */
export function distanceKm(from: Position, to: Position): number {
  const haversine =
    Math.sin(radians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(radians(from.lat)) *
      Math.cos(radians(to.lat)) *
      Math.sin(radians(to.lon - from.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export function contains([west, south, east, north]: Bounds, { lat, lon }: Position): boolean {
  const withinLongitudes = west <= east ? lon >= west && lon <= east : lon >= west || lon <= east;
  return withinLongitudes && lat >= south && lat <= north;
}
