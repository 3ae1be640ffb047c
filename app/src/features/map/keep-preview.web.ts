import { basemapRoutes, project, SHAPES_MAX_ZOOM, shifted } from '@dive/core/basemap';
import { fillPath, type Route } from '@dive/core/contract';
import { wrapLongitude, type Position } from '@dive/core/geo';
import { PREVIEW_ZOOM } from './camera';
import { keepInBrowser } from './keep-in-browser';

// In points from the pin: across the widest card, in steps smaller than a tile.
const EASTWARDS = [-330, 0, 330];
const SOUTHWARDS = [-64, 64];

function tilePath({ path }: Route, z: number, { lat, lon }: Position): string {
  const { x, y } = project({ lat, lon: wrapLongitude(lon) });
  return `/api${fillPath(path, { z, x: Math.floor(x * 2 ** z), y: Math.floor(y * 2 ** z) })}`;
}

/** Fetches what a `MapPreview` of that position needs, which the browser then has offline. */
export function keepPreview(position: Position): void {
  const tiles = EASTWARDS.flatMap((east) =>
    SOUTHWARDS.map((south) => shifted(position, PREVIEW_ZOOM, east, south)),
  ).flatMap((point) => [
    tilePath(basemapRoutes.shapes, SHAPES_MAX_ZOOM, point),
    tilePath(basemapRoutes.towns, PREVIEW_ZOOM, point),
  ]);
  keepInBrowser(tiles);
}
