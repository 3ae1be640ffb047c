import { KM_A_DEGREE, radians, type Bounds, type Position } from '@dive/core/geo';
import { roundedBox } from '../../../api/src/places/boxes';

/** How far off its coasts a country or region is dived. */
const COASTAL_WATERS_KM = 25;

export const pointBox = ({ lat, lon }: Position): Bounds => [lon, lat, lon, lat];

export function union(boxes: Bounds[]): Bounds {
  return boxes.reduce((one, other) => [
    Math.min(one[0], other[0]),
    Math.min(one[1], other[1]),
    Math.max(one[2], other[2]),
    Math.max(one[3], other[3]),
  ]);
}

/** The same meridian, within 180° of `near`. */
function unwrap(lon: number, near = 0): number {
  return lon - 360 * Math.round((lon - near) / 360);
}

/** Adds a margin to a box whose longitudes may run past ±180°, and brings them back within. */
function widen([west, south, east, north]: Bounds, km: number): Bounds {
  const up = km / KM_A_DEGREE;
  const across = up / Math.cos(radians((south + north) / 2));
  const [bottom, top] = [Math.max(-90, south - up), Math.min(90, north + up)];
  if (east - west + 2 * across >= 360) return roundedBox([-180, bottom, 180, top]);
  return roundedBox([unwrap(west - across), bottom, unwrap(east + across), top]);
}

function gapKm(one: Bounds, other: Bounds): number {
  const across = Math.max(0, one[0] - other[2], other[0] - one[2]);
  const up = Math.max(0, one[1] - other[3], other[1] - one[3]);
  return Math.hypot(across * Math.cos(radians((other[1] + other[3]) / 2)), up) * KM_A_DEGREE;
}

/**
 * The box around a home and every part that a chain of hops within reach leads to. Parts beyond
 * that are left out, since one far island would turn a country into an ocean.
 */
export function extentFrom(home: Position, parts: Bounds[], reachKm: number): Bounds {
  let box = pointBox(home);
  let rest = parts.map(([west, south, east, north]): Bounds => {
    const middle = (west + east) / 2;
    const shift = unwrap(middle, home.lon) - middle;
    return [west + shift, south, east + shift, north];
  });
  for (;;) {
    const reached = new Set(rest.filter((part) => gapKm(box, part) <= reachKm));
    if (reached.size === 0) return widen(box, COASTAL_WATERS_KM);
    box = union([box, ...reached]);
    rest = rest.filter((part) => !reached.has(part));
  }
}
