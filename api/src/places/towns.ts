import type { Bounds, Position } from '@dive/core/geo';
import type { Place } from '@dive/core/places';

export interface TownLabel extends Position {
  name: string;
  population: number;
}

/** The largest towns within the bounds, largest first. */
export function townsIn(_bounds: Bounds, _limit: number): TownLabel[] {
  return [];
}

export function nearestTown(_position: Position, _withinKm = 100): Place | null {
  return null;
}
