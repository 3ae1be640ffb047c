export interface Position {
  lat: number;
  lon: number;
}

/** West, south, east, north. West is greater than east for a box across 180°. */
export type Bounds = [west: number, south: number, east: number, north: number];

export const EARTH_RADIUS_KM = 6371.0088;

export const radians = (degrees: number): number => (degrees * Math.PI) / 180;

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
