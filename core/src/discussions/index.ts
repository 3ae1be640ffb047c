import * as z from 'zod';
import { person } from '../accounts';
import { id, idParams, instantOut, pageOf, pageQuery, route, text } from '../contract';

export const DISCUSSION_TARGETS = ['activity', 'org'] as const;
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

const postQuery = pageQuery.extend({
  threadOf: id.optional().describe('Only the thread that holds this post'),
});
export type PostQuery = z.output<typeof postQuery>;

const listing = {
  method: 'get',
  access: 'user',
  params: idParams,
  query: postQuery,
  response: pageOf(post),
} as const;

const posting = {
  method: 'post',
  access: 'user',
  params: idParams,
  body: newPost,
  response: post,
  status: 201,
} as const;

export const discussionRoutes = {
  listInActivity: route({
    ...listing,
    path: '/activities/:id/posts',
    summary: 'An activity’s discussion: the newest thread first, each followed by its replies',
  }),
  postInActivity: route({
    ...posting,
    path: '/activities/:id/posts',
    summary: 'Post or reply in an activity’s discussion',
  }),
  listInOrganization: route({
    ...listing,
    path: '/organizations/:id/posts',
    summary: 'An organization’s discussion, for its members',
  }),
  postInOrganization: route({
    ...posting,
    path: '/organizations/:id/posts',
    summary: 'Post or reply in an organization’s discussion, as a member',
  }),
  remove: route({
    method: 'delete',
    path: '/posts/:id',
    summary: 'Erase a post, as its author or an organizer. Its replies stay',
    access: 'user',
    params: idParams,
  }),
};
