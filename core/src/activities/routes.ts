import { idParams, route } from '../contract';
import { activity, activityChanges, newActivity } from './schemas';

export const activityRoutes = {
  create: route({
    method: 'post',
    path: '/activities',
    summary: 'Draft or publish an activity',
    access: 'user',
    body: newActivity,
    response: activity,
    status: 201,
  }),
  get: route({
    method: 'get',
    path: '/activities/:id',
    summary: 'One activity. A draft is found by its organizers only',
    access: 'anyone',
    params: idParams,
    response: activity,
  }),
  update: route({
    method: 'patch',
    path: '/activities/:id',
    summary: 'Edit, publish or cancel an activity',
    access: 'user',
    params: idParams,
    body: activityChanges,
    response: activity,
  }),
  deleteDraft: route({
    method: 'delete',
    path: '/activities/:id',
    summary: 'Delete a draft',
    access: 'user',
    params: idParams,
  }),
};
