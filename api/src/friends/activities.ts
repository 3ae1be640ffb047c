import type { ActivityCard } from '@dive/core/activities';
import { id, instant, type Page, type PageQuery } from '@dive/core/contract';
import { and, eq, gt, isNull, sql, type SQL } from 'drizzle-orm';
import * as z from 'zod';
import { cardColumns, toCard } from '../activities/cards';
import { personalise } from '../activities/personalise';
import { activities } from '../activities/tables';
import type { Context } from '../platform/context';
import { readCursor, toPage } from '../platform/database';
import { registrations } from '../registrations/tables';
import { areFriends } from './conditions';
import { requireVisible } from './lookup';
import { activeFriendIdsOf } from './public-columns';

/** For a query on `activities`: one of these divers has a seat and chose to show it. */
function isShownBy(diverIds: SQL): SQL {
  return sql`${activities.id} = any(array(select seat.activity_id from ${registrations} seat
    where seat.user_id = any(array(${diverIds})) and seat.status = 'confirmed' and seat.show_going))`;
}

async function listComing(
  context: Context,
  viewerId: string | null,
  condition: SQL | undefined,
  { cursor, limit }: PageQuery,
): Promise<Page<ActivityCard>> {
  const now = context.now();
  const after = readCursor(cursor, z.tuple([instant, id]));
  const rows = await context.db
    .select(cardColumns)
    .from(activities)
    .where(
      and(
        condition,
        eq(activities.status, 'published'),
        gt(activities.endAt, now),
        after && sql`(${activities.startAt}, ${activities.id}) > (${after[0]}, ${after[1]})`,
      ),
    )
    .orderBy(activities.startAt, activities.id)
    .limit(limit + 1);
  const { items, nextCursor } = toPage(rows, limit, (row) => [row.startAt, row.id]);
  const cards = items.map((row) => toCard(row, now));
  return { items: await personalise(context, viewerId, cards), nextCursor };
}

export function listFriendsActivities(
  context: Context,
  viewerId: string,
  page: PageQuery,
): Promise<Page<ActivityCard>> {
  return listComing(context, viewerId, isShownBy(activeFriendIdsOf(viewerId)), page);
}

export async function listGoing(
  context: Context,
  viewerId: string,
  username: string,
  page: PageQuery,
): Promise<Page<ActivityCard>> {
  const diver = await requireVisible(context.db, username, viewerId);
  const maySee = diver.id === viewerId ? undefined : areFriends(viewerId, diver.id);
  return listComing(context, viewerId, and(maySee, isShownBy(sql`select ${diver.id}::uuid`)), page);
}

/** An organization's activities are left out: their cards do not name who published them. */
export async function listOrganizing(
  context: Context,
  viewerId: string | null,
  username: string,
  page: PageQuery,
): Promise<Page<ActivityCard>> {
  const diver = await requireVisible(context.db, username, viewerId);
  const isOwn = and(eq(activities.publisherUserId, diver.id), isNull(activities.orgId));
  return listComing(context, viewerId, isOwn, page);
}
