import type { ActivityCard } from '@dive/core/activities';
import { id, instant, type Page } from '@dive/core/contract';
import type { ListQuery } from '@dive/core/discover';
import { sql, type SQL } from 'drizzle-orm';
import * as z from 'zod';
import { cardColumns, toCard } from '../activities/cards';
import { personalise } from '../activities/personalise';
import { activities } from '../activities/tables';
import type { Context } from '../platform/context';
import { jsonRows, readCursor, toPage } from '../platform/database';
import { criteriaOf, haversine, matches, type Criteria } from './criteria';
import { coverOf, eachShelf, listingsIn, onShelf, shapeOf, shelfValues } from './shelves';
import { given, run, unseen, type Values } from './statements';
import { isActivity, unitVectorSql } from './tables';

/** How far, when, which: the order of every list. For `soonest`, all are equally far. */
const sortKey = z.tuple([z.number().min(0).max(4), instant, id]);
type SortKey = z.output<typeof sortKey>;

const BEFORE_ALL: SortKey = [0, '1800-01-01T00:00:00Z', '00000000-0000-0000-0000-000000000000'];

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
function soonest(criteria: Criteria, rows: SQL, after: SortKey): Plan {
  const cover = coverOf(criteria, 5);
  return {
    shape: shapeOf('soonest', criteria, cover),
    values: shelfValues(criteria, cover, Date.parse(after[1]) - 1),
    candidates: () =>
      criteria.extra.length > 0
        ? sql`select ${EQUALLY_FAR} as far, start_at, id from ${listingsIn(criteria, cover)}
            where start_at >= ${given('afterStart', 'timestamptz')} and ${afterCursor(EQUALLY_FAR)}
            order by start_at, id limit ${rows}`
        : sql`select ${EQUALLY_FAR} as far, start_at, id from ${eachShelf}, lateral (
            select start_at, id ${onShelf(cover)} and ${afterCursor(EQUALLY_FAR)}
            order by start_at, id limit ${rows}) first_rows`,
  };
}

/** Measures every match, which suits a search that an area, a last day or words have narrowed. */
function nearestOfAll(criteria: Criteria): Plan {
  const cover = coverOf(criteria, 12);
  return {
    shape: shapeOf('nearest', criteria, cover),
    values: shelfValues(criteria, cover),
    candidates: () => sql`select * from (
      select ${haversine} as far, start_at, id from ${listingsIn(criteria, cover)} offset 0) measured
      where ${afterCursor(sql`far`)}`,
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
        and ${sql.join([matches, afterCursor(far), ...criteria.extra], sql` and `)}
      order by 1 fetch first ${rows} rows with ties`;
  }
  return {
    shape: criteria.extra.length > 0 ? null : 'nearest_outwards',
    values: {},
    candidates,
  };
}

function planFor(query: ListQuery, criteria: Criteria, rows: SQL, after: SortKey): Plan {
  if (query.sort === 'soonest') return soonest(criteria, rows, after);
  const isNarrow = query.bounds || query.to || query.q || query.friendsGoing;
  return isNarrow ? nearestOfAll(criteria) : nearestOutwards(criteria, rows);
}

export async function listActivities(
  context: Context,
  viewerId: string | null,
  query: ListQuery,
): Promise<Page<ActivityCard>> {
  const { db } = context;
  const now = context.now();
  const after = readCursor(query.cursor, sortKey) ?? BEFORE_ALL;
  // The planner must see the limit, and two sizes keep the number of prepared statements small.
  const mostRows = query.limit <= 20 ? 21 : 101;
  const rows = sql.raw(`${mostRows}`);
  const criteria = criteriaOf(query, viewerId, now);
  const { shape, candidates, values } = planFor(query, criteria, rows, after);

  const found = await run(
    db,
    shape && `${shape}_${mostRows}`,
    () =>
      jsonRows(
        { ...cardColumns, far: sql<number>`page.far` },
        sql`from (select * from (${candidates()}) candidates order by far, start_at, id limit ${rows}) page
          join ${activities} on ${activities.id} = page.id order by page.far, page.start_at, page.id`,
      ),
    criteria.values,
    values,
    { afterFar: after[0], afterStart: after[1], afterId: after[2] },
  );
  const { items, nextCursor } = toPage(found, query.limit, (row) => [row.far, row.startAt, row.id]);
  const cards = items.map((row) => toCard(row, now));
  return { items: await personalise(context, viewerId, cards), nextCursor };
}
