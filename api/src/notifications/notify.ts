import type { NotificationDetails, NotificationKind } from '@dive/core/notifications';
import { sql } from 'drizzle-orm';
import type { Db } from '../platform/database';
import { notifications } from './tables';

export interface Notice {
  kind: NotificationKind;
  actorId?: string;
  activityId?: string;
  orgId?: string;
  details?: NotificationDetails;
}

/** Call it inside the transaction of the cause, so that neither is stored without the other. */
export async function notify(tx: Db, userIds: string[], notice: Notice): Promise<void> {
  if (userIds.length === 0) return;
  const { kind, actorId = null, activityId = null, orgId = null, details = {} } = notice;
  // One array, since a row of parameters each is slow to build and stops at 65,535.
  await tx.execute(sql`
    insert into ${notifications} (user_id, kind, actor_id, activity_id, org_id, details)
    select recipient, ${kind}, ${actorId}::uuid, ${activityId}::uuid, ${orgId}::uuid,
      ${JSON.stringify(details)}::text::jsonb
    from unnest(${sql.param(userIds)}::uuid[]) recipient`);
}
