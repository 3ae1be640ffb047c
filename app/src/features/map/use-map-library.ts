import { useEffect, useState } from 'react';
import { serverUrl } from '@/lib/api';

export type MapLibre = typeof import('maplibre-gl');

let loaded: MapLibre | undefined;
let failures = 0;

/** The build copies MapLibre as it ships, beside the worker that it looks for. */
async function load(): Promise<MapLibre> {
  // A browser remembers a failed import by its address.
  const address = serverUrl(`/map/maplibre-gl.mjs${failures ? `?try=${failures}` : ''}`);
  try {
    return (loaded ??= (await import(/* @metro-ignore */ address)) as MapLibre);
  } catch (error) {
    failures += 1;
    throw error;
  }
}

/** Fetches MapLibre when the first map is shown. `retry` is there once that has failed. */
export function useMapLibrary(): { library?: MapLibre; retry?(): void } {
  const [library, setLibrary] = useState(loaded);
  const [failed, setFailed] = useState(false);
  useEffect(() => {
    if (!failed) load().then(setLibrary, () => setFailed(true));
  }, [failed]);
  return { library, retry: failed ? () => setFailed(false) : undefined };
}
