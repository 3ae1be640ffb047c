import { contains, type Bounds, type Position } from '@dive/core/geo';
import { PLACE_KINDS, type Place } from '@dive/core/places';
import { around } from 'geokdbush';
import KDBush from 'kdbush';
import { cell, gazetteer, placeOf, positionOf } from './gazetteer';
import { textAt } from './texts';

interface TownLabel extends Position {
  name: string;
  population: number;
}

let spatial: KDBush | undefined;

/** The largest towns within the bounds, largest first. */
export function townsIn(bounds: Bounds, limit: number): TownLabel[] {
  const { townCount, names, lats, populations } = gazetteer();
  const [, south, , north] = bounds;
  const towns: TownLabel[] = [];
  for (let id = 0; id < townCount && towns.length < limit; id++) {
    const lat = cell(lats, id);
    if (lat < south || lat > north || !contains(bounds, positionOf(id))) continue;
    towns.push({ name: textAt(names, id), ...positionOf(id), population: cell(populations, id) });
  }
  return towns;
}

function nearest({ lat, lon }: Position, km: number, fits?: (id: number) => boolean): Place | null {
  spatial ??= KDBush.from(gazetteer().spatial);
  const [id] = around(spatial, lon, lat, 1, km, fits);
  return id === undefined ? null : placeOf(id);
}

export function nearestTown(position: Position, withinKm = 100): Place | null {
  const { kinds } = gazetteer();
  return nearest(position, withinKm, (id) => cell(PLACE_KINDS, cell(kinds, id)) === 'town');
}

/** The nearest town or dive destination. */
export function nearestPlace(position: Position, withinKm: number): Place | null {
  return nearest(position, withinKm);
}
