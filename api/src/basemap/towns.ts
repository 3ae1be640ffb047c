import { project, tileBounds, type Tile } from '@dive/core/basemap';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import { townsIn } from '../places/towns';

const EXTENT = 4096;
/** MapLibre leaves out those that would overlap, keeping the larger town. */
const LABELS_PER_TILE = 24;

export function townTile(tile: Tile): Buffer {
  const across = 2 ** tile.z;
  const features = townsIn(tileBounds(tile), LABELS_PER_TILE).map((town) => {
    const { x, y } = project(town);
    const point: [number, number] = [
      Math.floor((x * across - tile.x) * EXTENT),
      Math.floor((y * across - tile.y) * EXTENT),
    ];
    return {
      type: 1 as const,
      geometry: [point],
      tags: { name: town.name, rank: -town.population },
    };
  });
  return Buffer.from(fromGeojsonVt({ towns: { features } }, { version: 2, extent: EXTENT }));
}
