import * as z from 'zod';
import { pageOf, pageQuery, route } from '../contract';
import { deviceToken, notification, notificationPrefs, readSelection } from './schemas';

export const notificationRoutes = {
  list: route({
    method: 'get',
    path: '/notifications',
    summary: 'The inbox, newest first',
    access: 'user',
    query: pageQuery,
    response: pageOf(notification),
  }),
  unread: route({
    method: 'get',
    path: '/notifications/unread',
    summary: 'How many notifications are unread',
    access: 'user',
    response: z.object({ count: z.number() }),
  }),
  markRead: route({
    method: 'post',
    path: '/notifications/read',
    summary: 'Mark notifications as read',
    access: 'user',
    body: readSelection,
  }),
  prefs: route({
    method: 'get',
    path: '/me/notification-prefs',
    summary: 'Which notifications are pushed',
    access: 'user',
    response: notificationPrefs,
  }),
  updatePrefs: route({
    method: 'patch',
    path: '/me/notification-prefs',
    summary: 'Choose which notifications are pushed',
    access: 'user',
    body: notificationPrefs.partial(),
    response: notificationPrefs,
  }),
  registerDevice: route({
    method: 'put',
    path: '/me/device-tokens',
    summary: 'Register this device for pushes, until its session ends',
    access: 'user',
    body: deviceToken,
  }),
  unregisterDevice: route({
    method: 'delete',
    path: '/me/device-tokens/:token',
    summary: 'Stop pushes to a device',
    access: 'user',
    params: deviceToken.pick({ token: true }),
  }),
};
