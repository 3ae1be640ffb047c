import { project, tileBounds, type Tile } from '@dive/core/basemap';
import { fromGeojsonVt, type Feature } from '@maplibre/vt-pbf';
import { townsIn } from '../places/towns';

const EXTENT = 4096;
const CANDIDATES = 500;
/** Each square of this size names its largest town, so a crowded delta leaves names for the coast. */
const SQUARE = EXTENT / 8;

export function townTile(tile: Tile): Buffer {
  const across = 2 ** tile.z;
  const bySquare = new Map<string, Feature>();
  for (const town of townsIn(tileBounds(tile), CANDIDATES)) {
    const world = project(town);
    const x = Math.floor((world.x * across - tile.x) * EXTENT);
    const y = Math.floor((world.y * across - tile.y) * EXTENT);
    const square = `${Math.floor(x / SQUARE)},${Math.floor(y / SQUARE)}`;
    const tags = { name: town.name, rank: -town.population };
    if (!bySquare.has(square)) bySquare.set(square, { type: 1, geometry: [[x, y]], tags });
  }
  const towns = { features: [...bySquare.values()] };
  return Buffer.from(fromGeojsonVt({ towns }, { version: 2, extent: EXTENT }));
}
