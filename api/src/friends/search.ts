import { username } from '@dive/core/accounts';
import type { Page, PageQuery } from '@dive/core/contract';
import type { Diver } from '@dive/core/friends';
import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { toPage, type Db } from '../platform/database';
import { friendIdsOf, visibleTo } from './conditions';
import { isAmong } from './lookup';
import { nameHolds, nameHoldsByKey, nameStartsWith, nameWords } from './name-match';
import { BY_NAME, readOffset } from './paging';
import { diverColumns, mutualCount } from './public-columns';

/** Up to this many matches are all ranked. Past it, the viewer's circle is searched as well. */
const MAX_STRANGERS = 100;
const MAX_CIRCLE = 2500;

/** Friends first, then their friends. */
function circleOf(viewerId: string | null): SQL {
  return sql`${friendIdsOf(viewerId)} union all
    select theirs.id from ${friendIdsOf(viewerId)} mine,
      lateral (select id from ${friendIdsOf(sql`mine.id`)} ids limit ${MAX_CIRCLE}) theirs
    limit ${MAX_CIRCLE}`;
}

export async function searchDivers(
  db: Db,
  viewerId: string | null,
  { q, cursor, limit }: PageQuery & { q: string },
): Promise<Page<Diver>> {
  const offset = readOffset(cursor);
  const words = nameWords(q);
  if (words.length === 0) return { items: [], nextCursor: null };

  const isHandle = eq(users.username, username.safeParse(q).data ?? '');
  const candidates = sql`with anyone as (select id from ${users} where ${nameHolds(words)} limit ${MAX_STRANGERS})
    select id from anyone
    union all select id from ${users} where ${isHandle}
    union all select id from ${users} where ${isAmong(circleOf(viewerId))} and ${nameHoldsByKey(words)}
      and (select count(*) from anyone) = ${MAX_STRANGERS}`;
  const friendsThenTheirs = sql`case when ${users.id} in ${friendIdsOf(viewerId)} then null
    else ${mutualCount(viewerId)} end desc nulls first`;

  const rows = await db
    .select(diverColumns(viewerId))
    .from(users)
    .where(and(isAmong(candidates), visibleTo(viewerId)))
    .orderBy(
      // With its @, a username means that diver and no other.
      desc(sql`(${q.startsWith('@')} and ${isHandle})`),
      friendsThenTheirs,
      desc(isHandle),
      desc(nameStartsWith(words)),
      ...BY_NAME,
    )
    .limit(limit + 1)
    .offset(offset);
  return toPage(rows, limit, () => offset + limit);
}
