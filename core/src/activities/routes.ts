import { idParams, route } from '../contract';
import { activity, activityChanges, newActivity, organizerRecord } from './schemas';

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
  organizer: route({
    method: 'get',
    path: '/activities/:id/organizer',
    summary: 'How many activities its organizer has run, their next few, and its number of posts',
    access: 'anyone',
    params: idParams,
    response: organizerRecord,
  }),
  calendar: route({
    method: 'get',
    path: '/activities/:id/calendar.ics',
    summary: 'The calendar entry. Adding it again updates or cancels the same entry',
    access: 'anyone',
    params: idParams,
    produces: 'text/calendar',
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

/** The address of an activity's screen, which is also its share link. */
export const activityPath = (id: string): `/activity/${string}` => `/activity/${id}`;
