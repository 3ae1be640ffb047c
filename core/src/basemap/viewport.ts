import { wrapLongitude, type Bounds, type Position } from '../geo';
import { project, unproject } from './mercator';

/** The world's width at zoom 0, in points. */
const WORLD_SIZE = 512;

export const MAX_MAP_ZOOM = 17;

export interface Size {
  width: number;
  height: number;
}

/** Degrees from the west edge eastwards to the east edge. */
export function longitudeSpan([west, , east]: Bounds): number {
  return east >= west ? east - west : east - west + 360;
}

/** Brings what a map reports, which runs past 180° as the map is panned, into the API's form. */
export function normaliseBounds(shown: Bounds): Bounds {
  const [west, south, east, north] = shown;
  const [bottom, top] = [Math.max(south, -90), Math.min(north, 90)];
  if (longitudeSpan(shown) >= 360) return [-180, bottom, 180, top];
  return [wrapLongitude(west), bottom, wrapLongitude(east), top];
}

/** The middle of a box, and the closest zoom at which all of it fits that size. */
export function fitBounds(bounds: Bounds, size: Size): { center: Position; zoom: number } {
  const [west, south, , north] = bounds;
  const width = longitudeSpan(bounds) / 360;
  const corner = project({ lat: north, lon: west });
  const height = project({ lat: south, lon: west }).y - corner.y;
  const { lat, lon } = unproject({ x: corner.x + width / 2, y: corner.y + height / 2 });
  const scale = Math.min(size.width / width, size.height / height) / WORLD_SIZE;
  return {
    center: { lat, lon: wrapLongitude(lon) },
    zoom: Math.min(Math.log2(scale), MAX_MAP_ZOOM),
  };
}

/** The position that many points east and south of another, at that zoom. */
export function shifted(from: Position, zoom: number, east: number, south: number): Position {
  const { x, y } = project(from);
  const size = WORLD_SIZE * 2 ** zoom;
  return unproject({ x: x + east / size, y: Math.max(0, Math.min(1, y + south / size)) });
}
