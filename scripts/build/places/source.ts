import { readFileSync } from 'node:fs';
import type { Bounds, Position } from '@dive/core/geo';
import type { PlaceKind } from '@dive/core/places';

export interface Region {
  name: string;
  /** GeoNames' code, which in some countries is what people type: "TX". */
  code: string;
}

/** A place on its way into the gazetteer. */
export interface Source extends Position {
  name: string;
  kind: PlaceKind;
  /** ISO 3166 alpha-2, or empty for a sea. */
  country: string;
  timeZone: string;
  /** How likely a diver is to mean it, as a power of ten of population. */
  weight: number;
  /** Other names that are as good as its own. */
  spellings: string[];
  /** GeoNames' alternate names, which include rare and historical ones. */
  alternates?: string[];
  population?: number;
  /** Part of a larger town. It is found by search, and left off the map. */
  isDistrict?: boolean;
  region?: Region;
  /** Set only where the region has two towns of this name. */
  county?: string;
  extent?: Bounds;
}

export function readPackageFile(path: string): string {
  return readFileSync(`node_modules/${path}`, 'utf8');
}

export function groupBy<Item, Key>(items: Item[], keyOf: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}
