import * as z from 'zod';
import { byUsername, person } from '../accounts';
import { activityCard } from '../activities';
import { idParams, pageOf, pageQuery, route, text } from '../contract';
import {
  block,
  diver,
  friendCounts,
  friendship,
  friendshipChanges,
  publicProfile,
  suggestion,
} from './schemas';
import { FRIEND_GROUPS } from './standing';

const searchQuery = pageQuery.extend({ q: text(100).default('') });

export const friendRoutes = {
  list: route({
    method: 'get',
    path: '/friendships',
    summary: 'My friendships and open requests, by name',
    access: 'user',
    query: searchQuery.extend({ group: z.enum(FRIEND_GROUPS).optional() }),
    response: pageOf(friendship),
  }),
  counts: route({
    method: 'get',
    path: '/friendships/counts',
    summary: 'How many requests, partners and friends I have',
    access: 'user',
    response: friendCounts,
  }),
  suggestions: route({
    method: 'get',
    path: '/friendships/suggestions',
    summary: 'Friends of my friends, those with most in common first',
    access: 'user',
    query: pageQuery,
    response: pageOf(suggestion),
  }),
  going: route({
    method: 'get',
    path: '/friendships/activities',
    summary: 'Coming activities that my friends chose to show',
    access: 'user',
    query: pageQuery,
    response: pageOf(activityCard),
  }),
  request: route({
    method: 'post',
    path: '/friendships',
    summary: 'Ask to be friends. If the other has asked too, both are friends at once',
    access: 'user',
    body: byUsername,
    response: friendship,
    status: 201,
  }),
  update: route({
    method: 'patch',
    path: '/friendships/:id',
    summary: 'Answer a request, or propose, accept or end a diving partnership',
    access: 'user',
    params: idParams,
    body: friendshipChanges,
    response: friendship,
  }),
  end: route({
    method: 'delete',
    path: '/friendships/:id',
    summary: 'Withdraw a request or end a friendship, with no notice to the other',
    access: 'user',
    params: idParams,
  }),
};

export const diverRoutes = {
  search: route({
    method: 'get',
    path: '/users',
    summary: 'Find divers by name or username: friends first, then their friends',
    access: 'anyone',
    query: searchQuery,
    response: pageOf(diver),
  }),
  get: route({
    method: 'get',
    path: '/users/:username',
    summary: 'A public profile',
    access: 'anyone',
    params: byUsername,
    response: publicProfile,
  }),
  mutualFriends: route({
    method: 'get',
    path: '/users/:username/mutual-friends',
    summary: 'The friends that I share with a diver',
    access: 'user',
    params: byUsername,
    query: pageQuery,
    response: pageOf(person),
  }),
  organizing: route({
    method: 'get',
    path: '/users/:username/organizing',
    summary: 'Coming activities that a diver publishes in their own name',
    access: 'anyone',
    params: byUsername,
    query: pageQuery,
    response: pageOf(activityCard),
  }),
  going: route({
    method: 'get',
    path: '/users/:username/going',
    summary: 'Coming activities that a diver chose to show. Empty unless we are friends',
    access: 'user',
    params: byUsername,
    query: pageQuery,
    response: pageOf(activityCard),
  }),
};

export const blockRoutes = {
  list: route({
    method: 'get',
    path: '/blocks',
    summary: 'The divers whom I have blocked',
    access: 'user',
    query: pageQuery,
    response: pageOf(block),
  }),
  create: route({
    method: 'post',
    path: '/blocks',
    summary: 'Block a diver: ends a friendship and hides each from the other',
    access: 'user',
    body: byUsername,
    response: block,
    status: 201,
  }),
  remove: route({
    method: 'delete',
    path: '/blocks/:id',
    summary: 'Unblock a diver',
    access: 'user',
    params: idParams,
  }),
};
