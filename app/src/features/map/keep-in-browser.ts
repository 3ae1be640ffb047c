import maplibre from 'maplibre-gl/package.json';
import { serverUrl } from '@/lib/api';

export const LIBRARY_PATH = '/map/maplibre-gl.mjs';
// MapLibre asks for its worker by version.
const WORKER_PATH = `/map/maplibre-gl-worker.mjs?v=${maplibre.version}`;

const asked = new Set<string>();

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

/** Fetches MapLibre and those tiles, which the browser then has offline. */
export function keepInBrowser(tiles: string[] = []): void {
  for (const path of [LIBRARY_PATH, WORKER_PATH, ...tiles]) void keep(path);
}
