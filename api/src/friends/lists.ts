import type { Person } from '@dive/core/accounts';
import type { Page, PageQuery } from '@dive/core/contract';
import {
  GROUP_STANDINGS,
  type Diver,
  type FriendCounts,
  type FriendGroup,
  type Friendship,
  type Standing,
} from '@dive/core/friends';
import { and, eq, inArray, isNull, sql, type SQL } from 'drizzle-orm';
import { personColumns } from '../accounts/columns';
import { users } from '../accounts/tables';
import { found, type Db } from '../platform/database';
import { friendIdsOf, isPair } from './conditions';
import { isAmong, requireVisible } from './lookup';
import { nameHoldsByKey, nameWords } from './name-match';
import { afterName, BY_NAME, nameKey, toNamePage } from './paging';
import { diverColumns, isActive, tieStanding } from './public-columns';
import { friendships } from './tables';

type Tie = Omit<Friendship, 'diver'>;

/** A subquery of `id` and `standing`: everyone who shares a row with the viewer. */
function tiesOf(viewerId: string): SQL {
  return sql`(select ${tieStanding(viewerId)} as standing,
      case when tie.requester_id = ${viewerId} then tie.addressee_id else tie.requester_id end as id
    from ${friendships} tie where tie.requester_id = ${viewerId} or tie.addressee_id = ${viewerId})`;
}

function tieColumn(viewerId: string): SQL<Tie> {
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

export async function listFriendships(
  db: Db,
  viewerId: string,
  { group, q, cursor, limit }: PageQuery & { group?: FriendGroup; q: string },
): Promise<Page<Friendship>> {
  const inGroup = group
    ? inArray(sql`standing`, [...GROUP_STANDINGS[group]])
    : sql`standing <> 'none'`;
  const page = db
    .select({ id: users.id })
    .from(users)
    .where(
      and(
        isAmong(sql`select id from ${tiesOf(viewerId)} ties where ${inGroup}`),
        isActive(sql`${users.id}`),
        nameHoldsByKey(nameWords(q)),
        afterName(cursor),
      ),
    )
    .orderBy(...BY_NAME)
    .limit(limit + 1);
  const rows = await db
    .select({ ...diverColumns(viewerId), tie: tieColumn(viewerId), nameKey })
    .from(users)
    .where(isAmong(page.getSQL()))
    .orderBy(...BY_NAME);
  const { items, nextCursor } = toNamePage(rows, limit);
  return { items: items.map(toFriendship), nextCursor };
}

export async function countFriendships(db: Db, viewerId: string): Promise<FriendCounts> {
  const { rows } = await db.execute<{ standing: Standing; size: number }>(
    sql`select standing, count(*)::int as size from ${tiesOf(viewerId)} ties
      where ${isActive(sql`ties.id`)} group by standing`,
  );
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
  { cursor, limit }: PageQuery,
): Promise<Page<Person>> {
  const other = await requireVisible(db, username, viewerId);
  const rows = await db
    .select({ ...personColumns, nameKey })
    .from(users)
    .where(
      and(
        isAmong(sql`${friendIdsOf(viewerId)} intersect ${friendIdsOf(other.id)}`),
        isNull(users.suspendedAt),
        afterName(cursor),
      ),
    )
    .orderBy(...BY_NAME)
    .limit(limit + 1);
  return toNamePage(rows, limit);
}
