import { and, gt, ne } from 'drizzle-orm';
import { lockDiver } from '../accounts/lock';
import { activities } from '../activities/tables';
import { notify } from '../notifications/notify';
import type { Clock } from '../platform/context';
import type { Db } from '../platform/database';
import { lockActivitiesOf, releaseSeatsOf, tellOrganizers } from '../registrations/seats';

/**
 * A suspended diver can neither be reached nor cancel, so their seats go to the waitlist, and it
 * tells how many. Lifting the suspension takes none back from a diver who was promised it.
 */
export async function releaseComingSeatsOf(tx: Db, userId: string, now: Clock): Promise<number> {
  await lockDiver(tx, userId);
  await lockActivitiesOf(tx, userId);
  const isToCome = and(gt(activities.startAt, now()), ne(activities.status, 'cancelled'));
  const left = await releaseSeatsOf(tx, userId, now, isToCome);
  for (const activity of left) {
    await tellOrganizers(tx, activity, 'registration_withdrawn', userId);
    await notify(tx, [userId], { kind: 'registration_released', activityId: activity.id });
  }
  return left.length;
}
