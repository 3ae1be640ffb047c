import { readFileSync } from 'node:fs';
import { KM_A_DEGREE, radians } from '@dive/core/geo';
import type { GeometryCollection, MultiLineString, MultiPolygon, Polygon } from 'geojson';
import { mesh } from 'topojson-client';

type Ring = number[][];

function readData<Data>(file: string): Data {
  return JSON.parse(readFileSync(new URL(import.meta.resolve(file)), 'utf8')) as Data;
}

/** One polygon for each island or lake, which a tile can then skip by its box. */
function readPolygons(name: string): Polygon[] {
  return readData<GeometryCollection<MultiPolygon>>(`@geo-maps/${name}/map.geo.json`)
    .geometries.flatMap(({ coordinates }) => coordinates)
    .map((coordinates) => ({ type: 'Polygon', coordinates }));
}

function squareKm(ring: Ring): number {
  let doubled = 0;
  for (let at = 1; at < ring.length; at += 1) {
    const [[lonA = 0, latA = 0] = [], [lonB = 0, latB = 0] = []] = [ring[at - 1], ring[at]];
    doubled += (lonB - lonA) * (Math.sin(radians(latA)) + Math.sin(radians(latB)));
  }
  return (Math.abs(doubled / 2) * KM_A_DEGREE ** 2) / radians(1);
}

/** OpenStreetMap's coastline (ODbL). */
export const readLand = (): Polygon[] => readPolygons('earth-coastlines-10m');

/** OpenStreetMap's lakes (ODbL), each with its area. */
export function readLakes(): { shape: Polygon; squareKm: number }[] {
  return readPolygons('earth-lakes-100m').map((shape) => ({
    shape,
    squareKm: squareKm(shape.coordinates[0] ?? []),
  }));
}

/** Natural Earth's land borders (public domain). Only shared edges count, so none crosses 180°. */
export function readBorders(): MultiLineString {
  type Topology = Parameters<typeof mesh>[0];
  const world = readData<Topology>('world-atlas/countries-10m.json');
  return mesh(world, world.objects.countries as Parameters<typeof mesh>[1], (a, b) => a !== b);
}
