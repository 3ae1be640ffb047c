import { placeRoutes } from '@dive/core/places';
import type { Context, Feature } from '../platform/context';
import { endpoint } from '../platform/http/endpoint';
import { searchPlaces } from './search';
import { timeZoneAt } from './time-zone';
import { nearestPlace, nearestTown } from './towns';

// How far away a place may be and still lend its name to a position.
const TOWN_KM = 12;
const ANY_PLACE_KM = 30;

export function placesFeature(_context: Context): Feature {
  return {
    endpoints: [
      endpoint(placeRoutes.geocode, ({ query }) => ({
        items: searchPlaces(query.q, query.limit),
        nextCursor: null,
      })),
      endpoint(placeRoutes.locate, ({ query }) => ({
        placeName:
          (nearestTown(query, TOWN_KM) ?? nearestPlace(query, ANY_PLACE_KM))?.label ?? null,
        timeZone: timeZoneAt(query),
      })),
    ],
  };
}
