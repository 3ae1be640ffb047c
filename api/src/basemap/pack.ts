import type { Tile } from '@dive/core/basemap';

// The build writes every tile, gzipped, end to end in one file. A second file gives each tile's
// offset and length as two 32-bit numbers, so equal tiles, such as open sea, are stored once.
export const PACK_FOLDER = 'dist/basemap';
export const TILES_FILE = `${PACK_FOLDER}/shapes.tiles`;
export const INDEX_FILE = `${PACK_FOLDER}/shapes.index`;

export const ENTRY_BYTES = 8;

/** Where a tile's entry starts in the index, which lists zoom after zoom and row after row. */
export function entryOf({ z, x, y }: Tile): number {
  return ((4 ** z - 1) / 3 + y * 2 ** z + x) * ENTRY_BYTES;
}
