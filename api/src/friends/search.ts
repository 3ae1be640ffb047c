import { username } from '@dive/core/accounts';
import type { Page, PageQuery } from '@dive/core/contract';
import type { Diver } from '@dive/core/friends';
import { sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { preparedOnce, toPage, type Db } from '../platform/database';
import { unseen } from '../platform/database/statements';
import { asker, friendIdsOf, visibleTo } from './conditions';
import { isAmong } from './lookup';
import { nameHolds, nameIsIndexed, nameStartsWith, nameValues, nameWords } from './name-match';
import { BY_NAME, readOffset } from './paging';
import { activeFriendIdsOf, diverColumns, mutualCount } from './public-columns';

/** Up to this many matches are all ranked. Past it, the viewer's circle is searched as well. */
const MAX_STRANGERS = sql.raw('50');
const MAX_FRIENDS = sql.raw('2500');
const MAX_KNOWN = sql.raw('50');
/** Friends of friends fill a smaller circle up to this size. */
const FULL_CIRCLE = sql.raw('1000');
/** A first letter matches so many that a few rows hold enough, sooner than the index gives them. */
const SAMPLE = sql.raw('600');

const [skipped, wanted] = [unseen('offset', 'int'), unseen('rows', 'int')];
const friendIds = sql`(select id from friends)`;

const circle = sql`(select id from friends limit ${MAX_FRIENDS}) union all (
  select theirs.id from friends, lateral (select id from ${friendIdsOf(sql`friends.id`)} ids limit ${FULL_CIRCLE}) theirs
  limit greatest(0, ${FULL_CIRCLE} - (select count(*) from friends)))`;

// Either every match is tested for the circle, or the circle for the name, whichever is fewer.
const isRare = sql`(select (select count(*) from sampled) * reltuples / ${SAMPLE} < (select count(*) from circle)
  from pg_class where oid = 'users'::regclass)`;
const circleMatches = sql`select id from indexed where ${isRare} and (id in (select id from circle)) is true
  union all (select circle.id from circle where not ${isRare}
    and (select ${nameHolds} from ${users} where ${users.id} = circle.id) limit ${MAX_KNOWN})`;

// Each part is read only as far as it is needed.
const matches = sql`sampled as (
    select id from (select id, search_text from ${users} limit ${SAMPLE}) first_rows
    where ${nameHolds} limit ${MAX_STRANGERS}
  ), indexed as materialized (select id from ${users} where ${nameIsIndexed}
  ), anyone as (
    select id from sampled where (select count(*) from sampled) = ${MAX_STRANGERS}
    union all select id from indexed limit ${MAX_STRANGERS}
  ), circle as materialized (${circle}
  ), handle as (select id from ${users} where username = ${unseen('handle', 'text')}
  ), matches as (
    select id from anyone union select id from handle
    union select id from (${circleMatches}) known where (select count(*) from anyone) = ${MAX_STRANGERS})`;

const isHandle = sql`(${users.id} = (select id from handle)) is true`;
// Mutual friends are not counted while friends alone fill the page.
const closeness = sql`case when ${users.id} in (select id from friends) then null
  when (select count(*) filter (where id in (select id from friends)) from matches) >= ${skipped} + ${wanted} then 0
  else ${mutualCount(asker, friendIds)} end`;

// With its @, a username means that diver and no other.
const rankedIds = sql`with ${matches} select id from ${users}
  where ${isAmong(sql`select id from matches`)} and ${visibleTo(asker)}
  order by (${unseen('hasAt', 'bool')} and ${isHandle}) desc, ${closeness} desc nulls first,
    ${isHandle} desc, ${nameStartsWith} desc, ${sql.join(BY_NAME, sql`, `)}
  limit ${wanted} offset ${skipped}`;

const searchQuery = preparedOnce((db) =>
  db
    .with(db.$with('friends', {}).as(activeFriendIdsOf(asker)))
    .select({ ...diverColumns(asker), mutualCount: mutualCount(asker, friendIds) })
    .from(users)
    .innerJoin(
      sql`unnest(array(${rankedIds})) with ordinality page (id, place)`,
      sql`page.id = ${users.id}`,
    )
    .orderBy(sql`page.place`)
    .prepare('diver_search'),
);

export async function searchDivers(
  db: Db,
  viewerId: string | null,
  { q, cursor, limit }: PageQuery & { q: string },
): Promise<Page<Diver>> {
  const offset = readOffset(cursor);
  const words = nameWords(q);
  if (words.length === 0) return { items: [], nextCursor: null };
  const rows = await searchQuery(db).execute({
    ...nameValues(words),
    viewerId,
    handle: username.safeParse(q).data ?? '',
    hasAt: q.startsWith('@'),
    offset,
    rows: limit + 1,
  });
  return toPage(rows, limit, () => offset + limit);
}
