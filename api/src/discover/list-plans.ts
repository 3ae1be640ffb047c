import type { ListQuery } from '@dive/core/discover';
import { sql, type SQL } from 'drizzle-orm';
import { given, unseen, type Values } from '../platform/database/statements';
import { haversine, inCategories, type Criteria } from './criteria';
import {
  everyFilter,
  mayGoByWords,
  coverOf,
  eachShelf,
  listingsIn,
  onShelf,
  shapeOf,
  shelfValues,
} from './shelves';
import { isActivity, shelfColumn, unitVectorSql } from './tables';
import { hasWords, nextFew } from './words';

/** A query for at least a page of `far, start_at, id`. */
interface Plan {
  shape: string | null;
  candidates(): SQL;
  values: Values;
}

const afterCursor = (far: SQL): SQL =>
  sql`coalesce((${far}, start_at, id) > (${given('afterFar', 'float8')},
    ${given('afterStart', 'timestamptz')}, ${given('afterId', 'uuid')}), false)`;

const EQUALLY_FAR = sql`0::float8`;

/** Merges the first rows of a few shelves, each of which is already in order. */
function soonest(criteria: Criteria, rows: SQL, afterStart: string): Plan {
  const { shape, wordCount } = criteria;
  const cover = coverOf(criteria, 8);
  const isLater = afterCursor(EQUALLY_FAR);
  const fromShelves =
    (): SQL => sql`select ${EQUALLY_FAR} as far, start_at, id from ${eachShelf}, lateral (
    select start_at, id ${onShelf(criteria, cover, isLater)}
    order by start_at, id limit ${rows}) first_rows`;
  // A rare word would leave the shelves to be read to their ends, so it goes by the trigram index.
  const byWords = (): SQL => sql`with word as materialized (
      select count(*) < 2 as is_rare from (select from ${nextFew} where ${inCategories} and ${hasWords(wordCount)} limit 2) hits)
    ${fromShelves()} where not (select is_rare from word) union all
    select ${EQUALLY_FAR}, start_at, id from listings where (select is_rare from word)
      and ${isActivity} and ${hasWords(wordCount)} and coalesce(${everyFilter(criteria)} and ${isLater}, false)`;
  return {
    shape: `soonest_${shelfColumn(cover.size)}_${shape}`,
    values: shelfValues(criteria, cover, Date.parse(afterStart) - 1),
    candidates: mayGoByWords(criteria, cover) ? byWords : fromShelves,
  };
}

/** Sorts every match, which suits a search that is narrow already. */
function everyMatch({ sort }: ListQuery, criteria: Criteria): Plan {
  const cover = coverOf(criteria, 12);
  return {
    shape: shapeOf(`every_${sort}`, criteria, cover),
    values: shelfValues(criteria, cover),
    candidates: () => sql`select * from (
      select ${sort === 'nearest' ? haversine : EQUALLY_FAR} as far, start_at, id
      from ${listingsIn(criteria, cover)} offset 0) measured where ${afterCursor(sql`far`)}`,
  };
}

/** Walks outwards from the origin. Activities on one point tie, and are ordered afterwards. */
function nearestOutwards(criteria: Criteria, rows: SQL): Plan {
  function candidates(): SQL {
    const origin = sql`(select ${sql.raw(unitVectorSql('given_lat', 'given_lon'))}
      from (select ${given('lat', 'float8')} given_lat, ${given('lon', 'float8')} given_lon) origin)`;
    const reach = sql`2.000001 * sqrt(coalesce(${unseen('maxHaversine', 'float8')}, 1))`;
    const far = sql`point <-> ${origin}`;
    return sql`select ${far} as far, start_at, id from listings
      where ${isActivity} and point && cube_enlarge(${origin}, ${reach}, 3)
        and ${everyFilter(criteria)} and ${afterCursor(far)}
      order by 1 fetch first ${rows} rows with ties`;
  }
  return {
    shape: `nearest_outwards_${criteria.shape}`,
    values: {},
    candidates,
  };
}

export function planFor(query: ListQuery, criteria: Criteria, rows: SQL, afterStart: string): Plan {
  if (query.friendsGoing) return everyMatch(query, criteria);
  if (query.sort === 'soonest') return soonest(criteria, rows, afterStart);
  const isNarrow = query.bounds || query.country || query.to || query.q;
  return isNarrow ? everyMatch(query, criteria) : nearestOutwards(criteria, rows);
}
