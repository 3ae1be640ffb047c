import type { Person } from '@dive/core/accounts';
import type { Page, PageQuery } from '@dive/core/contract';
import type { Suggestion } from '@dive/core/friends';
import { and, desc, sql, type SQL } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { toPage, type Db } from '../platform/database';
import { friendIdsOf, isPair, visibleTo } from './conditions';
import { isAmong } from './lookup';
import { BY_NAME, readOffset } from './paging';
import { activeFriendIdsOf, diverColumns } from './public-columns';
import { friendships } from './tables';

// Candidates come from a bounded part of a very large circle. Their counts are still exact.
const FRIENDS_ASKED = 100;
const NAMES_PER_FRIEND = 100;
const MAX_SUGGESTIONS = 60;

function candidatesFor(viewerId: string): SQL {
  return sql`select theirs.id
    from (select id from ${activeFriendIdsOf(viewerId)} ids limit ${FRIENDS_ASKED}) mine,
      lateral (select id from ${friendIdsOf(sql`mine.id`)} ids limit ${NAMES_PER_FRIEND}) theirs
    where theirs.id <> ${viewerId} and theirs.id not in ${friendIdsOf(viewerId)}
    group by theirs.id order by count(*) desc, theirs.id limit ${MAX_SUGGESTIONS}`;
}

// `is true` keeps the test a filter, for which the viewer's friends are hashed only once.
function twoMutualFriends(viewerId: string): SQL<Person[]> {
  return sql`(select coalesce(json_agg(json_build_object('id', via.id, 'username', via.username,
      'displayName', via.display_name, 'avatarUrl', via.avatar_url) order by via.search_text), '[]')
    from ${users} via where via.id = any(array(select theirs.id from ${friendIdsOf(users.id)} theirs
      where (theirs.id in ${activeFriendIdsOf(viewerId)}) is true limit 2)))`;
}

export async function listSuggestions(
  db: Db,
  viewerId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Suggestion>> {
  const offset = readOffset(cursor);
  const { mutualCount, ...columns } = diverColumns(viewerId);
  // A sender who withdrew sees the diver again, declined or not: anything else would tell.
  const isUnasked = sql`(select tie.id from ${friendships} tie where ${isPair(viewerId, users.id, sql`tie`)}
    and not (tie.withdrawn and tie.requester_id = ${viewerId})) is null`;
  const rows = await db
    .select({
      ...columns,
      mutualCount: mutualCount.as('mutual_count'),
      via: twoMutualFriends(viewerId),
    })
    .from(users)
    .where(and(isAmong(candidatesFor(viewerId)), visibleTo(viewerId), isUnasked))
    .orderBy(desc(sql`mutual_count`), ...BY_NAME)
    .limit(limit + 1)
    .offset(offset);
  return toPage(rows, limit, () => offset + limit);
}
