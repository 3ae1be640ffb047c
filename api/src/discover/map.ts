import { MAX_MARKERS, type MapMarkers, type MapQuery, type Marker } from '@dive/core/discover';
import { radians, wrapLongitude, type Bounds } from '@dive/core/geo';
import type { Context } from '../platform/context';
import { criteriaOf, siteCriteria } from './criteria';
import { CELL_SIZES, mostCells, widenToCells, widthOf } from './grid';
import { absorb, type Group } from './groups';
import { survey } from './survey';

const SMALLEST_CELL = 2 ** -14;
/** Items within this many degrees, about 50 m, are on one point: no zoom would part their pins. */
const ONE_POINT = 5e-4;
/** In cells: how close markers may come before they join. A site's dot is the smaller. */
const ROOM = { activity: 0.75, site: 0.45 };

interface Gathering extends Group {
  key: string;
  siteCount: number;
}

/** A cell gives at most two markers: one of activities and one of sites. */
function cellSizeFor(bounds: Bounds): number {
  let size: number = CELL_SIZES[0];
  while (size > SMALLEST_CELL && mostCells(bounds, size / 2) <= MAX_MARKERS / 2) size /= 2;
  return size;
}

function gatherings(groups: Group[], size: number, layer: keyof typeof ROOM): Gathering[] {
  return groups
    .sort((a, b) => b.count - a.count || a.column - b.column || a.row - b.row)
    .map((group) =>
      Object.assign(group, {
        key: `${layer}/${size}/${group.column}/${group.row}`,
        siteCount: layer === 'site' ? group.count : 0,
        // Sums of positions round, and must not carry a marker off its point or off the map.
        lat: Math.min(group.north, Math.max(group.south, group.lat)),
        lon: Math.min(group.east, Math.max(group.west, group.lon)),
      }),
    );
}

/** Joins each to an earlier one that it would overlap on the screen. */
function joinOverlapping(all: Gathering[], size: number): Gathering[] {
  const kept: Gathering[] = [];
  for (const next of all) {
    const wide = size * (next.siteCount > 0 ? ROOM.site : ROOM.activity);
    const tall = wide * Math.cos(radians(next.lat));
    const host = kept.find(
      ({ lat, lon }) =>
        Math.abs(lat - next.lat) <= tall && Math.abs(wrapLongitude(lon - next.lon)) <= wide,
    );
    if (host) {
      absorb(host, next);
      host.siteCount += next.siteCount;
    } else kept.push(next);
  }
  return kept;
}

function toMarker(gathering: Gathering): Marker {
  const { key, count, siteCount, lone, lat, lon, west, south, east, north } = gathering;
  if (count === 1 && lone) return { kind: 'pin', key: lone.id, lat, lon, ...lone };
  const bounds: Bounds = [west, south, east, north];
  return {
    kind: widthOf(bounds) <= ONE_POINT && north - south <= ONE_POINT ? 'stack' : 'cluster',
    key,
    lat,
    lon,
    activityCount: count - siteCount,
    siteCount,
    type: count - siteCount === 1 && lone?.type !== 'site' ? lone?.type : undefined,
    bounds,
  };
}

export async function mapMarkers(
  context: Context,
  viewerId: string | null,
  query: MapQuery,
): Promise<MapMarkers> {
  const { db } = context;
  const now = context.now();
  const size = cellSizeFor(query.bounds);
  const bounds = widenToCells(query.bounds, size);
  const grid = { bounds, size, exactUpTo: 4 };
  const [activities, sites] = await Promise.all([
    survey(db, criteriaOf({ ...query, bounds }, viewerId, now), grid),
    query.sites ? survey(db, siteCriteria(bounds, now), grid) : [],
  ]);
  const all = [...gatherings(activities, size, 'activity'), ...gatherings(sites, size, 'site')];
  return { markers: joinOverlapping(all, size).map(toMarker), bounds };
}
