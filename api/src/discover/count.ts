import type { Filters } from '@dive/core/discover';
import { sql } from 'drizzle-orm';
import type { Context } from '../platform/context';
import type { Db } from '../platform/database';
import { run } from '../platform/database/statements';
import { overlapOf, reachOf } from './area';
import { criteriaOf, type Criteria } from './criteria';
import {
  boundsOfCells,
  CELL_SIZES,
  cellsTouching,
  finestSize,
  type Cell,
  type CellSize,
} from './grid';
import { CELLS_TO_READ, coverOf, listingsIn, shapeOf, shelfValues, type Cover } from './shelves';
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

/** Reading this many listings costs about as much as another look at the tallies. */
const FEW = 1500;

/** Cells inside the area come from the tallies. One on its edge is read, or split if it is crowded. */
async function countCells(
  db: Db,
  criteria: Criteria,
  size: CellSize,
  cells: Cell[],
): Promise<number> {
  const touched = cells.filter((cell) => overlapOf(criteria.area, cell, size) !== 'none');
  const finer = CELL_SIZES.find((other) => other < size);
  let inside = 0;
  const toRead: Cell[] = [];
  const toSplit: Cell[] = [];
  for (const group of await talliedGroups(db, criteria, size, touched)) {
    if (overlapOf(criteria.area, group, size) === 'all') inside += group.count;
    else if (!finer || group.count <= FEW) toRead.push(group);
    else toSplit.push(...cellsTouching(boundsOfCells(group, group, size), finer));
  }
  const [read, split] = await Promise.all([
    countRows(db, criteria, { size, cells: toRead }),
    finer && toSplit.length > 0 ? countCells(db, criteria, finer, toSplit) : 0,
  ]);
  return inside + read + split;
}

export function countActivities(
  { db, now }: Context,
  viewerId: string | null,
  filters: Filters,
): Promise<number> {
  const criteria = criteriaOf(filters, viewerId, now());
  if (criteria.extra.length > 0) return countRows(db, criteria, coverOf(criteria, CELLS_TO_READ));
  const reach = reachOf(filters);
  const size = finestSize(reach, 100) ?? CELL_SIZES[0];
  return countCells(db, criteria, size, cellsTouching(reach, size));
}
