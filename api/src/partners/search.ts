import { Refusal, type PageQuery } from '@dive/core/contract';
import { rankMatches, type Days, type MatchPage } from '@dive/core/partners';
import { eq, sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { asker } from '../friends/conditions';
import { readOffset } from '../friends/paging';
import { diverColumns, publicFacts, publicRank } from '../friends/public-columns';
import type { Context } from '../platform/context';
import { preparedOnce, toPage } from '../platform/database';
import { given } from '../platform/database/statements';
import { daysAhead, homesNearby, nearbyValues, tripsNearby } from './nearby';
import { stays } from './tables';

const { homeName, loggedDives, lastDiveOn, languages, interests } = publicFacts;

// As JSON, which the driver reads several times faster than an array.
const judged = {
  rank: publicRank,
  loggedDives,
  languages: sql<string[]>`to_json(${languages})`,
  interests: sql<string[]>`to_json(${interests})`,
};

const originQuery = preparedOnce((db) => {
  const tripId = given('tripId', 'uuid');
  return db
    .select({ stay: stays, ...judged })
    .from(stays)
    .innerJoin(users, eq(users.id, stays.userId))
    .where(
      sql`${stays.userId} = ${asker}
        and case when ${stays.endOn} is null then ${tripId} is null else ${stays.id} = ${tripId} end`,
    )
    .prepare('partner_origin');
});

const candidatesQuery = preparedOnce((db) =>
  db
    .select({
      id: users.id,
      km: sql<number>`sqrt(nearby.km_squared)`,
      placeName: sql<string | null>`coalesce(trip.place_name, ${homeName})`,
      days: sql<Days | null>`trip.days`,
      ...judged,
    })
    .from(users)
    .innerJoin(
      sql`(select id as trip_id, user_id, km_squared from ${tripsNearby} trips
        union all select null, user_id, km_squared from ${homesNearby} homes) nearby`,
      sql`nearby.user_id = ${users.id}`,
    )
    .leftJoin(
      sql`(select id, place_name, json_build_object('startOn', start_on, 'endOn', end_on) as days
        from ${stays}) trip`,
      sql`trip.id = nearby.trip_id`,
    )
    .orderBy(sql`nearby.trip_id`)
    .prepare('partner_candidates'),
);

const diversQuery = preparedOnce((db) =>
  db
    .select({ ...diverColumns(asker), loggedDives, lastDiveOn })
    .from(users)
    .where(sql`${users.id} = any(array(select unnest(${sql.placeholder('ids')}::uuid[])))`)
    .prepare('partner_divers'),
);

/** Only a diver who can be found in a place may look there. */
export async function searchPartners(
  { db, now }: Context,
  viewerId: string,
  { tripId, cursor, limit }: PageQuery & { tripId?: string },
): Promise<MatchPage> {
  const offset = readOffset(cursor);
  const [me] = await originQuery(db).execute({ viewerId, tripId: tripId ?? null });
  const days = me && daysAhead(me.stay, now());
  if (!days) throw tripId ? new Refusal(404, 'not_found') : new Refusal(409, 'not_findable');

  const candidates = await candidatesQuery(db).execute(nearbyValues(me.stay, days));
  const ranked = rankMatches({ ...me, days: tripId ? days : null }, candidates);
  const { items, nextCursor } = toPage(ranked.slice(offset), limit, () => offset + limit);
  const divers = await diversQuery(db).execute({ viewerId, ids: items.map(({ id }) => id) });
  return {
    items: items.flatMap(({ id, reasons }) =>
      divers.filter((diver) => diver.id === id).map((diver) => ({ ...diver, reasons })),
    ),
    nextCursor,
    total: ranked.length,
  };
}
