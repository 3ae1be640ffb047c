import { readFileSync } from 'node:fs';
import { deserialize } from 'node:v8';
import type { Bounds, Position } from '@dive/core/geo';
import { PLACE_KINDS, type Place } from '@dive/core/places';
import { packagePath } from '../platform/paths';
import { extentAround } from './boxes';
import { textAt, type Texts } from './texts';

const GAZETTEER_FILE = 'dist/places/gazetteer.bin';

/** What holds a place: "Texas, United States". */
export interface Area {
  label: string;
  /** The search words of the county and region, each after a space. */
  regionWords: string;
  /** An index into `countryWords`. */
  country: number;
}

/**
 * Every place, in columns that load without parsing. Towns come first, largest first; then
 * districts of towns and dive destinations; then regions, countries and seas.
 */
export interface Gazetteer {
  townCount: number;
  names: Texts;
  kinds: Uint8Array;
  lats: Float64Array;
  lons: Float64Array;
  populations: Uint32Array;
  areaIds: Uint16Array;
  zoneIds: Uint16Array;
  /** A town that has none gets one from its population. */
  extents: Map<number, Bounds>;
  areas: Area[];
  countryWords: string[];
  /** Each place's country, as an index into `countries`. */
  countryIds: Uint8Array;
  countries: (string | null)[];
  zones: string[];
  /** Every spelling, sorted, with its place and its score in tenths. */
  keys: Texts;
  keyPlaces: Uint32Array;
  keyScores: Uint8Array;
  /** A KDBush of the towns, districts and destinations. */
  spatial: ArrayBufferLike;
}

let loaded: Gazetteer | undefined;

/** Read on first use, so that it does not delay the start. */
export function gazetteer(): Gazetteer {
  return (loaded ??= deserialize(readFileSync(packagePath(GAZETTEER_FILE))) as Gazetteer);
}

/** Reads a column at an index that the gazetteer itself gave. */
export function cell<Value>(column: ArrayLike<Value>, index: number): Value {
  return column[index] as Value;
}

export function positionOf(id: number): Position {
  const { lats, lons } = gazetteer();
  return { lat: cell(lats, id), lon: cell(lons, id) };
}

/** From 8 km for a village to 40 km for the largest cities. */
function townRadiusKm(population: number): number {
  return Math.min(40, 8 + Math.sqrt(population) / 100);
}

export function placeOf(id: number): Place {
  const { names, kinds, populations, areas, areaIds, zones, zoneIds, extents } = gazetteer();
  const { countries, countryIds } = gazetteer();
  const name = textAt(names, id);
  const area = cell(areas, cell(areaIds, id)).label;
  const position = positionOf(id);
  return {
    name,
    label: area ? `${name}, ${area}` : name,
    area,
    kind: cell(PLACE_KINDS, cell(kinds, id)),
    ...position,
    extent: extents.get(id) ?? extentAround(position, townRadiusKm(cell(populations, id))),
    timeZone: cell(zones, cell(zoneIds, id)),
    country: cell(countries, cell(countryIds, id)),
  };
}
