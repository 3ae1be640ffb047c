import { ACTIVITY_TYPES } from '@dive/core/activities';
import { Refusal } from '@dive/core/contract';
import type { Filters } from '@dive/core/discover';
import { EARTH_RADIUS_KM, radians } from '@dive/core/geo';
import { DAY_MS } from '@dive/core/time';
import { sql, type SQL } from 'drizzle-orm';
import { given, unseen } from '../platform/database/statements';
import { reachOf, type Area } from './area';
import { PERSONAL } from './personal';
import { categoryOf, SITE_CATEGORY } from './tables';
import { hasWords, wordsOf, wordValues } from './words';

/** Filters, ready for the queries on `listings`. */
export interface Criteria {
  area: Area;
  /** For the placeholders in `matches` and `extra`. Unset filters have values that pass everything. */
  values: { categories: number; fromDay: number; toDay: number; now: string };
  country: string | undefined;
  /** The conditions that the tallies cannot answer. */
  extra: SQL[];
  /** Which of those filters are set, for the name of a prepared statement. Null if no plan serves every viewer. */
  shape: string | null;
  /** Of `q`: none, one, or two for any more. */
  wordCount: number;
}

// Before and after every day that the API accepts.
export const FIRST_DAY = -30_000;
export const LAST_DAY = 90_000;

function categoriesOf({ type, spots }: Filters): number {
  let mask = 0;
  for (const one of type?.length ? type : ACTIVITY_TYPES) {
    mask |= categoryOf(one, true) | (spots ? 0 : categoryOf(one, false));
  }
  return mask;
}

// PostgreSQL refuses to square a number as small as 1e-200.
const snapped = (degrees = 0): number => (Math.abs(degrees) < 1e-30 ? 0 : degrees);

export function criteriaOf(filters: Filters, viewerId: string | null, now: string): Criteria {
  const { near, radiusKm, from, to, q, country, qualify, friendsGoing } = filters;
  if ((qualify || friendsGoing) && !viewerId) throw new Refusal(401, 'sign_in_required');
  const [west, south, east, north] = filters.bounds ?? reachOf(filters);
  const words = q ? wordsOf(q) : [];
  const values = {
    now,
    viewerId,
    country: country ?? null,
    categories: categoriesOf(filters),
    fromDay: from ? Date.parse(from) / DAY_MS : FIRST_DAY,
    toDay: to ? Date.parse(to) / DAY_MS : LAST_DAY,
    west,
    south,
    east,
    north,
    crosses: Number(west > east),
    lat: snapped(near?.lat),
    lon: snapped(near?.lon),
    cosLat: Math.cos(radians(near?.lat ?? 0)),
    maxHaversine:
      radiusKm === undefined || radiusKm >= Math.PI * EARTH_RADIUS_KM
        ? null
        : Math.sin(radiusKm / EARTH_RADIUS_KM / 2) ** 2,
    ...(q && wordValues(words)),
  };
  const wordCount = Math.min(words.length, 2);
  const extra: SQL[] = [];
  if (qualify) extra.push(PERSONAL.qualify);
  if (friendsGoing) extra.push(PERSONAL.friendsGoing);
  if (q) extra.push(hasWords(wordCount, given));
  return {
    area: filters,
    values,
    extra,
    shape: friendsGoing
      ? null
      : `${wordCount}${country ? '_country' : ''}${qualify ? '_qualify' : ''}`,
    country,
    wordCount,
  };
}

export function siteCriteria(bounds: Area['bounds'], now: string): Criteria {
  const criteria = criteriaOf({ bounds }, null, now);
  return { ...criteria, values: { ...criteria.values, categories: SITE_CATEGORY } };
}

const number = (name: string): SQL => given(name, 'float8');

/** Grows with the distance from `near`. */
export const haversine = sql`(sin(radians(lat - ${number('lat')}) / 2) ^ 2
  + cos(radians(lat)) * ${number('cosLat')} * sin(radians(lon - ${number('lon')}) / 2) ^ 2)`;

export const inCategories = sql`category & ${given('categories', 'int2')} <> 0`;
export const inCountry = sql`country = ${given('country', 'text')}`;
export const onDays = sql`end_day >= ${given('fromDay', 'int')} and start_day <= ${given('toDay', 'int')}`;

/**
 * Every filter but the country and `extra`. `coalesce` keeps the planner from guessing at so many conditions. No
 * part depends on given values alone, or working it out early would make a fresh plan look cheaper.
 */
export const matches = sql`coalesce(${onDays} and ${inCategories}
  and lat >= ${number('south')} and lat <= ${number('north')}
  and (lon >= ${number('west')})::int + (lon <= ${number('east')})::int + ${given('crosses', 'int')} = 2
  and end_at > ${given('now', 'timestamptz')}
  and (${unseen('maxHaversine', 'float8')} is null or ${haversine} <= ${number('maxHaversine')}), false)`;
