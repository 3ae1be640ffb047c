import * as z from 'zod';
import { latitude, longitude, pageOf, problem, queryNumber, route, text } from '../contract';

export const DESTINATION_KINDS = [
  'island',
  'atoll',
  'reef',
  'park',
  'coast',
  'lake',
  'quarry',
  'cave',
  'wreck',
] as const;
export const PLACE_KINDS = ['town', 'region', 'country', 'sea', ...DESTINATION_KINDS] as const;
export type PlaceKind = (typeof PLACE_KINDS)[number];

/** ISO 3166 alpha-2. */
export const countryCode = z
  .string()
  .trim()
  .toUpperCase()
  .refine((code) => /^[A-Z]{2}$/.test(code), problem('not_country'));

export const place = z
  .object({
    name: z.string(),
    /** The name with its region and country: "Paris, Texas, United States". */
    label: z.string(),
    /** The label without the name: "Texas, United States". Empty for a country or a sea. */
    area: z.string(),
    kind: z.enum(PLACE_KINDS),
    lat: z.number(),
    lon: z.number(),
    /** West, south, east, north, with the waters off its coasts. Across 180°, west > east. */
    extent: z.tuple([z.number(), z.number(), z.number(), z.number()]),
    timeZone: z.string(),
    /** The code of the country that it is or lies in. Null for a sea, and where nobody lives. */
    country: z.string().nullable(),
  })
  .meta({ id: 'Place' });
export type Place = z.output<typeof place>;

export const placeRoutes = {
  geocode: route({
    method: 'get',
    path: '/geocode',
    summary: 'Towns, regions, countries, seas and dive destinations by name, best first',
    access: 'anyone',
    query: z.object({ q: text(200), limit: queryNumber(z.int().min(1).max(100)).default(10) }),
    response: pageOf(place),
  }),
  locate: route({
    method: 'get',
    path: '/geocode/reverse',
    summary: 'The time zone at a position, and a name for it if a known place is near',
    access: 'anyone',
    query: z.object({ lat: queryNumber(latitude), lon: queryNumber(longitude) }),
    response: z.object({ placeName: z.string().nullable(), timeZone: z.string() }),
  }),
};
