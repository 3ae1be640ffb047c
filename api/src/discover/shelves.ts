import { DAY_MS, HOUR_MS } from '@dive/core/time';
import { sql, type SQL } from 'drizzle-orm';
import { given, unseen, type Values } from '../platform/database/statements';
import { reachOf } from './area';
import { inCountry, matches, type Criteria } from './criteria';
import { cellKey, cellsTouching, finestSize, type Cell, type CellSize } from './grid';
import { isActivity, LANE_DAYS, LANES, shelfColumn, SITE_CATEGORY, SITE_LANE } from './tables';

/** Where to look for listings: some cells of one size, or with no size the whole world. */
export interface Cover {
  size: CellSize | undefined;
  cells: Cell[];
}

/** For a query that reads every match: finer cells hold less that lies outside the area. */
export const CELLS_TO_READ = 100;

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

const allOf = (conditions: SQL[]): SQL => sql.join(conditions, sql` and `);

/** The listings on one of `eachShelf` that match and meet `also`, as one range of one index. */
export function onShelf({ country, extra }: Criteria, { size }: Cover, ...also: SQL[]): SQL {
  // The world's shelves have a second index, by country.
  const shelved = country ? sql`= shelf and ${inCountry}` : sql`= shelf`;
  return sql`from listings where ${sql.raw(shelfColumn(size))} ${shelved}
    and start_at >= to_timestamp((${given('earliest', 'float8[]')})[shelf % ${sql.raw(`${LANES}`)} + 1])
    and start_at < to_timestamp(${unseen('latest', 'float8')})
    and coalesce(${allOf([matches, ...also, ...extra])}, false)`;
}

/** In degrees. Shelves of larger cells may hold many more listings than have a word. */
const LARGEST_NARROW_CELL = 2;

/** Whether the trigram index may be a quicker way in than the shelves. */
export const mayGoByWords = ({ wordCount }: Criteria, { size }: Cover): boolean =>
  wordCount > 0 && (!size || size > LARGEST_NARROW_CELL);

const isPlannedEachTime = (criteria: Criteria, cover: Cover): boolean =>
  criteria.shape === null || mayGoByWords(criteria, cover);

/** The name that a statement on `listingsIn` is prepared under, if one plan serves every call. */
export function shapeOf(purpose: string, criteria: Criteria, cover: Cover): string | null {
  if (isPlannedEachTime(criteria, cover)) return null;
  return `${purpose}_${shelfColumn(cover.size)}_${criteria.shape}`;
}

/** Every filter, for a query that does not go by the shelves. */
export const everyFilter = ({ country, extra }: Criteria): SQL =>
  allOf([matches, ...(country ? [inCountry] : []), ...extra]);

/** A subquery of the matching listings, in no order. */
export function listingsIn(criteria: Criteria, cover: Cover): SQL {
  const columns = sql`id, start_at, lat, lon`;
  if (!isPlannedEachTime(criteria, cover)) {
    return sql`(select shelved.* from ${eachShelf}, lateral (select ${columns} ${onShelf(criteria, cover)} offset 0) shelved) found`;
  }
  const shelved = sql`${sql.raw(shelfColumn(cover.size))} = any (${given('shelves', 'int[]')})`;
  const conditions = [isActivity, everyFilter(criteria), ...(cover.size ? [shelved] : [])];
  return sql`(select ${columns} from listings where ${allOf(conditions)}) found`;
}
