import { basemapRoutes, project, SHAPES_MAX_ZOOM, shifted } from '@dive/core/basemap';
import { fillPath, type Route } from '@dive/core/contract';
import { wrapLongitude, type Position } from '@dive/core/geo';
import maplibre from 'maplibre-gl/package.json';
import { serverUrl } from '@/lib/api';
import { PREVIEW_ZOOM } from './camera';

// MapLibre asks for its worker by version.
const LIBRARY = ['/map/maplibre-gl.mjs', `/map/maplibre-gl-worker.mjs?v=${maplibre.version}`];
// In points from the pin: across the widest card, in steps smaller than a tile.
const EASTWARDS = [-330, 0, 330];
const SOUTHWARDS = [-64, 64];

const asked = new Set<string>();

function tilePath({ path }: Route, z: number, { lat, lon }: Position): string {
  const { x, y } = project({ lat, lon: wrapLongitude(lon) });
  return `/api${fillPath(path, { z, x: Math.floor(x * 2 ** z), y: Math.floor(y * 2 ** z) })}`;
}

/** On a first visit, the service worker sees no request until it has taken over the page. */
async function onceControlled(): Promise<void> {
  const workers: ServiceWorkerContainer | undefined = navigator.serviceWorker;
  if (!workers || workers.controller) return;
  await new Promise((done) => workers.addEventListener('controllerchange', done, { once: true }));
}

async function keep(path: string): Promise<void> {
  if (asked.has(path)) return;
  asked.add(path);
  try {
    await onceControlled();
    await (await fetch(serverUrl(path), { priority: 'low' })).blob();
  } catch {
    asked.delete(path);
  }
}

/** Fetches what a `MapPreview` of that position needs, which the browser then has offline. */
export function keepPreview(position: Position): void {
  const tiles = EASTWARDS.flatMap((east) =>
    SOUTHWARDS.map((south) => shifted(position, PREVIEW_ZOOM, east, south)),
  ).flatMap((point) => [
    tilePath(basemapRoutes.shapes, SHAPES_MAX_ZOOM, point),
    tilePath(basemapRoutes.towns, PREVIEW_ZOOM, point),
  ]);
  for (const path of [...LIBRARY, ...tiles]) void keep(path);
}
