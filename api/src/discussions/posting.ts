import { Refusal } from '@dive/core/contract';
import type { NewPost, Post } from '@dive/core/discussions';
import { and, eq } from 'drizzle-orm';
import { notify } from '../notifications/notify';
import { readRole } from '../organizations/access';
import { found, type Db } from '../platform/database';
import { requireReader, targetOf, type Reading, type Target } from './access';
import { erasePost } from './erase';
import { isIn, isReadable, selectPosts } from './queries';
import { posts } from './tables';

type PostRow = typeof posts.$inferSelect;

async function requireParent(tx: Db, reading: Reading, id: string): Promise<PostRow> {
  const [parent] = await tx
    .select()
    .from(posts)
    .where(and(eq(posts.id, id), isIn(reading), isReadable(reading)));
  if (!parent) throw new Refusal(422, 'post_gone', { field: 'parentId' });
  return parent;
}

async function tellAuthor(tx: Db, { userId, orgId }: PostRow, reply: PostRow): Promise<void> {
  if (!userId || userId === reply.userId) return;
  if (orgId && !(await readRole(tx, orgId, userId))) return;
  await notify(tx, [userId], {
    kind: 'discussion_reply',
    actorId: reply.userId ?? undefined,
    activityId: reply.activityId ?? undefined,
    orgId: orgId ?? undefined,
    details: { postId: reply.id },
  });
}

export function addPost(
  db: Db,
  userId: string,
  target: Target,
  { body, parentId }: NewPost,
): Promise<Post> {
  return db.transaction(async (tx) => {
    const reading = await requireReader(tx, target, userId);
    const parent = parentId ? await requireParent(tx, reading, parentId) : undefined;
    const values = {
      [target.targetType === 'org' ? 'orgId' : 'activityId']: target.targetId,
      userId,
      body,
      parentId,
      thread: parent && (parent.thread ?? parent.number),
    };
    const post = found(await tx.insert(posts).values(values).returning());
    if (parent) await tellAuthor(tx, parent, post);
    return found(await selectPosts(tx, reading, eq(posts.id, post.id), 1));
  });
}

/** An author may erase their post even after leaving the organization. */
export function deletePost(db: Db, viewerId: string, id: string): Promise<void> {
  return db.transaction(async (tx) => {
    const post = found(await tx.select().from(posts).where(eq(posts.id, id)));
    if (post.userId !== viewerId && !(await requireReader(tx, targetOf(post), viewerId)).moderates)
      throw new Refusal(403, 'forbidden');
    await erasePost(tx, id);
  });
}
