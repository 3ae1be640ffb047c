import { and, eq, isNotNull, sql, type SQL } from 'drizzle-orm';
import { isListed, isPersonalOf, isPublic, organizerIds } from '../activities/access';
import { activities, type ActivityRow } from '../activities/tables';
import { forgetWords } from '../discover/forget-words';
import { notify } from '../notifications/notify';
import type { Clock } from '../platform/context';
import type { Db } from '../platform/database';
import { activeDiverIds } from '../registrations/announce';
import { withSeats } from '../registrations/seats';

type HiddenBy = NonNullable<ActivityRow['hiddenBy']>;

function lockAll(tx: Db, which: SQL | undefined): Promise<ActivityRow[]> {
  return tx.select().from(activities).where(which).orderBy(activities.id).for('no key update');
}

async function everyoneOn(tx: Db, activity: ActivityRow): Promise<string[]> {
  const divers = await activeDiverIds(tx, activity.id);
  return [...new Set([...divers, ...(await organizerIds(tx, activity))])];
}

async function hideAll(tx: Db, which: SQL | undefined, hiddenBy: HiddenBy): Promise<number> {
  const shown = await lockAll(tx, and(which, isPublic));
  for (const activity of shown) {
    await tx
      .update(activities)
      .set({ hiddenBy, statusBeforeHiding: activity.status, status: 'draft' })
      .where(eq(activities.id, activity.id));
    await forgetWords(tx, activity.searchText);
    await notify(tx, await everyoneOn(tx, activity), {
      kind: 'activity_hidden',
      details: { startOn: activity.startOn },
    });
  }
  return shown.length;
}

/** One whose organizer was deleted meanwhile is cancelled, as it would have been then. */
function statusToRestore(activity: ActivityRow, now: string): ActivityRow['status'] {
  const { statusBeforeHiding, publisherUserId, orgId, startAt } = activity;
  const isOrphan = !publisherUserId && !orgId && startAt > now;
  return isOrphan ? 'cancelled' : (statusBeforeHiding ?? 'draft');
}

async function restoreAll(tx: Db, which: SQL | undefined, now: Clock): Promise<number> {
  const hidden = await lockAll(tx, and(which, isNotNull(activities.hiddenBy)));
  for (const activity of hidden) {
    const { id } = activity;
    const status = statusToRestore(activity, now());
    // Seats that were freed meanwhile go to the waitlist.
    await withSeats(tx, id, now, () =>
      tx
        .update(activities)
        .set({
          status,
          hiddenBy: null,
          statusBeforeHiding: null,
          revision: sql`${activities.revision} + 1`,
        })
        .where(eq(activities.id, id)),
    );
    await notify(tx, await everyoneOn(tx, activity), {
      kind: status === 'cancelled' ? 'activity_cancelled' : 'activity_restored',
      activityId: id,
    });
  }
  return hidden.length;
}

/** One that a suspension has hidden already will now outlast that suspension. */
export async function hideActivity(tx: Db, id: string): Promise<void> {
  const isThis = eq(activities.id, id);
  await hideAll(tx, isThis, 'operator');
  await tx
    .update(activities)
    .set({ hiddenBy: 'operator' })
    .where(and(isThis, eq(activities.hiddenBy, 'suspension')));
}

/** False when it was not hidden. */
export async function unhideActivity(tx: Db, id: string, now: Clock): Promise<boolean> {
  return (await restoreAll(tx, eq(activities.id, id), now)) > 0;
}

/** Hides a suspended diver's own activities that have not ended, and tells how many. */
export function hideActivitiesOf(tx: Db, userId: string, now: Clock): Promise<number> {
  return hideAll(tx, and(isPersonalOf(userId), isListed(now())), 'suspension');
}

export function unhideActivitiesOf(tx: Db, userId: string, now: Clock): Promise<number> {
  return restoreAll(tx, and(isPersonalOf(userId), eq(activities.hiddenBy, 'suspension')), now);
}
