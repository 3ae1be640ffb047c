import * as z from 'zod';
import { username } from '../accounts';
import { id, pageOf, pageQuery, route } from '../contract';
import { conversation, message, newMessage, peer } from './schemas';

export const messageRoutes = {
  conversations: route({
    method: 'get',
    path: '/conversations',
    summary: 'My conversations, the most recent first',
    access: 'user',
    query: pageQuery,
    response: pageOf(conversation),
  }),
  peer: route({
    method: 'get',
    path: '/conversations/:username',
    summary: 'A diver whom I can write to',
    access: 'user',
    params: z.object({ username }),
    response: peer,
  }),
  history: route({
    method: 'get',
    path: '/messages',
    summary: 'My messages with one diver, newest first',
    access: 'user',
    query: pageQuery.extend({ with: id }),
    response: pageOf(message),
  }),
  unread: route({
    method: 'get',
    path: '/messages/unread',
    summary: 'How many messages are unread',
    access: 'user',
    response: z.object({ count: z.number() }),
  }),
  send: route({
    method: 'post',
    path: '/messages',
    summary: 'Send a message without a socket',
    access: 'user',
    body: newMessage,
    response: message,
    status: 201,
  }),
};
