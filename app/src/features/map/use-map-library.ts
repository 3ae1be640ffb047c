import { useEffect, useState } from 'react';
import { importServed } from '@/lib/import-served';
import { keepInBrowser, LIBRARY_PATH } from './keep-in-browser';

export type MapLibre = typeof import('maplibre-gl');

let loaded: MapLibre | undefined;

/** The build copies MapLibre as it ships, beside the worker that it looks for. */
async function load(): Promise<MapLibre> {
  loaded ??= await importServed<MapLibre>(LIBRARY_PATH);
  keepInBrowser();
  return loaded;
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
