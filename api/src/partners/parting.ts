import { and, eq, gt, inArray, sql, type SQL } from 'drizzle-orm';
import { activities, type ActivityRow } from '../activities/tables';
import { notify } from '../notifications/notify';
import { notifications } from '../notifications/tables';
import type { Db } from '../platform/database';
import { registrations } from '../registrations/tables';
import { buddyPairs, invitations, pairProposals } from './tables';

/** Picks rows of `pair_proposals` or `buddy_pairs`, which have the same columns. */
type Which = SQL;

export const between = (a: string, b: string): Which =>
  sql`(user_id in (${a}, ${b}) and buddy_id in (${a}, ${b}))`;

/** Deletes proposals, and takes their notices back. Call it under the activity's lock. */
export async function dropProposals(tx: Db, activityId: string, which: Which): Promise<void> {
  await tx.execute(sql`with dropped as (
      delete from ${pairProposals} where activity_id = ${activityId} and ${which} returning user_id, buddy_id)
    delete from ${notifications} notice using dropped
    where notice.user_id = dropped.buddy_id and notice.actor_id = dropped.user_id
      and notice.activity_id = ${activityId} and notice.kind = 'pair_proposed'`);
}

/** Ends pairs and proposals, and gives the divers who were paired. Call it under the activity's lock. */
export async function dropPairs(tx: Db, activityId: string, which: Which): Promise<string[]> {
  await dropProposals(tx, activityId, which);
  const ended = await tx
    .delete(buddyPairs)
    .where(and(eq(buddyPairs.activityId, activityId), which))
    .returning({ userId: buddyPairs.userId });
  return ended.map(({ userId }) => userId);
}

/** The notice names nobody, so that it reads the same after a block or a deleted account. */
export function tellPairEnded(tx: Db, activityId: string, userIds: string[]): Promise<void> {
  return notify(tx, userIds, { kind: 'pair_ended', activityId });
}

/** Part of every change of seats: a pair needs two confirmed divers. */
export async function partFromLeavers(tx: Db, activity: ActivityRow, now: string): Promise<void> {
  const { rows } = await tx.execute<{ id: string }>(sql`
    select seat.user_id as id from ${registrations} seat
    where seat.activity_id = ${activity.id} and seat.status <> 'confirmed' and seat.user_id in (
      select user_id from ${buddyPairs} where activity_id = ${activity.id}
      union all select unnest(array[user_id, buddy_id]) from ${pairProposals} where activity_id = ${activity.id})`);
  if (rows.length === 0) return;
  const leavers = rows.map(({ id }) => id);
  const parted = await dropPairs(tx, activity.id, involving(leavers));
  if (activity.status !== 'published' || activity.endAt <= now) return;
  const left = parted.filter((id) => !leavers.includes(id));
  await tellPairEnded(tx, activity.id, left);
}

export function involving(userIds: string[]): Which {
  return sql`(user_id in ${userIds} or buddy_id in ${userIds})`;
}

/** Part of a block, under the lock of the two divers. Past dives stay on the organizer's record. */
export async function partBlocked(
  tx: Db,
  blockerId: string,
  blockedId: string,
  now: string,
): Promise<void> {
  const both = [blockerId, blockedId];
  await tx
    .delete(invitations)
    .where(and(inArray(invitations.inviterId, both), inArray(invitations.inviteeId, both)));
  const theirs = between(blockerId, blockedId);
  const shared = await tx
    .select({ id: activities.id, status: activities.status })
    .from(activities)
    .where(
      and(
        gt(activities.endAt, now),
        sql`${activities.id} = any(array(select activity_id from ${buddyPairs} where ${theirs}
          union all select activity_id from ${pairProposals} where ${theirs}))`,
      ),
    )
    .orderBy(activities.id)
    .for('no key update');
  for (const { id, status } of shared) {
    const wasPaired = (await dropPairs(tx, id, theirs)).length > 0;
    if (wasPaired && status === 'published') await tellPairEnded(tx, id, [blockedId]);
  }
}
