import { placeRoutes } from '@dive/core/places';
import type { Context, Feature } from '../platform/context';
import { endpoint } from '../platform/http/endpoint';
import { searchPlaces } from './search';
import { timeZoneAt } from './time-zone';
import { nearestPlace } from './towns';

const NAMING_KM = 30;

export function placesFeature(_context: Context): Feature {
  return {
    endpoints: [
      endpoint(placeRoutes.geocode, ({ query }) => ({
        items: searchPlaces(query.q, query.limit),
        nextCursor: null,
      })),
      endpoint(placeRoutes.locate, ({ query }) => ({
        placeName: nearestPlace(query, NAMING_KM)?.label ?? null,
        timeZone: timeZoneAt(query),
      })),
    ],
  };
}
