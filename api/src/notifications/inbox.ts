import type { Page, PageQuery } from '@dive/core/contract';
import { kindsUnder, type Notification, type ReadSelection } from '@dive/core/notifications';
import { and, desc, eq, inArray, isNull, lte, notInArray, sql, type SQL } from 'drizzle-orm';
import { personColumns } from '../accounts/columns';
import { users } from '../accounts/tables';
import { isHidden } from '../activities/access';
import { activities } from '../activities/tables';
import { blockedBetween, hiddenFrom } from '../friends/conditions';
import { organizations } from '../organizations/tables';
import { pastCursor, toPage, type Db } from '../platform/database';
import { notifications } from './tables';

// A block hides what one diver does towards another, but never news of a booking.
const PERSONAL_KINDS = kindsUnder('messages', 'friendRequests', 'discussionReplies').filter(
  (kind) => kind !== 'pair_ended',
);

const isImpersonal = notInArray(notifications.kind, PERSONAL_KINDS);

/** For a query that joins the actor as `users`. */
const isShown = sql`(${isImpersonal} or (${users.suspendedAt} is null
  and not ${blockedBetween(notifications.userId, notifications.actorId)}))
  and not ${isHidden(notifications.activityId)}`;

/** Newest first, with their subjects, and without those that a block or the operator hides. */
export function selectNotifications(
  db: Db,
  where: SQL | undefined,
  limit: number,
): Promise<(Notification & { userId: string })[]> {
  return db
    .select({
      id: notifications.id,
      userId: notifications.userId,
      kind: notifications.kind,
      actor: personColumns,
      activity: { id: activities.id, title: activities.title },
      organization: { id: organizations.id, name: organizations.name },
      details: notifications.details,
      createdAt: notifications.createdAt,
      readAt: notifications.readAt,
    })
    .from(notifications)
    .leftJoin(users, eq(users.id, notifications.actorId))
    .leftJoin(activities, eq(activities.id, notifications.activityId))
    .leftJoin(organizations, eq(organizations.id, notifications.orgId))
    .where(and(where, isShown))
    .orderBy(desc(notifications.createdAt), desc(notifications.id))
    .limit(limit);
}

export async function listInbox(
  db: Db,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Notification>> {
  const where = and(
    eq(notifications.userId, userId),
    pastCursor(cursor, [notifications.createdAt, notifications.id], 'desc'),
  );
  return toPage(await selectNotifications(db, where, limit + 1), limit, (last) => [
    last.createdAt,
    last.id,
  ]);
}

export async function countUnread(db: Db, userId: string): Promise<number> {
  // As `isShown`, without a look-up for each of what may be thousands.
  const isCounted = sql`(${isImpersonal} or (${notifications.actorId} in ${hiddenFrom(userId)}) is not true)
    and not ${isHidden(notifications.activityId)}`;
  const [unread] = await db
    .select({ count: sql<number>`count(*)::int` })
    .from(notifications)
    .where(and(eq(notifications.userId, userId), isNull(notifications.readAt), isCounted));
  return unread?.count ?? 0;
}

/** Picks rows to update, locked in one order so that two such updates cannot deadlock. */
function lockedInOrder(db: Db, where: SQL | undefined): SQL {
  const rows = db.select({ id: notifications.id }).from(notifications).where(where);
  return inArray(notifications.id, rows.orderBy(notifications.id).for('update'));
}

export async function markRead(db: Db, userId: string, only: ReadSelection): Promise<void> {
  const unread = and(
    eq(notifications.userId, userId),
    isNull(notifications.readAt),
    only.id ? eq(notifications.id, only.id) : undefined,
    only.until ? lte(notifications.createdAt, only.until) : undefined,
  );
  await db
    .update(notifications)
    .set({ readAt: sql`now()` })
    .where(lockedInOrder(db, unread));
}
