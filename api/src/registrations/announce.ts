import { ACTIVE_STATUSES, planChanges } from '@dive/core/activities';
import { and, eq, inArray } from 'drizzle-orm';
import type { ActivityRow } from '../activities/tables';
import { notify, type Notice } from '../notifications/notify';
import type { Db } from '../platform/database';
import { registrations } from './tables';

function noticeOf(before: ActivityRow, after: ActivityRow): Notice | undefined {
  const activityId = after.id;
  if (after.status === 'cancelled') return { kind: 'activity_cancelled', activityId };
  const changed = planChanges(before, after);
  if (changed.length === 0) return undefined;
  return { kind: 'activity_changed', activityId, details: { changed, placeName: after.placeName } };
}

/** The confirmed, pending and waitlisted divers. */
export async function activeDiverIds(tx: Db, activityId: string): Promise<string[]> {
  const divers = await tx
    .select({ id: registrations.userId })
    .from(registrations)
    .where(
      and(eq(registrations.activityId, activityId), inArray(registrations.status, ACTIVE_STATUSES)),
    );
  return divers.map(({ id }) => id);
}

/** Tells its divers of a change to the dates, place or status. */
export async function announceChange(
  tx: Db,
  before: ActivityRow,
  after: ActivityRow,
): Promise<void> {
  const notice = noticeOf(before, after);
  if (notice) await notify(tx, await activeDiverIds(tx, after.id), notice);
}
