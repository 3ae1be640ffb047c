import { and, eq, sql } from 'drizzle-orm';
import { notifications } from '../notifications/tables';
import { found, type Db } from '../platform/database';
import { posts } from './tables';

/** Erases a post's text and takes back its notice. Its replies stay. The caller checks access. */
export async function erasePost(db: Db, id: string): Promise<void> {
  const { userId } = found(
    await db.update(posts).set({ deleted: true, body: '' }).where(eq(posts.id, id)).returning(),
  );
  if (!userId) return;
  await db
    .delete(notifications)
    .where(
      and(eq(notifications.actorId, userId), sql`${notifications.details}->>'postId' = ${id}`),
    );
}
