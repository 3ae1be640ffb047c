import type { Bounds } from '@dive/core/geo';
import type { Db } from '../platform/database';
import type { Criteria } from './criteria';
import { cellKey, cellsTouching, CELL_SIZES, type Cell } from './grid';
import { absorb, readGroups, type Group } from './groups';
import { CELLS_TO_READ, coverOf } from './shelves';
import { talliedGroups } from './tallies';

/** Gathers groups into cells that are `factor` times as wide, each with its largest part first. */
function gather(groups: Group[], factor: number): { cell: Cell; parts: [Group, ...Group[]] }[] {
  const gathered = new Map<number, { cell: Cell; parts: [Group, ...Group[]] }>();
  for (const group of groups.sort((a, b) => b.count - a.count || cellKey(a) - cellKey(b))) {
    const cell = { column: Math.floor(group.column / factor), row: Math.floor(group.row / factor) };
    const known = gathered.get(cellKey(cell));
    if (known) known.parts.push(group);
    else gathered.set(cellKey(cell), { cell, parts: [group] });
  }
  return [...gathered.values()];
}

/**
 * Groups the matching listings in cells of that size, a power of two, of which `bounds` holds only
 * whole ones. Groups of up to `exactUpTo` are read; larger ones come from tallies where those apply.
 */
export async function survey(
  db: Db,
  criteria: Criteria,
  { bounds, size, exactUpTo }: { bounds: Bounds; size: number; exactUpTo: number },
): Promise<Group[]> {
  const talliedSize = CELL_SIZES.find((tallied) => tallied <= size);
  if (!talliedSize || criteria.extra.length > 0 || criteria.area.radiusKm !== undefined) {
    return readGroups(db, criteria, coverOf(criteria, CELLS_TO_READ), size);
  }
  const tallied = await talliedGroups(
    db,
    criteria,
    talliedSize,
    cellsTouching(bounds, talliedSize),
  );
  const large: Group[] = [];
  const toRead: Cell[] = [];
  for (const { cell, parts } of gather(tallied, size / talliedSize)) {
    const whole = { ...parts[0], ...cell };
    for (const part of parts.slice(1)) absorb(whole, part);
    if (whole.count > exactUpTo) large.push(whole);
    else toRead.push(...parts);
  }
  return [
    ...large,
    ...(await readGroups(db, criteria, { size: talliedSize, cells: toRead }, size)),
  ];
}
