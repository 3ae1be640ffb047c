import { ACTIVE_STATUSES, freeSpotsOf } from '@dive/core/activities';
import { seatStatus } from '@dive/core/registrations';
import { and, eq, inArray, or, sql, type SQL } from 'drizzle-orm';
import { lockDiver } from '../accounts/lock';
import { organizerIds } from '../activities/access';
import { activities, type ActivityRow } from '../activities/tables';
import { notify } from '../notifications/notify';
import { partFromLeavers } from '../partners/parting';
import type { Clock } from '../platform/context';
import { found, type Db } from '../platform/database';
import { attachedDocuments, highestCard, loggedDives } from './qualifications';
import { registrations, type RegistrationRow } from './tables';

/** What a registered diver is judged on. Select these from `registrations`. */
export const judgedColumns = {
  card: highestCard(sql`${registrations}.user_id`),
  loggedDives: loggedDives(sql`${registrations}.user_id`),
  documents: attachedDocuments(sql`${registrations}.id`),
};

async function recount(tx: Db, activityId: string): Promise<ActivityRow> {
  const counted = (status: RegistrationRow['status']): SQL<number> =>
    tx.$count(
      registrations,
      and(eq(registrations.activityId, activityId), eq(registrations.status, status)),
    );
  return found(
    await tx
      .update(activities)
      .set({
        confirmedCount: counted('confirmed'),
        pendingCount: counted('pending'),
        waitlistCount: counted('waitlisted'),
      })
      .where(eq(activities.id, activityId))
      .returning(),
  );
}

async function promote(tx: Db, activity: ActivityRow): Promise<void> {
  const activityId = activity.id;
  const oldest = await tx
    .select({ id: registrations.id, userId: registrations.userId, ...judgedColumns })
    .from(registrations)
    .where(and(eq(registrations.activityId, activityId), eq(registrations.status, 'waitlisted')))
    .orderBy(registrations.ticket)
    .limit(freeSpotsOf(activity));

  for (const status of ['confirmed', 'pending'] as const) {
    const divers = oldest.filter((diver) => seatStatus(activity, diver) === status);
    const [first] = divers;
    if (!first) continue;
    const ids = divers.map(({ id }) => id);
    await tx.update(registrations).set({ status }).where(inArray(registrations.id, ids));
    const userIds = divers.map(({ userId }) => userId);
    await notify(tx, userIds, { kind: `registration_${status}`, activityId });
    if (status === 'pending')
      await tellOrganizers(tx, activity, 'registration_received', first.userId);
  }
}

export async function tellOrganizers(
  tx: Db,
  activity: ActivityRow,
  kind: 'registration_received' | 'registration_withdrawn',
  actorId: string,
): Promise<void> {
  const others = (await organizerIds(tx, activity)).filter((id) => id !== actorId);
  await notify(tx, others, { kind, actorId, activityId: activity.id });
}

/**
 * The one path for whatever changes who holds a seat or how many there are. It locks the activity
 * until `tx` commits, runs `change`, then gives each free seat to whoever has waited longest.
 */
export async function withSeats<Result>(
  tx: Db,
  activityId: string,
  now: Clock,
  change: (locked: ActivityRow) => Promise<Result>,
): Promise<Result> {
  const locked = await tx
    .select()
    .from(activities)
    .where(eq(activities.id, activityId))
    .for('no key update');
  const result = await change(found(locked));
  const activity = await recount(tx, activityId);
  await partFromLeavers(tx, activity, now());
  const takesDivers = activity.status === 'published' && now() < activity.startAt;
  if (takesDivers && activity.waitlistCount > 0 && freeSpotsOf(activity) > 0) {
    await promote(tx, activity);
    await recount(tx, activityId);
  }
  return result;
}

/** In one order, so that two divers who are booked with each other can leave at the same moment. */
export async function lockActivitiesOf(tx: Db, userId: string): Promise<void> {
  const booked = tx
    .select({ id: registrations.activityId })
    .from(registrations)
    .where(eq(registrations.userId, userId));
  await tx
    .select({ id: activities.id })
    .from(activities)
    .where(or(eq(activities.publisherUserId, userId), sql`${activities.id} = any(array${booked})`))
    .orderBy(activities.id)
    .for('no key update');
}

/** Cancels a diver's registrations, or those on the `activities` that `only` picks, and gives these. */
export async function releaseSeatsOf(
  tx: Db,
  userId: string,
  now: Clock,
  only?: SQL,
): Promise<ActivityRow[]> {
  await lockDiver(tx, userId);
  const held = await tx
    .select({ id: registrations.id, activity: activities })
    .from(registrations)
    .innerJoin(activities, eq(activities.id, registrations.activityId))
    .where(
      and(eq(registrations.userId, userId), inArray(registrations.status, ACTIVE_STATUSES), only),
    )
    // Always locked in this order, so that two deletions never wait on each other.
    .orderBy(registrations.activityId);
  for (const { id, activity } of held) {
    await withSeats(tx, activity.id, now, () =>
      tx.update(registrations).set({ status: 'cancelled' }).where(eq(registrations.id, id)),
    );
  }
  return held.map(({ activity }) => activity);
}
