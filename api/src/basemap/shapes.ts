import { open, readFile, type FileHandle } from 'node:fs/promises';
import type { Tile } from '@dive/core/basemap';
import { packagePath } from '../platform/paths';
import { entryOf, INDEX_FILE, TILES_FILE } from './pack';

interface ShapeTiles {
  /** The tile, gzipped. */
  read(tile: Tile): Promise<Buffer>;
  close(): Promise<void>;
}

/** Opens the files at the first tile. Only the index is held; the system caches the rest. */
export function shapeTiles(): ShapeTiles {
  let opened: Promise<[Buffer, FileHandle]> | undefined;
  return {
    async read(tile) {
      opened ??= Promise.all([readFile(packagePath(INDEX_FILE)), open(packagePath(TILES_FILE))]);
      const [index, tiles] = await opened;
      const entry = entryOf(tile);
      const bytes = Buffer.alloc(index.readUInt32LE(entry + 4));
      await tiles.read(bytes, 0, bytes.length, index.readUInt32LE(entry));
      return bytes;
    },
    close: async () => opened?.then(([, tiles]) => tiles.close()),
  };
}
