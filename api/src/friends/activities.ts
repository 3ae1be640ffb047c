import type { ActivityCard } from '@dive/core/activities';
import type { Page, PageQuery } from '@dive/core/contract';
import { and, sql, type SQL } from 'drizzle-orm';
import { isPersonalOf } from '../activities/access';
import { listComing } from '../activities/coming';
import { activities } from '../activities/tables';
import type { Context } from '../platform/context';
import { registrations } from '../registrations/tables';
import { areFriends } from './conditions';
import { requireVisible } from './lookup';
import { activeFriendIdsOf } from './public-columns';

/** For a query on `activities`: one of these divers has a seat and chose to show it. */
function isShownBy(diverIds: SQL): SQL {
  return sql`${activities.id} = any(array(select seat.activity_id from ${registrations} seat
    where seat.user_id = any(array(${diverIds})) and seat.status = 'confirmed' and seat.show_going))`;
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
  const isOwn = isPersonalOf(diver.id);
  return listComing(context, viewerId, isOwn, page);
}
