import type { Bounds } from '@dive/core/geo';

/**
 * The sizes of cell, in degrees, that listings are indexed and tallied by. Powers of two divide exactly, so
 * JavaScript and SQL always agree on a point's cell.
 */
export const CELL_SIZES = [32, 8, 2, 0.5, 0.125, 0.03125] as const;
export type CellSize = (typeof CELL_SIZES)[number];

export const WORLD: Bounds = [-180, -90, 180, 90];

export interface Cell {
  column: number;
  row: number;
}

// Room for every column of the finest cells, with a shelf still in 32 bits.
const AXIS = 16_384;
const MIDDLE = AXIS / 2;

export function cellKey({ column, row }: Cell): number {
  return (column + MIDDLE) * AXIS + row + MIDDLE;
}

/** `cellKey` of a row's `lat` and `lon`, as SQL. */
export function cellKeySql(size: number | string): string {
  return `((floor(lon / ${size})::int + ${MIDDLE}) * ${AXIS} + floor(lat / ${size})::int + ${MIDDLE})`;
}

export function cellOfKey(key: number): Cell {
  return { column: Math.floor(key / AXIS) - MIDDLE, row: (key % AXIS) - MIDDLE };
}

export function widthOf([west, , east]: Bounds): number {
  return west <= east ? east - west : east - west + 360;
}

/** At least as many cells as the bounds touch, wherever they are moved to. */
export function mostCells(bounds: Bounds, size: number): number {
  return (widthOf(bounds) / size + 2) * ((bounds[3] - bounds[1]) / size + 2);
}

function steps(from: number, to: number, size: number): number[] {
  const found = [];
  for (let step = Math.floor(from / size); step * size <= to; step++) found.push(step);
  return found;
}

export function cellsTouching([west, south, east, north]: Bounds, size: number): Cell[] {
  const columns =
    west <= east
      ? steps(west, east, size)
      : new Set([...steps(west, 180, size), ...steps(-180, east, size)]);
  const rows = steps(south, north, size);
  const cells = [];
  for (const column of columns) for (const row of rows) cells.push({ column, row });
  return cells;
}

/** The finest of those sizes at which about `limit` cells, or fewer, cover the bounds. */
export function finestSize(bounds: Bounds, limit: number): CellSize | undefined {
  const [width, height] = [widthOf(bounds), bounds[3] - bounds[1]];
  return CELL_SIZES.findLast((size) => (width / size + 1) * (height / size + 1) <= limit);
}

// Bounds include their edges, while a cell's east and north edges belong to its neighbours.
const HAIR = 1e-11;

export function boundsOfCells(first: Cell, last: Cell, size: number): Bounds {
  return [
    Math.max(-180, first.column * size),
    Math.max(-90, first.row * size),
    Math.min(180, (last.column + 1) * size - HAIR),
    Math.min(90, (last.row + 1) * size - HAIR),
  ];
}

export function widenToCells([west, south, east, north]: Bounds, size: number): Bounds {
  const first = { column: Math.floor(west / size), row: Math.floor(south / size) };
  const last = { column: Math.floor(east / size), row: Math.floor(north / size) };
  const widened = boundsOfCells(first, last, size);
  const endsMeet = west > east && first.column <= last.column;
  return endsMeet ? [-180, widened[1], 180, widened[3]] : widened;
}
