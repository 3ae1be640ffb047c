import type { Person } from '@dive/core/accounts';
import type { FriendsGoing } from '@dive/core/activities';
import type { Page, PageQuery } from '@dive/core/contract';
import { and, sql, type SQL } from 'drizzle-orm';
import { personColumns } from '../accounts/columns';
import { users } from '../accounts/tables';
import type { UserRef } from '../friends/conditions';
import { isAmong } from '../friends/lookup';
import { afterName, BY_NAME, nameKey, readNameCursor, toNamePage } from '../friends/paging';
import { activeFriendIdsOf } from '../friends/public-columns';
import type { Db } from '../platform/database';
import { registrations } from '../registrations/tables';

// `is true` keeps the test a filter, for which the viewer's friends are hashed only once.
function shownSeats(viewer: UserRef, activityIds: SQL): SQL {
  return sql`${registrations} seat where seat.activity_id = any(${activityIds})
    and seat.status = 'confirmed' and seat.show_going
    and (seat.user_id in ${activeFriendIdsOf(viewer)}) is true`;
}

/** One value for a whole page of cards, by activity. Those that no friend goes to are left out. */
export function friendsGoingTo(
  viewer: UserRef,
  activityIds: SQL,
): SQL<Record<string, FriendsGoing | undefined>> {
  return sql`(select coalesce(json_object_agg(party.activity_id, json_build_object(
      'count', cardinality(party.ids),
      'first', (select json_agg(json_build_object('id', mate.id, 'username', mate.username,
          'displayName', mate.display_name, 'avatarUrl', mate.avatar_url) order by mate.search_text)
        from ${users} mate where mate.id = any(party.ids[1:3])))), '{}')
    from (select seat.activity_id, array_agg(seat.user_id order by seat.user_id) as ids
      from ${shownSeats(viewer, activityIds)} group by seat.activity_id) party)`;
}

export async function listFriendsGoing(
  db: Db,
  viewerId: string,
  activityId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Person>> {
  const seats = shownSeats(viewerId, sql`array[${activityId}::uuid]`);
  const rows = await db
    .select({ ...personColumns, nameKey })
    .from(users)
    .where(and(isAmong(sql`select seat.user_id from ${seats}`), afterName(readNameCursor(cursor))))
    .orderBy(...BY_NAME)
    .limit(limit + 1);
  return toNamePage(rows, limit);
}
