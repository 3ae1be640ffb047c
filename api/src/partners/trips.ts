import { Refusal, type Page, type PageQuery } from '@dive/core/contract';
import { MAX_TRIPS, type Trip, type TripInput } from '@dive/core/partners';
import { dayIn, shiftDay } from '@dive/core/time';
import { and, eq, gte, isNotNull, lt, sql, type SQL } from 'drizzle-orm';
import { lockDiver } from '../accounts/lock';
import { readOffset } from '../friends/paging';
import { notify } from '../notifications/notify';
import { notifications } from '../notifications/tables';
import { timeZoneAt } from '../places/time-zone';
import type { Context } from '../platform/context';
import { found, toPage, type Db } from '../platform/database';
import { run } from '../platform/database/statements';
import { daysAhead, nearbyValues, tripsNearby } from './nearby';
import { stays, type StayRow } from './tables';

type TripRow = StayRow & Trip;

const tripsOf = (userId: string): SQL | undefined =>
  and(eq(stays.userId, userId), isNotNull(stays.endOn));

async function currentTrips(db: Db, userId: string, now: string): Promise<TripRow[]> {
  const rows = await db
    .select()
    .from(stays)
    .where(tripsOf(userId))
    .orderBy(stays.startOn, stays.id);
  return rows.filter((row): row is TripRow => daysAhead(row, now) !== null);
}

export async function listTrips(
  { db, now }: Context,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Trip>> {
  const offset = readOffset(cursor);
  return toPage((await currentTrips(db, userId, now())).slice(offset), limit, () => offset + limit);
}

/** For each diver who is there on the same days, the id of their trip. */
async function overlappingTrips(
  tx: Db,
  trip: StayRow,
  now: string,
): Promise<Record<string, string>> {
  const days = daysAhead(trip, now);
  if (!days) return {};
  const byDiver = sql<Record<string, string>>`(select coalesce(json_object_agg(user_id, id), '{}')
    from ${tripsNearby} nearby)`;
  return run(tx, null, () => byDiver, nearbyValues(trip, days));
}

/** The notices that this trip gave. */
function noticesOf({ userId, placeName, createdAt }: StayRow): SQL | undefined {
  return and(
    eq(notifications.actorId, userId),
    eq(notifications.kind, 'trip_overlap'),
    sql`${notifications.details} ->> 'placeName' = ${placeName}`,
    gte(notifications.createdAt, createdAt),
  );
}

/** Tells each diver once, however often the dates are changed. */
async function announce(tx: Db, trip: StayRow, now: string): Promise<void> {
  const news = new Map(Object.entries(await overlappingTrips(tx, trip, now)));
  const told = await tx
    .select({ id: notifications.userId })
    .from(notifications)
    .where(noticesOf(trip));
  for (const { id } of told) news.delete(id);
  const { userId: actorId, placeName } = trip;
  for (const [userId, tripId] of news)
    await notify(tx, [userId], { kind: 'trip_overlap', actorId, details: { placeName, tripId } });
}

const toKilometre = (degrees: number): number => Math.round(degrees * 100) / 100;

/** Posts a trip or, with `id`, replaces one. */
export function saveTrip(
  { db, now }: Context,
  userId: string,
  input: TripInput,
  id?: string,
): Promise<Trip> {
  const position = { lat: toKilometre(input.lat), lon: toKilometre(input.lon) };
  const values = { ...input, ...position, userId, timeZone: timeZoneAt(position) };
  if (!daysAhead(values, now())) throw new Refusal(422, 'trip_is_over', { field: 'endOn' });
  return db.transaction(async (tx) => {
    await lockDiver(tx, userId);
    const trips = await currentTrips(tx, userId, now());
    const before = id ? found(trips.filter((trip) => trip.id === id)) : undefined;
    if (!before && trips.length >= MAX_TRIPS)
      throw new Refusal(409, 'too_many_trips', { values: { limit: MAX_TRIPS } });
    if (before && before.placeName !== input.placeName)
      await tx.delete(notifications).where(noticesOf(before));
    const trip = found(
      await (before
        ? tx.update(stays).set(values).where(eq(stays.id, before.id)).returning()
        : tx.insert(stays).values(values).returning()),
    );
    await announce(tx, trip, now());
    return { ...values, id: trip.id };
  });
}

export function deleteTrip(db: Db, userId: string, id: string): Promise<void> {
  return db.transaction(async (tx) => {
    const trip = found(
      await tx
        .delete(stays)
        .where(and(tripsOf(userId), eq(stays.id, id)))
        .returning(),
    );
    await tx.delete(notifications).where(noticesOf(trip));
  });
}

/** Searches already pass these by. A day's margin covers every time zone. */
export async function forgetPastTrips({ db, now }: Context): Promise<void> {
  await db.delete(stays).where(lt(stays.endOn, shiftDay(dayIn(now(), 'UTC'), -1)));
}
