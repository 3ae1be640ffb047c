import { longitudeSpan } from '@dive/core/basemap';
import { contains, wrapLongitude, type Bounds, type Position } from '@dive/core/geo';

/** In degrees. A map stops zooming out once the poles are in sight, which leaves a phone this much. */
export const WIDEST_ON_PHONE = 140;

/** The narrowest box around as many of the positions as fit that many degrees of longitude. */
export function boxAroundMost(positions: Position[], widest: number): Bounds | undefined {
  const choices = positions.map(({ lon: west }) => {
    const reach: Bounds = [west, -90, wrapLongitude(west + widest), 90];
    const held = positions.filter((position) => contains(reach, position));
    const width = Math.max(...held.map(({ lon }) => longitudeSpan([west, 0, lon, 0])));
    const lats = held.map(({ lat }) => lat);
    const box: Bounds = [west, Math.min(...lats), wrapLongitude(west + width), Math.max(...lats)];
    return { count: held.length, width, box };
  });
  return choices.sort((a, b) => b.count - a.count || a.width - b.width)[0]?.box;
}
