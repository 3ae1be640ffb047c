import { radians, type Bounds, type Position } from '../geo';

/** Web Mercator ends here, which makes the world square. */
const EDGE_LATITUDE = 85.051129;

/** A place on the square world: from 0 to 1, eastwards and southwards. */
interface WorldPoint {
  x: number;
  y: number;
}

export interface Tile {
  z: number;
  x: number;
  y: number;
}

export function project({ lat, lon }: Position): WorldPoint {
  const drawn = Math.max(-EDGE_LATITUDE, Math.min(EDGE_LATITUDE, lat));
  return { x: lon / 360 + 0.5, y: 0.5 - Math.atanh(Math.sin(radians(drawn))) / (2 * Math.PI) };
}

export function unproject({ x, y }: WorldPoint): Position {
  return { lat: (Math.atan(Math.sinh(Math.PI * (1 - 2 * y))) * 180) / Math.PI, lon: x * 360 - 180 };
}

export function tileBounds({ z, x, y }: Tile): Bounds {
  const northWest = unproject({ x: x / 2 ** z, y: y / 2 ** z });
  const southEast = unproject({ x: (x + 1) / 2 ** z, y: (y + 1) / 2 ** z });
  return [northWest.lon, southEast.lat, southEast.lon, northWest.lat];
}
