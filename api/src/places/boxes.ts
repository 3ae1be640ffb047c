import { boxAround, type Bounds, type Position } from '@dive/core/geo';

/** To about 100 m, since extents stand in links. */
export function roundedBox(box: Bounds): Bounds {
  return box.map((degrees) => Math.round(degrees * 1000) / 1000) as Bounds;
}

export function extentAround(position: Position, radiusKm: number): Bounds {
  return roundedBox(boxAround(position, radiusKm));
}
