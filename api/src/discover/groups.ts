import type { ActivityType } from '@dive/core/activities';
import { sql } from 'drizzle-orm';
import { activities } from '../activities/tables';
import { jsonRows, type Db } from '../platform/database';
import { given, run } from '../platform/database/statements';
import { sites } from '../sites/tables';
import type { Criteria } from './criteria';
import type { Cell } from './grid';
import { listingsIn, shapeOf, shelfValues, type Cover } from './shelves';

interface Lone {
  id: string;
  type: ActivityType | 'site';
  name: string;
}

/** The matching listings in one cell: their number, their middle and a box around them. */
export interface Group extends Cell {
  count: number;
  lat: number;
  lon: number;
  west: number;
  south: number;
  east: number;
  north: number;
  /** Set if the group was read from the listings, and has only this one. */
  lone?: Lone | null;
}

export const groupColumns = {
  count: sql<number>`count`,
  lat: sql<number>`lat`,
  lon: sql<number>`lon`,
  west: sql<number>`west`,
  south: sql<number>`south`,
  east: sql<number>`east`,
  north: sql<number>`north`,
};

const lone = sql<Lone | null>`case when count = 1 then coalesce(
  (select json_build_object('id', id, 'type', type, 'name', title) from ${activities} where id = any_id),
  (select json_build_object('id', id, 'type', 'site', 'name', name) from ${sites} where id = any_id)) end`;

/** Reads the matching listings under the cover, and groups them in cells of any size. */
export async function readGroups(
  db: Db,
  criteria: Criteria,
  cover: Cover,
  groupSize: number,
): Promise<Group[]> {
  if (cover.size && cover.cells.length === 0) return [];
  const size = given('groupSize', 'float8');
  return run(
    db,
    shapeOf('groups', criteria, cover),
    () =>
      jsonRows(
        { column: sql<number>`x`, row: sql<number>`y`, ...groupColumns, lone },
        sql`from (
        select floor(lon / ${size})::int as x, floor(lat / ${size})::int as y, count(*)::int as count,
          sum(lat) / count(*) as lat, sum(lon) / count(*) as lon, (array_agg(id))[1] as any_id,
          min(lon) as west, min(lat) as south, max(lon) as east, max(lat) as north
        from ${listingsIn(criteria, cover)} group by 1, 2) groups`,
      ),
    criteria.values,
    shelfValues(criteria, cover),
    { groupSize },
  );
}

const isWestOf = (a: number, b: number): boolean => (Math.abs(a - b) > 180 ? a > b : a < b);

/** Widens `into` to hold `other` too, across 180° if need be. It keeps its cell and its middle. */
export function absorb(into: Group, other: Group): void {
  into.count += other.count;
  if (isWestOf(other.west, into.west)) into.west = other.west;
  into.south = Math.min(into.south, other.south);
  if (isWestOf(into.east, other.east)) into.east = other.east;
  into.north = Math.max(into.north, other.north);
}
