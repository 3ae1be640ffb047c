import type { NotificationKind } from '@dive/core/notifications';
import { and, inArray } from 'drizzle-orm';
import { notifications } from '../notifications/tables';
import type { Db } from '../platform/database';

/** Takes notices that no longer stand out of both divers' inboxes. */
export async function retract(
  tx: Db,
  pair: [string, string],
  kinds: NotificationKind[],
): Promise<void> {
  await tx
    .delete(notifications)
    .where(
      and(
        inArray(notifications.userId, pair),
        inArray(notifications.actorId, pair),
        inArray(notifications.kind, kinds),
      ),
    );
}
