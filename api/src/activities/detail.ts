import type { Activity } from '@dive/core/activities';
import { and, eq, ne, or } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { found } from '../platform/database';
import { managesActivity } from './access';
import { cardColumns, toCard } from './cards';
import { activities } from './tables';

export async function readActivity(
  { db, now }: Context,
  id: string,
  viewerId: string | null,
): Promise<Activity> {
  const canManage = managesActivity(viewerId);
  const rows = await db
    .select({
      ...cardColumns,
      description: activities.description,
      meetingNote: activities.meetingNote,
      plannedDepthM: activities.plannedDepthM,
      cancelReason: activities.cancelReason,
      publisherUserId: activities.publisherUserId,
      orgId: activities.orgId,
      canManage,
    })
    .from(activities)
    .where(and(eq(activities.id, id), or(ne(activities.status, 'draft'), canManage)));
  return toCard(found(rows), now());
}
