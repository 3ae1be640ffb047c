import { sql, type SQL } from 'drizzle-orm';
import { jsonRows, type Db } from '../platform/database';
import { given, run, unseen } from '../platform/database/statements';
import { FIRST_DAY, inCategories, inCountry, LAST_DAY, onDays, type Criteria } from './criteria';
import { cellKey, cellKeySql, cellOfKey, CELL_SIZES, type Cell, type CellSize } from './grid';
import { groupColumns, type Group } from './groups';
import { listingChanges, SITE_CATEGORY } from './tables';

const PERIOD_DAYS = 32;
/** The `firstDay` of the tally that holds every date. */
const ALWAYS = -1_000_000;
const FOLD_LOCK = 0x74616c79;

const runningCounts = (day: string): string =>
  `case when first_day <> ${ALWAYS} then array[${Array.from(
    { length: PERIOD_DAYS + 1 },
    (_, offset) => `coalesce(sum(weight) filter (where ${day} < ${offset}), 0)`,
  ).join()}]::int[] end`;

const addCounts = (column: string): string =>
  `${column} = (select array_agg(had + more) from unnest(tallies.${column}, excluded.${column}) pair (had, more))`;

const FOLD = sql.raw(`with taken as (delete from listing_changes returning *)
  insert into tallies (size, cell, first_day, category, country, total, lat_sum, lon_sum, west, south, east, north, begun, ended)
  select size, cell, first_day, category, country, sum(weight), sum(lat * weight), sum(lon * weight),
    min(lon) filter (where weight > 0), min(lat) filter (where weight > 0),
    max(lon) filter (where weight > 0), max(lat) filter (where weight > 0),
    ${runningCounts('begins')}, ${runningCounts('ends')}
  from (
    select size, ${cellKeySql('size')} as cell, first_day, category, weight, lat, lon,
      coalesce(country, '') as country, start_day - first_day as begins, end_day - first_day as ends
    from taken, unnest(array[${CELL_SIZES.join()}]::float8[]) size, lateral (
      select ${ALWAYS} as first_day union all
      select generate_series(start_day & -${PERIOD_DAYS}, end_day, ${PERIOD_DAYS}) where category <> ${SITE_CATEGORY}
    ) periods offset 0
  ) filed
  group by size, cell, first_day, category, country
  on conflict (size, cell, first_day, category, country) do update set total = tallies.total + excluded.total,
    lat_sum = tallies.lat_sum + excluded.lat_sum, lon_sum = tallies.lon_sum + excluded.lon_sum,
    west = least(tallies.west, excluded.west), south = least(tallies.south, excluded.south),
    east = greatest(tallies.east, excluded.east), north = greatest(tallies.north, excluded.north),
    ${addCounts('begun')}, ${addCounts('ended')}`);

/** Moves the noted changes into the tallies. Counts are right before and after; this keeps them quick. */
export async function foldChanges(db: Db): Promise<void> {
  if ((await db.$count(listingChanges)) === 0) return;
  await db.transaction(async (tx) => {
    await tx.execute(sql`select pg_advisory_xact_lock(${FOLD_LOCK})`);
    await tx.execute(FOLD);
    await tx.execute(sql`delete from tallies where total = 0`);
  });
}

const inKinds = sql`${inCategories} and (${unseen('country', 'text')} is null or ${inCountry})`;

function stored(isDated: boolean): SQL {
  const [from, to] = [unseen('fromDay', 'int'), unseen('toDay', 'int')];
  const days = sql.raw(`${PERIOD_DAYS}`);
  // One that runs over several periods counts in the first of them that the dates touch.
  const count = sql`begun[least(${to} - first_day + 1, ${days}) + 1]
    - case when first_day <= ${from} then ended[${from} - first_day + 1] else begun[1] end`;
  const periods = sql`first_day > ${from} - ${days} and first_day <= ${to}`;
  return sql`select held.* from unnest(${unseen('cells', 'int[]')}) wanted, lateral (
    select cell, ${isDated ? count : sql`total`} as count, total, lat_sum, lon_sum, west, south, east, north
    from tallies where size = ${unseen('size', 'float8')} and cell = wanted
      and ${isDated ? periods : sql.raw(`first_day = ${ALWAYS}`)} and coalesce(${inKinds}, false)
    offset 0) held`;
}

/** What the tallies have yet to learn: noted changes, and activities that have only just ended. */
const unstored = sql`select cell, weight, came::int, coalesce(came_lat, 0), coalesce(came_lon, 0),
    came_lon, came_lat, came_lon, came_lat
  from (
    select *, ${sql.raw(cellKeySql('size'))} as cell, weight > 0 as came,
      case when weight > 0 then lat end as came_lat, case when weight > 0 then lon end as came_lon
    from (select ${unseen('size', 'float8')} as size) grid, (
      select weight, category, lat, lon, start_day, end_day, country from listing_changes union all
      select -1, category, lat, lon, start_day, end_day, country from listings
      where end_at > (select timestamptz '-infinity') and end_at <= ${unseen('now', 'timestamptz')}
    ) changes
  ) filed
  where coalesce(${inKinds} and ${onDays} and cell = any (${given('cells', 'int[]')}), false)`;

/**
 * The listings in whole cells, without reading them; only type, spots, dates and country are applied.
 * Each count is exact. The middle and the box may also reflect others in the cell.
 */
export async function talliedGroups(
  db: Db,
  { values }: Criteria,
  size: CellSize,
  cells: Cell[],
): Promise<Group[]> {
  if (cells.length === 0) return [];
  const isDated = values.fromDay > FIRST_DAY || values.toDay < LAST_DAY;
  const rows = await run(
    db,
    isDated ? 'tallies_on_days' : 'tallies',
    () =>
      jsonRows(
        { key: sql<number>`cell`, ...groupColumns },
        sql`from (
        select cell, sum(count)::int as count,
          sum(lat_sum) / sum(total) as lat, sum(lon_sum) / sum(total) as lon,
          min(west) as west, min(south) as south, max(east) as east, max(north) as north
        from (${stored(isDated)} union all ${unstored}) parts
        group by cell having sum(count) > 0) groups`,
      ),
    values,
    { size, cells: `{${cells.map(cellKey).join()}}` },
  );
  return rows.map((row) => Object.assign(row, cellOfKey(row.key)));
}
