import type { Filters } from '@dive/core/discover';
import { sql } from 'drizzle-orm';
import type { Context } from '../platform/context';
import type { Db } from '../platform/database';
import { holdsCell } from './area';
import { criteriaOf, type Criteria } from './criteria';
import { TALLIED_SIZES } from './grid';
import { coverOf, listingsIn, shapeOf, shelfValues, type Cover } from './shelves';
import { run } from './statements';
import { talliedGroups } from './tallies';

async function countRows(db: Db, criteria: Criteria, cover: Cover): Promise<number> {
  if (cover.size && cover.cells.length === 0) return 0;
  return run(
    db,
    shapeOf('count', criteria, cover),
    () => sql<number>`(select count(*)::int from ${listingsIn(criteria, cover)})`,
    criteria.values,
    shelfValues(criteria, cover),
  );
}

/** Cells wholly inside the area come from the tallies; only those on its edge are read. */
export async function countActivities(
  { db, now }: Context,
  viewerId: string | null,
  filters: Filters,
): Promise<number> {
  const criteria = criteriaOf(filters, viewerId, now());
  if (criteria.extra.length > 0) return countRows(db, criteria, coverOf(criteria, 12));
  const { size, cells } = coverOf(criteria, 200);
  if (!size || !TALLIED_SIZES.includes(size)) return countRows(db, criteria, coverOf(criteria, 30));

  const inner = new Set(cells.filter((cell) => holdsCell(filters, cell, size)));
  const [groups, onEdge] = await Promise.all([
    talliedGroups(db, criteria, size, [...inner]),
    countRows(db, criteria, { size, cells: cells.filter((cell) => !inner.has(cell)) }),
  ]);
  return groups.reduce((sum, { count }) => sum + count, onEdge);
}
