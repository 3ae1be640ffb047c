import * as z from 'zod';
import { queryNumber, route } from '../contract';

/** Closer views enlarge the tiles of these zooms. */
export const SHAPES_MAX_ZOOM = 8;
export const TOWNS_MAX_ZOOM = 12;

export const VECTOR_TILE = 'application/vnd.mapbox-vector-tile';

function tileParams(maxZoom: number): z.ZodObject<Record<'z' | 'x' | 'y', typeof index>> {
  return z
    .object({ z: index, x: index, y: index })
    .refine((tile) => tile.z <= maxZoom && Math.max(tile.x, tile.y) < 2 ** tile.z);
}
const index = queryNumber(z.int().min(0));

export const basemapRoutes = {
  settings: route({
    method: 'get',
    path: '/basemap',
    summary: "The operator's own map style, which replaces the bundled basemap when set",
    access: 'anyone',
    response: z.object({ styleUrl: z.string().nullable() }),
  }),
  shapes: route({
    method: 'get',
    path: '/basemap/shapes/:z/:x/:y',
    summary: `A vector tile with the layers land, lakes and borders, up to zoom ${SHAPES_MAX_ZOOM}`,
    access: 'anyone',
    params: tileParams(SHAPES_MAX_ZOOM),
    produces: VECTOR_TILE,
  }),
  towns: route({
    method: 'get',
    path: '/basemap/towns/:z/:x/:y',
    summary: `A vector tile with the layer towns, up to zoom ${TOWNS_MAX_ZOOM}`,
    access: 'anyone',
    params: tileParams(TOWNS_MAX_ZOOM),
    produces: VECTOR_TILE,
  }),
};
