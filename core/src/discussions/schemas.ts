import * as z from 'zod';
import { person } from '../accounts';
import { id, instantOut, pageQuery, text } from '../contract';

const DISCUSSION_TARGETS = ['activity', 'org'] as const;
export type TargetType = (typeof DISCUSSION_TARGETS)[number];

export const newPost = z.object({ body: text(4000, 1), parentId: id.nullish() });
export type NewPost = z.output<typeof newPost>;

export const post = z
  .object({
    id: z.string(),
    targetType: z.enum(DISCUSSION_TARGETS),
    targetId: z.string(),
    parentId: z.string().nullable(),
    /** Null for a deleted account, and for a post that is deleted or hidden. */
    author: person.nullable(),
    /** Whom it answers, where that is another reply. */
    replyTo: person.nullable(),
    body: z.string(),
    deleted: z.boolean(),
    /** A block or a suspension hides it. Like a deleted post, it is listed only for its replies. */
    hidden: z.boolean(),
    canDelete: z.boolean(),
    createdAt: instantOut,
  })
  .meta({ id: 'DiscussionPost' });
export type Post = z.output<typeof post>;

export const postQuery = pageQuery.extend({
  threadOf: id.optional().describe('Only the thread that holds this post'),
});
export type PostQuery = z.output<typeof postQuery>;
