import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { bigint, bigserial, boolean, check, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { authorId } from '../accounts/columns';
import { activities } from '../activities/tables';
import { organizations } from '../organizations/tables';
import { createdAt, primaryId } from '../platform/database/columns';

/** Shared by a thread's posts, and lower for a newer thread, so that one index gives reading order. */
export function threadKeyOf(post: Record<'thread' | 'number', SQLWrapper>): SQL {
  return sql`(-coalesce(${post.thread}, ${post.number}))`;
}

export const posts = pgTable(
  'discussion_posts',
  {
    id: primaryId(),
    activityId: uuid().references(() => activities.id, { onDelete: 'cascade' }),
    orgId: uuid().references(() => organizations.id, { onDelete: 'cascade' }),
    userId: authorId(),
    /** A post's row only goes with its whole discussion, so this needs no foreign key. */
    parentId: uuid(),
    number: bigserial({ mode: 'number' }).notNull(),
    /** For a reply, the `number` of the post that began its thread. */
    thread: bigint({ mode: 'number' }),
    body: text().notNull(),
    deleted: boolean().notNull().default(false),
    createdAt: createdAt(),
  },
  (table) => [
    check('posts_one_target', sql`(${table.activityId} is null) <> (${table.orgId} is null)`),
    check('posts_deleted_are_erased', sql`not ${table.deleted} or ${table.body} = ''`),
    index('posts_of_activity').on(table.activityId, threadKeyOf(table), table.number),
    index('posts_of_organization').on(table.orgId, threadKeyOf(table), table.number),
    index().on(table.thread),
    index().on(table.userId),
  ],
);
