import { DAY_MS, HOUR_MS } from '@dive/core/time';
import { sql, type SQL } from 'drizzle-orm';
import { given, unseen, type Values } from '../platform/database/statements';
import { reachOf } from './area';
import { matches, type Criteria } from './criteria';
import { cellKey, cellsTouching, finestSize, type Cell, type CellSize } from './grid';
import { isActivity, LANE_DAYS, LANES, shelfColumn, SITE_CATEGORY, SITE_LANE } from './tables';

/** Where to look for listings: some cells of one size, or with no size the whole world. */
export interface Cover {
  size: CellSize | undefined;
  cells: Cell[];
}

export function coverOf({ area }: Criteria, cellLimit: number): Cover {
  const reach = reachOf(area);
  const size = finestSize(reach, cellLimit);
  return { size, cells: size ? cellsTouching(reach, size) : [] };
}

const ACTIVITY_LANES = LANE_DAYS.map((_, lane) => lane);

// A local day is at most this far from the same day in UTC.
const ZONE_MS = 15 * HOUR_MS;

/** The values that `onShelf` and `listingsIn` need beside the criteria's. Activities that start before `notBefore` are passed over. */
export function shelfValues(
  { values }: Criteria,
  { size, cells }: Cover,
  notBefore = -Infinity,
): Values {
  const lanes = values.categories === SITE_CATEGORY ? [SITE_LANE] : ACTIVITY_LANES;
  const shelves = [];
  for (const key of size ? cells.map(cellKey) : [0]) {
    for (const lane of lanes) shelves.push(key * LANES + lane);
  }
  const earliest = [...LANE_DAYS, 0].map(
    (days) => Math.max(notBefore, (values.fromDay - days) * DAY_MS - ZONE_MS) / 1000,
  );
  return {
    shelves: `{${shelves.join()}}`,
    earliest: `{${earliest.join()}}`,
    latest: ((values.toDay + 1) * DAY_MS + ZONE_MS) / 1000,
  };
}

export const eachShelf = sql`unnest(${unseen('shelves', 'int[]')}) shelf`;

export const allOf = (conditions: SQL[]): SQL => sql.join(conditions, sql` and `);

/** The listings on one of `eachShelf` that match and meet the conditions, as one range of one index. */
export function onShelf({ size }: Cover, conditions: SQL[]): SQL {
  return sql`from listings where ${sql.raw(shelfColumn(size))} = shelf
    and start_at >= to_timestamp((${given('earliest', 'float8[]')})[shelf % ${sql.raw(`${LANES}`)} + 1])
    and start_at < to_timestamp(${unseen('latest', 'float8')})
    and coalesce(${allOf([matches, ...conditions])}, false)`;
}

/** In degrees. Shelves of larger cells may hold many more listings than a word's or a country's index. */
const LARGEST_NARROW_CELL = 2;

/** The name that a statement on `listingsIn` is prepared under. Null if the planner picks the index for each call. */
export function shapeOf(purpose: string, criteria: Criteria, { size }: Cover): string | null {
  const isWide = !size || size > LARGEST_NARROW_CELL;
  if (criteria.shape === null || (criteria.hasOwnIndex && isWide)) return null;
  return `${purpose}_${shelfColumn(size)}_${criteria.shape}`;
}

/** A subquery of the matching listings, in no order. */
export function listingsIn(criteria: Criteria, cover: Cover): SQL {
  const { extra } = criteria;
  const columns = sql`id, start_at, lat, lon`;
  if (shapeOf('', criteria, cover)) {
    return sql`(select shelved.* from ${eachShelf}, lateral (select ${columns} ${onShelf(cover, extra)} offset 0) shelved) found`;
  }
  const shelved = sql`${sql.raw(shelfColumn(cover.size))} = any (${given('shelves', 'int[]')})`;
  const conditions = [isActivity, matches, ...extra, ...(cover.size ? [shelved] : [])];
  return sql`(select ${columns} from listings where ${allOf(conditions)}) found`;
}
