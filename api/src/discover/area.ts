import type { Filters } from '@dive/core/discover';
import { boxAround, distanceKm, KM_A_DEGREE, type Bounds } from '@dive/core/geo';
import { boundsOfCells, widthOf, WORLD, type Cell } from './grid';

export type Area = Pick<Filters, 'bounds' | 'near' | 'radiusKm'>;

const sizeOf = (bounds: Bounds): number => widthOf(bounds) * (bounds[3] - bounds[1]);

/** A box that holds all of the area. */
export function reachOf({ bounds, near, radiusKm }: Area): Bounds {
  if (!near || radiusKm === undefined) return bounds ?? WORLD;
  const circle = boxAround(near, radiusKm);
  return bounds && sizeOf(bounds) < sizeOf(circle) ? bounds : circle;
}

type Overlap = 'none' | 'part' | 'all';

function boxOverlap(bounds: Bounds, [west, south, east, north]: Bounds): Overlap {
  if (north < bounds[1] || south > bounds[3]) return 'none';
  const crosses = bounds[0] > bounds[2];
  const either = (a: boolean, b: boolean): boolean => (crosses ? a || b : a && b);
  if (!either(east >= bounds[0], west <= bounds[2])) return 'none';
  const holdsWidth = either(west >= bounds[0], east <= bounds[2]);
  return holdsWidth && south >= bounds[1] && north <= bounds[3] ? 'all' : 'part';
}

/** How much of the cell is in the area. In doubt, `part`. */
export function overlapOf({ bounds, near, radiusKm }: Area, cell: Cell, size: number): Overlap {
  const box = boundsOfCells(cell, cell, size);
  const inBounds = boxOverlap(bounds ?? WORLD, box);
  if (inBounds === 'none' || !near || radiusKm === undefined) return inBounds;
  const middle = { lat: (box[1] + box[3]) / 2, lon: (box[0] + box[2]) / 2 };
  const [away, halfDiagonal] = [distanceKm(near, middle), size * KM_A_DEGREE * 0.71];
  if (away - halfDiagonal > radiusKm) return 'none';
  return away + halfDiagonal < radiusKm ? inBounds : 'part';
}
