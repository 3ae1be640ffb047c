import type { Person } from '@dive/core/accounts';
import type { Page, PageQuery } from '@dive/core/contract';
import {
  GROUP_STANDINGS,
  type Diver,
  type FriendCounts,
  type FriendGroup,
  type Friendship,
  type FriendStanding,
} from '@dive/core/friends';
import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { found, preparedOnce, type Db } from '../platform/database';
import { unseen } from '../platform/database/statements';
import { asker, friendIdsOf, isPair, type UserRef } from './conditions';
import { isAmong, requireVisible } from './lookup';
import { nameHolds, nameValues, nameWords } from './name-match';
import { afterName, BY_NAME, nameKey, pageOfPeople, readNameCursor, toNamePage } from './paging';
import { diverColumns, isUnsuspended, tieStanding } from './public-columns';
import { friendships } from './tables';

type Tie = Omit<Friendship, 'diver'>;

/** A subquery of `id` and `standing`: everyone who shares a row with the viewer, and is not suspended. */
const ties = sql`(select * from (
    select ${tieStanding(asker)} as standing, tie.addressee_id as id
      from ${friendships} tie where tie.requester_id = ${asker}
    union all select ${tieStanding(asker)}, tie.requester_id
      from ${friendships} tie where tie.addressee_id = ${asker}) sides
  where ${isUnsuspended(sql`sides.id`)})`;

function tieColumn(viewerId: UserRef): SQL<Tie> {
  return sql`(select json_build_object('id', tie.id, 'requesterId', tie.requester_id,
      'addresseeId', tie.addressee_id, 'buddy', tie.buddy, 'createdAt', tie.created_at,
      'status', case when tie.status = 'declined' and tie.requester_id = ${viewerId}
        then 'pending' else tie.status end)
    from ${friendships} tie where ${isPair(viewerId, users.id, sql`tie`)})`;
}

function toFriendship({ tie, ...diver }: Diver & { tie: Tie }): Friendship {
  return { ...tie, createdAt: new Date(tie.createdAt).toISOString(), diver };
}

export async function readFriendship(
  db: Db,
  viewerId: string,
  otherId: string,
): Promise<Friendship> {
  const rows = await db
    .select({ ...diverColumns(viewerId), tie: tieColumn(viewerId) })
    .from(users)
    .where(eq(users.id, otherId));
  return toFriendship(found(rows));
}

const LARGE_GROUP = sql.raw('500');

const listQuery = preparedOnce((db) => {
  const inGroup = sql`select id from ${ties} ties where standing = any(${unseen('standings', 'text[]')})`;
  const after = afterName([unseen('lastName', 'text'), unseen('lastId', 'uuid')]);
  const [byName, rows] = [sql.join(BY_NAME, sql`, `), unseen('rows', 'int')];
  // Passing a name in order costs a tenth of looking one up, so a large group tries that first.
  const page = sql`with members as materialized (${inGroup}), passed as (
      select id from (select id, search_text from ${users} where ${after} order by ${byName}
        limit (select case when count(*) > ${LARGE_GROUP} then 2 * count(*) else 0 end from members)) in_order
      where (id in (select id from members)) is true and ${nameHolds} limit ${rows})
    select id from passed where (select count(*) from passed) = ${rows}
    union all (select id from ${users} where ${isAmong(sql`select id from members`)} and ${nameHolds} and ${after}
      order by ${byName} limit ${rows})
    limit ${rows}`;
  return db
    .select({ ...diverColumns(asker), tie: tieColumn(asker), nameKey })
    .from(users)
    .where(isAmong(page))
    .orderBy(...BY_NAME)
    .prepare('friendships');
});

export async function listFriendships(
  db: Db,
  viewerId: string,
  { group, q, cursor, limit }: PageQuery & { group?: FriendGroup; q: string },
): Promise<Page<Friendship>> {
  const [lastName, lastId] = readNameCursor(cursor);
  const rows = await listQuery(db).execute({
    ...nameValues(nameWords(q)),
    viewerId,
    standings: group ? GROUP_STANDINGS[group] : Object.values(GROUP_STANDINGS).flat(),
    lastName,
    lastId,
    rows: limit + 1,
  });
  const { items, nextCursor } = toNamePage(rows, limit);
  return { items: items.map(toFriendship), nextCursor };
}

const countsQuery = preparedOnce((db) =>
  db
    .select({ standing: sql<FriendStanding>`standing`, size: sql<number>`count(*)::int` })
    .from(sql`${ties} ties`)
    .groupBy(sql`standing`)
    .prepare('friendship_counts'),
);

export async function countFriendships(db: Db, viewerId: string): Promise<FriendCounts> {
  const rows = await countsQuery(db).execute({ viewerId });
  const sizeOf = (group: FriendGroup): number =>
    rows
      .filter(({ standing }) => GROUP_STANDINGS[group].includes(standing))
      .reduce((sum, { size }) => sum + size, 0);
  return {
    received: sizeOf('received'),
    sent: sizeOf('sent'),
    partners: sizeOf('partners'),
    friends: sizeOf('friends'),
  };
}

export async function listMutualFriends(
  db: Db,
  viewerId: string,
  username: string,
  page: PageQuery,
): Promise<Page<Person>> {
  const other = await requireVisible(db, username, viewerId);
  const mutual = sql`${friendIdsOf(viewerId)} intersect ${friendIdsOf(other.id)}`;
  return pageOfPeople(db, and(isAmong(mutual), isNull(users.suspendedAt)), page);
}
