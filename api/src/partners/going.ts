import type { Person } from '@dive/core/accounts';
import type { FriendsGoing } from '@dive/core/activities';
import type { Page, PageQuery } from '@dive/core/contract';
import { sql, type SQL } from 'drizzle-orm';
import { personJson } from '../accounts/columns';
import { users } from '../accounts/tables';
import type { UserRef } from '../friends/conditions';
import { isAmong } from '../friends/lookup';
import { pageOfPeople } from '../friends/paging';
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
      'first', (select json_agg(${personJson('mate')} order by mate.search_text)
        from ${users} mate where mate.id = any(party.ids[1:3])))), '{}')
    from (select seat.activity_id, array_agg(seat.user_id order by seat.user_id) as ids
      from ${shownSeats(viewer, activityIds)} group by seat.activity_id) party)`;
}

export function listFriendsGoing(
  db: Db,
  viewerId: string,
  activityId: string,
  page: PageQuery,
): Promise<Page<Person>> {
  const seats = shownSeats(viewerId, sql`array[${activityId}::uuid]`);
  return pageOfPeople(db, isAmong(sql`select seat.user_id from ${seats}`), page);
}
