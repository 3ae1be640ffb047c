import type { NotificationDetails, NotificationKind } from '@dive/core/notifications';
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
  await tx.insert(notifications).values(userIds.map((userId) => ({ userId, ...notice })));
}
