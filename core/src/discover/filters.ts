import * as z from 'zod';
import { ACTIVITY_TYPES, type ActivityType } from '../activities';
import { day, latitude, longitude, problem, queryFlag, queryNumber, text } from '../contract';
import type { Bounds, Position } from '../geo';
import { countryCode } from '../places';

export const SORTS = ['soonest', 'nearest'] as const;
export type Sort = (typeof SORTS)[number];

/** Just over half of the way round the Earth. */
const MAX_RADIUS_KM = 20_040;
export const MAX_SEARCH_LENGTH = 200;

const numbersIn = (list: string): number[] =>
  list.split(',').map((part) => (part.trim() === '' ? NaN : Number(part)));

const corners = z.tuple([longitude, latitude, longitude, latitude]);
const pair = z.tuple([latitude, longitude]);

/** `west,south,east,north`. Clients send `bounds.join()`. */
export const queryBounds = z
  .string()
  .max(200)
  .transform((list) => numbersIn(list) as Bounds)
  .refine((box) => corners.safeParse(box).success && box[1] <= box[3], problem('not_bounds'));

const queryPosition = z
  .string()
  .max(100)
  .transform(numbersIn)
  .refine((numbers) => pair.safeParse(numbers).success, problem('not_lat_lon'))
  .transform(([lat, lon]) => ({ lat, lon }) as Position);

/** `type=dive,course` or `type=dive&type=course`. */
const queryTypes = z
  .union([z.string().max(100), z.array(z.string().max(100)).max(10)])
  .transform(
    (given) =>
      (String(given)
        .toLowerCase()
        .match(/[^\s,]+/g) ?? []) as ActivityType[],
  )
  .refine(
    (types) => types.every((type) => ACTIVITY_TYPES.includes(type)),
    problem('not_one_of', { values: { options: ACTIVITY_TYPES.join(', ') } }),
  );

/** What the list, its count and the map share. */
export const filters = z
  .object({
    bounds: queryBounds.optional(),
    /** `lat,lon`: the origin of `radiusKm` and of the order `nearest`. Alone it filters nothing. */
    near: queryPosition.optional(),
    radiusKm: queryNumber(z.number().min(0).max(MAX_RADIUS_KM)).optional(),
    /** An activity is in the country of the town or dive destination nearest to it. */
    country: countryCode.optional(),
    type: queryTypes.optional(),
    /** Both days count, and match any activity that overlaps them in its own zone. */
    from: day.optional(),
    to: day.optional(),
    spots: queryFlag.optional(),
    /** Every word must be in the title or the place's name. */
    q: text(MAX_SEARCH_LENGTH).optional(),
    /** For a signed-in diver. */
    qualify: queryFlag.optional(),
    friendsGoing: queryFlag.optional(),
  })
  .refine(({ from, to }) => !from || !to || from <= to, problem('range_reversed', { field: 'to' }))
  .refine(
    ({ near, radiusKm }) => radiusKm === undefined || near !== undefined,
    problem('origin_required', { field: 'near' }),
  );
export type Filters = z.output<typeof filters>;
export type FiltersInput = z.input<typeof filters>;
