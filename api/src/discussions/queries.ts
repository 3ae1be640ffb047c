import type { Person } from '@dive/core/accounts';
import type { Page } from '@dive/core/contract';
import type { Post, PostQuery } from '@dive/core/discussions';
import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import * as z from 'zod';
import { personColumns, personJson } from '../accounts/columns';
import { users } from '../accounts/tables';
import { blockedIdsOf } from '../friends/conditions';
import { isUnsuspended } from '../friends/public-columns';
import { readCursor, toPage, type Db } from '../platform/database';
import type { Reading, Target } from './access';
import { posts, threadKeyOf } from './tables';

const threadKey = threadKeyOf(posts);

export function isIn({ targetType, targetId }: Target): SQL {
  return eq(targetType === 'org' ? posts.orgId : posts.activityId, targetId);
}

/** The post is not deleted, and no block or suspension hides its author. */
export function isReadable(
  { viewerId, moderates }: Reading,
  post: SQLWrapper = posts,
): SQL<boolean> {
  const author = sql`${post}.user_id`;
  const isUnblocked = moderates ? sql`true` : sql`${author} not in (${blockedIdsOf(viewerId)})`;
  return sql`(not ${post}.deleted and (${author} is null or (${isUnsuspended(author)} and ${isUnblocked})))`;
}

export async function selectPosts(
  db: Db,
  reading: Reading,
  which: SQL | undefined,
  limit: number,
): Promise<(Post & { place: number[] })[]> {
  const { targetType, targetId, viewerId, moderates } = reading;
  const isShown = isReadable(reading);
  // `offset 0` keeps this a lookup for the few posts that need it, not a hash of every reply.
  const headsReplies = sql`exists (select 1 from ${posts} reply
    where reply.thread = ${posts}.number and ${isReadable(reading, sql`reply`)} offset 0)`;
  const rows = await db
    .select({
      post: posts,
      isShown,
      author: personColumns,
      replyTo: sql<Person | null>`(select ${personJson('u')}
        from ${posts} parent join ${users} u on u.id = parent.user_id
        where parent.id = ${posts}.parent_id and parent.thread is not null
          and ${isReadable(reading, sql`parent`)})`,
    })
    .from(posts)
    .leftJoin(users, eq(users.id, posts.userId))
    .where(and(isIn(reading), which, sql`(${isShown} or ${headsReplies})`))
    .orderBy(threadKey, posts.number)
    .limit(limit);
  return rows.map(({ post, isShown, author, replyTo }) => ({
    ...post,
    targetType,
    targetId,
    replyTo,
    author: isShown ? author : null,
    body: isShown ? post.body : '',
    hidden: !isShown && !post.deleted,
    canDelete: isShown && (moderates || post.userId === viewerId),
    place: [-(post.thread ?? post.number), post.number],
  }));
}

export async function listPosts(
  db: Db,
  reading: Reading,
  { threadOf, cursor, limit }: PostQuery,
): Promise<Page<Post>> {
  const after = readCursor(cursor, z.tuple([z.int(), z.int()]));
  const isAfter = after && sql`(${threadKey}, ${posts.number}) > (${after[0]}, ${after[1]})`;
  const isInThread = threadOf
    ? sql`${threadKey} = (select ${threadKeyOf({ thread: sql`one.thread`, number: sql`one.number` })}
        from ${posts} one where one.id = ${threadOf})`
    : undefined;
  const rows = await selectPosts(db, reading, and(isAfter, isInThread), limit + 1);
  return toPage(rows, limit, (post) => post.place);
}

export async function countPosts(db: Db, reading: Reading): Promise<number> {
  return db.$count(posts, and(isIn(reading), isReadable(reading)));
}
