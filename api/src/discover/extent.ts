import type { Bounds } from '@dive/core/geo';
import type { Context } from '../platform/context';
import { criteriaOf } from './criteria';
import { CELL_SIZES, WORLD } from './grid';
import { survey } from './survey';

/** The narrowest box around all listed activities, which may lie across 180°. */
export async function upcomingExtent({ db, now }: Context): Promise<Bounds | null> {
  const grid = { bounds: WORLD, size: CELL_SIZES[0], exactUpTo: 500 };
  const groups = await survey(db, criteriaOf({}, null, now()), grid);
  if (groups.length === 0) return null;

  // The box leaves out the widest stretch of longitudes with nothing in it.
  let widest = { width: -1, west: -180, east: 180 };
  let reached = Math.max(...groups.map(({ east }) => east));
  for (const [place, { west, east }] of groups.sort((a, b) => a.west - b.west).entries()) {
    const width = west - reached + (place === 0 ? 360 : 0);
    if (width > widest.width) widest = { width, west, east: reached };
    reached = place === 0 ? east : Math.max(reached, east);
  }
  const south = Math.min(...groups.map((group) => group.south));
  const north = Math.max(...groups.map((group) => group.north));
  return [widest.west, south, widest.east, north];
}
