import { activityPath, type Activity } from '@dive/core/activities';
import { and, eq, or, sql } from 'drizzle-orm';
import { asker } from '../friends/conditions';
import { friendsGoingTo } from '../partners/going';
import type { Context } from '../platform/context';
import { found, preparedOnce } from '../platform/database';
import { viewerFacts, viewerFields } from '../registrations/viewer';
import { isPublic, managesActivity } from './access';
import { cardColumns, toCard } from './cards';
import { activities } from './tables';

const detailColumns = {
  ...cardColumns,
  description: activities.description,
  meetingNote: activities.meetingNote,
  plannedDepthM: activities.plannedDepthM,
  cancelReason: activities.cancelReason,
  publisherUserId: activities.publisherUserId,
  orgId: activities.orgId,
  revision: activities.revision,
};

const isAskedFor = eq(activities.id, sql.placeholder('id'));

const guestQuery = preparedOnce((db) =>
  db
    .select(detailColumns)
    .from(activities)
    .where(and(isAskedFor, isPublic))
    .prepare('activity_for_guest'),
);

const diverQuery = preparedOnce((db) => {
  const viewerId = sql.placeholder('viewerId');
  const canManage = managesActivity(viewerId);
  const facts = viewerFacts(viewerId, sql`array[${activities}.id]`);
  const going = friendsGoingTo(asker, sql`array[${sql.placeholder('id')}::uuid]`);
  return db
    .select({ ...detailColumns, canManage, facts, going })
    .from(activities)
    .where(and(isAskedFor, or(isPublic, canManage)))
    .prepare('activity_for_diver');
});

/** One prepared query, for a guest and for a diver alike. */
export async function readActivity(
  { config, db, now }: Context,
  id: string,
  viewerId: string | null,
): Promise<Activity> {
  const publicUrl = config.PUBLIC_URL ? config.PUBLIC_URL + activityPath(id) : null;
  if (!viewerId) {
    const row = found(await guestQuery(db).execute({ id }));
    return toCard({ ...row, publicUrl, canManage: false }, now());
  }
  const { facts, going, ...row } = found(await diverQuery(db).execute({ id, viewerId }));
  const personal = { ...viewerFields(row, facts, row.canManage), friendsGoing: going[id] };
  return toCard({ ...row, publicUrl, ...personal }, now());
}
