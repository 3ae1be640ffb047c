import { mkdir, writeFile } from 'node:fs/promises';
import { gzipSync } from 'node:zlib';
import { SHAPES_MAX_ZOOM, type Tile } from '@dive/core/basemap';
import { GeoJSONVT, type GeoJSONVTFeature } from '@maplibre/geojson-vt';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import type { Geometry } from 'geojson';
import {
  ENTRY_BYTES,
  entryOf,
  INDEX_FILE,
  PACK_FOLDER,
  TILES_FILE,
} from '../../api/src/basemap/pack';
import { readBorders, readLakes, readLand } from './basemap-shapes';
import type { BuildStep } from './step';

/** At the last zoom, one unit is 19 m or less, which is finer than the data. */
const EXTENT = 8192;
const BUFFER = 64;
/** A lake appears once it is more than a speck. */
const LAKE_SIZES = [
  { fromZoom: 0, minSquareKm: 1500 },
  { fromZoom: 3, minSquareKm: 150 },
  { fromZoom: 5, minSquareKm: 15 },
  { fromZoom: 7, minSquareKm: 1 },
];
/** Tiles of open sea or plain land are this small, and repeat. */
const PLAIN_TILE_BYTES = 100;
/** A vector tile's number for that type of geometry. */
const POINT = 1;

type Layer = (tile: Tile) => GeoJSONVTFeature[];

function layerOf(geometries: Geometry[], fromZoom = 0): Layer {
  const features = geometries.map((geometry) => ({
    type: 'Feature' as const,
    geometry,
    properties: null,
  }));
  const cutter = new GeoJSONVT(
    { type: 'FeatureCollection', features },
    { maxZoom: SHAPES_MAX_ZOOM, extent: EXTENT, buffer: BUFFER, tolerance: 6 },
  );
  return ({ z, x, y }) => (z < fromZoom ? [] : (cutter.getTile(z, x, y)?.features ?? []));
}

/** The data cuts land in two at 180°. That edge is led outside the tile, or it would show as coast. */
function withoutSeam(ring: [number, number][], { z, x }: Tile): [number, number][] {
  return ring.flatMap((to, at): [number, number][] => {
    const from = ring[at - 1];
    const isOnSeam = (x === 0 && to[0] === 0) || (x === 2 ** z - 1 && to[0] === EXTENT);
    if (!isOnSeam || from?.[0] !== to[0]) return [to];
    const outside = to[0] === 0 ? -BUFFER : EXTENT + BUFFER;
    return [[outside, from[1]], [outside, to[1]], to];
  });
}

function landLayer(): Layer {
  const land = layerOf(readLand());
  return (tile) =>
    land(tile).map((feature) =>
      feature.type === POINT
        ? feature
        : { ...feature, geometry: feature.geometry.map((ring) => withoutSeam(ring, tile)) },
    );
}

function lakeLayer(): Layer {
  const lakes = readLakes();
  const bySize = LAKE_SIZES.map(({ fromZoom, minSquareKm }, rank) => {
    const below = LAKE_SIZES[rank - 1]?.minSquareKm ?? Infinity;
    const ofSize = lakes.filter(({ squareKm }) => squareKm >= minSquareKm && squareKm < below);
    return layerOf(
      ofSize.map(({ shape }) => shape),
      fromZoom,
    );
  });
  return (tile) => bySize.flatMap((layer) => layer(tile));
}

function* everyTile(): Generator<Tile> {
  for (let z = 0; z <= SHAPES_MAX_ZOOM; z += 1) {
    for (let y = 0; y < 2 ** z; y += 1) for (let x = 0; x < 2 ** z; x += 1) yield { z, x, y };
  }
}

/** Cutting takes much memory, so each layer is turned into bytes before the next is read. */
function encodeLayer(name: string, layer: Layer): Map<number, Buffer> {
  const encoded = new Map<number, Buffer>();
  for (const tile of everyTile()) {
    const features = layer(tile);
    if (features.length === 0) continue;
    const bytes = fromGeojsonVt({ [name]: { features } }, { version: 2, extent: EXTENT });
    encoded.set(entryOf(tile), Buffer.from(bytes));
  }
  return encoded;
}

async function writePack(layers: Map<number, Buffer>[]): Promise<void> {
  const index = Buffer.alloc(entryOf({ z: SHAPES_MAX_ZOOM + 1, x: 0, y: 0 }));
  const stored: Buffer[] = [];
  const plainEntries = new Map<string, number>();
  let offset = 0;
  for (let entry = 0; entry < index.length; entry += ENTRY_BYTES) {
    // A vector tile is its layers, end to end.
    const bytes = Buffer.concat(layers.flatMap((layer) => layer.get(entry) ?? []));
    if (bytes.length <= PLAIN_TILE_BYTES) {
      const twin = plainEntries.get(bytes.join());
      if (twin !== undefined) {
        index.copyWithin(entry, twin, twin + ENTRY_BYTES);
        continue;
      }
      plainEntries.set(bytes.join(), entry);
    }
    // Copied, since zlib's result holds on to a whole 16 KB chunk.
    const gzipped = Buffer.from(gzipSync(bytes));
    index.writeUInt32LE(offset, entry);
    index.writeUInt32LE(gzipped.length, entry + 4);
    stored.push(gzipped);
    offset += gzipped.length;
  }
  await mkdir(PACK_FOLDER, { recursive: true });
  await writeFile(TILES_FILE, Buffer.concat(stored));
  await writeFile(INDEX_FILE, index);
}

export const basemapStep: BuildStep = {
  name: 'the basemap',
  target: 'data',
  inputs: [
    'scripts/build/basemap.ts',
    'scripts/build/basemap-shapes.ts',
    'api/src/basemap/pack.ts',
  ],
  variant: `to zoom ${SHAPES_MAX_ZOOM}`,
  output: PACK_FOLDER,
  run: () =>
    writePack([
      encodeLayer('lakes', lakeLayer()),
      encodeLayer('land', landLayer()),
      encodeLayer('borders', layerOf([readBorders()])),
    ]),
};
