import * as z from 'zod';
import { activityCard, REGISTRATION_STATUSES } from '../activities';
import { idParams, pageOf, pageQuery, queryFlag, route } from '../contract';
import { MY_LISTS, newRegistration, participant, registrationChanges } from './schemas';

export const registrationRoutes = {
  register: route({
    method: 'post',
    path: '/activities/:id/registrations',
    summary: 'Register, or join the waitlist. Sending twice makes one registration',
    access: 'user',
    params: idParams,
    body: newRegistration,
    response: participant,
    status: 201,
  }),
  list: route({
    method: 'get',
    path: '/activities/:id/registrations',
    summary: 'An activity’s registrations in the order of arrival, for its organizers',
    access: 'user',
    params: idParams,
    query: pageQuery.extend({
      status: z.enum(REGISTRATION_STATUSES).optional(),
      active: queryFlag.optional().describe('Leaves out the rejected and the withdrawn'),
      sort: z
        .enum(['arrival', 'status'])
        .optional()
        .describe(
          '`status` puts the confirmed first, then the pending and the waitlist, as the CSV does',
        ),
    }),
    response: pageOf(participant),
  }),
  get: route({
    method: 'get',
    path: '/registrations/:id',
    summary: 'One registration, for its diver and the organizers',
    access: 'user',
    params: idParams,
    response: participant,
  }),
  update: route({
    method: 'patch',
    path: '/registrations/:id',
    summary: 'Cancel or amend my registration; approve, reject or remove as an organizer',
    access: 'user',
    params: idParams,
    body: registrationChanges,
    response: participant,
  }),
  mine: route({
    method: 'get',
    path: '/me/activities',
    summary: 'What I have booked or organize: the soonest first, then the past',
    access: 'user',
    query: pageQuery.extend({ list: z.enum(MY_LISTS).default('upcoming') }),
    response: pageOf(activityCard),
  }),
};
