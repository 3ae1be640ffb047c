import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import { basemapRoutes, VECTOR_TILE } from '@dive/core/basemap';
import type { Response } from 'express';
import type { Context, Feature } from '../platform/context';
import { endpoint } from '../platform/http/endpoint';
import { shapeTiles } from './shapes';
import { townTile } from './towns';

// Long enough that a meeting point seen at booking still has its map on the day, with no signal.
const CACHE_SECONDS = 90 * 24 * 3600;

function sendTile(response: Response, bytes: Buffer, headers: object = {}): void {
  response.writeHead(200, {
    'Content-Type': VECTOR_TILE,
    'Content-Length': bytes.length,
    'Cache-Control': `public, max-age=${CACHE_SECONDS}`,
    ...headers,
  });
  response.end(bytes);
}

export function basemapFeature({ config }: Context): Feature {
  const shapes = shapeTiles();
  return {
    endpoints: [
      endpoint(basemapRoutes.settings, () => ({ styleUrl: config.MAP_STYLE_URL ?? null })),
      endpoint(basemapRoutes.shapes, async ({ params, request, response }) => {
        const gzipped = await shapes.read(params);
        response.vary('Accept-Encoding');
        if (request.acceptsEncodings('gzip'))
          sendTile(response, gzipped, { 'Content-Encoding': 'gzip' });
        else sendTile(response, await promisify(gunzip)(gzipped));
      }),
      endpoint(basemapRoutes.towns, ({ params, response }) => sendTile(response, townTile(params))),
    ],
    close: shapes.close,
  };
}
