import type { Person } from '@dive/core/accounts';
import type { Page, PageQuery } from '@dive/core/contract';
import type { Suggestion } from '@dive/core/friends';
import { sql } from 'drizzle-orm';
import { personJson } from '../accounts/columns';
import { users } from '../accounts/tables';
import { preparedOnce, toPage, type Db } from '../platform/database';
import { unseen } from '../platform/database/statements';
import { asker, friendIdsOf, isPair, visibleTo } from './conditions';
import { nameKey, readOffset } from './paging';
import { activeFriendIdsOf, diverColumns } from './public-columns';
import { friendships } from './tables';

// Candidates come from a bounded part of a very large circle. Their counts are still exact.
const FRIENDS_ASKED = sql.raw('100');
const NAMES_PER_FRIEND = sql.raw('100');
const MAX_SUGGESTIONS = sql.raw('60');

const candidates = sql`select theirs.id
  from (select id from friends limit ${FRIENDS_ASKED}) mine,
    lateral (select id from ${friendIdsOf(sql`mine.id`)} ids limit ${NAMES_PER_FRIEND}) theirs
  where theirs.id <> ${asker} and theirs.id not in (select id from friends)
  group by theirs.id order by count(*) desc, theirs.id limit ${MAX_SUGGESTIONS}`;

// A sender who withdrew sees the diver again, declined or not: anything else would tell.
const isUnasked = sql`(select tie.id from ${friendships} tie where ${isPair(asker, users.id, sql`tie`)}
  and not (tie.withdrawn and tie.requester_id = ${asker})) is null`;

// `is true` keeps the test a filter, for which the viewer's friends are hashed only once.
const page = sql`(with friends as materialized ${activeFriendIdsOf(asker)},
  judged as materialized (
    select id, array(select theirs.id from ${friendIdsOf(users.id)} theirs
      where (theirs.id in (select id from friends)) is true) as mutual_ids, ${nameKey} as name_key
    from ${users} where id = any(array(${candidates})) and ${visibleTo(asker)} and ${isUnasked})
  select * from judged order by cardinality(mutual_ids) desc, name_key, id
  limit ${unseen('rows', 'int')} offset ${unseen('offset', 'int')}) page`;

const twoMutualFriends = sql<Person[]>`(select coalesce(json_agg(${personJson('via')}
    order by via.search_text), '[]')
  from ${users} via where via.id = any(page.mutual_ids[1:2]))`;

const suggestionsQuery = preparedOnce((db) =>
  db
    .select({
      ...diverColumns(asker),
      mutualCount: sql<number>`cardinality(page.mutual_ids)`,
      via: twoMutualFriends,
    })
    .from(users)
    .innerJoin(page, sql`page.id = ${users.id}`)
    .orderBy(sql`cardinality(page.mutual_ids) desc, page.name_key, page.id`)
    .prepare('friend_suggestions'),
);

export async function listSuggestions(
  db: Db,
  viewerId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Suggestion>> {
  const offset = readOffset(cursor);
  const rows = await suggestionsQuery(db).execute({ viewerId, offset, rows: limit + 1 });
  return toPage(rows, limit, () => offset + limit);
}
