import { and, eq, gt, sql } from 'drizzle-orm';
import { isPersonalOf, isUnpublished } from '../activities/access';
import { activities } from '../activities/tables';
import { removeFilesOf } from '../files/removal';
import { reports } from '../moderation/tables';
import { leaveOrganizations } from '../organizations/membership';
import type { Context } from '../platform/context';
import type { Db } from '../platform/database';
import { announceChange } from '../registrations/announce';
import { lockActivitiesOf, releaseSeatsOf } from '../registrations/seats';
import { eraseNames } from './erase-names';
import { lockDiver } from './lock';
import { dropProofsOf } from './proofs';
import { readUser } from './service';
import { users } from './tables';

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
