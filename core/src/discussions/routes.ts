import { idParams, pageOf, route } from '../contract';
import { newPost, post, postQuery } from './schemas';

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
