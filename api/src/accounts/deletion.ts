import { and, eq, gt, or, sql } from 'drizzle-orm';
import { isPersonalOf, isUnpublished } from '../activities/access';
import { activities } from '../activities/tables';
import { removeFilesOf } from '../files/removal';
import { reports } from '../moderation/tables';
import { leaveOrganizations } from '../organizations/membership';
import type { Context } from '../platform/context';
import type { Db } from '../platform/database';
import { announceChange } from '../registrations/announce';
import { lockDiver, releaseSeatsOf } from '../registrations/seats';
import { registrations } from '../registrations/tables';
import { eraseNames } from './erase-names';
import { dropProofsOf } from './proofs';
import { readUser } from './service';
import { users } from './tables';

/** In one order, so that two divers who are booked with each other can leave at the same moment. */
async function lockActivitiesOf(tx: Db, userId: string): Promise<void> {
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

async function withdrawActivitiesOf(tx: Db, userId: string, now: string): Promise<void> {
  const isPersonal = isPersonalOf(userId);
  await tx.delete(activities).where(and(isPersonal, isUnpublished));
  const cancelled = await tx
    .update(activities)
    .set({ status: 'cancelled', revision: sql`${activities.revision} + 1` })
    .where(and(isPersonal, eq(activities.status, 'published'), gt(activities.startAt, now)))
    .returning();
  for (const after of cancelled) await announceChange(tx, { ...after, status: 'published' }, after);
}

/** All or nothing. Whatever belongs to the user's row goes with it, by its foreign key. */
export function deleteAccount({ db, config, now }: Context, userId: string): Promise<void> {
  return db.transaction(async (tx) => {
    await lockDiver(tx, userId);
    const user = await readUser(tx, userId);
    await leaveOrganizations(tx, userId);
    await lockActivitiesOf(tx, userId);
    await withdrawActivitiesOf(tx, userId, now());
    await releaseSeatsOf(tx, userId, now);
    await eraseNames(tx, user);
    await dropProofsOf(tx, user);
    await tx.delete(reports).where(eq(reports.targetId, userId));
    await removeFilesOf({ db: tx, config }, userId, () =>
      tx.delete(users).where(eq(users.id, userId)),
    );
  });
}
