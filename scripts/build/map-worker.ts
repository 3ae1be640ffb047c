import { cp } from 'node:fs/promises';
import { join } from 'node:path';

/** The web app imports MapLibre from here, and MapLibre finds its worker beside itself. */
export async function copyMapWorker(webFolder: string): Promise<void> {
  for (const file of ['maplibre-gl.mjs', 'maplibre-gl-worker.mjs']) {
    await cp(
      new URL(import.meta.resolve(`maplibre-gl/dist/${file}`)),
      join(webFolder, 'map', file),
    );
  }
}
