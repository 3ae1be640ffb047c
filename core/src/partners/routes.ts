import { byUsername, person } from '../accounts';
import { id, idParams, pageOf, pageQuery, route } from '../contract';
import {
  buddyCandidate,
  invitation,
  matchPage,
  pairing,
  sentInvitation,
  trip,
  tripInput,
} from './schemas';

export const tripRoutes = {
  list: route({
    method: 'get',
    path: '/me/trips',
    summary: 'My trips that are not over, soonest first',
    access: 'user',
    query: pageQuery,
    response: pageOf(trip),
  }),
  create: route({
    method: 'post',
    path: '/me/trips',
    summary: 'Post a trip. Divers whose trips overlap it are told',
    access: 'user',
    body: tripInput,
    response: trip,
    status: 201,
  }),
  replace: route({
    method: 'put',
    path: '/me/trips/:id',
    summary: 'Change a trip’s place or dates',
    access: 'user',
    params: idParams,
    body: tripInput,
    response: trip,
  }),
  remove: route({
    method: 'delete',
    path: '/me/trips/:id',
    summary: 'Delete a trip',
    access: 'user',
    params: idParams,
  }),
};

export const partnerRoutes = {
  search: route({
    method: 'get',
    path: '/partners',
    summary: 'Divers who match one of my trips, or my home if I am findable there, best first',
    access: 'user',
    query: pageQuery.extend({ tripId: id.optional().describe('Left out, the search is at home') }),
    response: matchPage,
  }),
  going: route({
    method: 'get',
    path: '/activities/:id/friends',
    summary: 'My friends who are going and chose to show it, by name',
    access: 'user',
    params: idParams,
    query: pageQuery,
    response: pageOf(person),
  }),
};

export const invitationRoutes = {
  send: route({
    method: 'post',
    path: '/activities/:id/invitations',
    summary: 'Invite a friend. It holds no spot, and sending twice invites once',
    access: 'user',
    params: idParams,
    body: byUsername,
    response: sentInvitation,
    status: 201,
  }),
  received: route({
    method: 'get',
    path: '/invitations',
    summary: 'Invitations to activities that I can still register for, soonest first',
    access: 'user',
    query: pageQuery.extend({ activityId: id.optional() }),
    response: pageOf(invitation),
  }),
  sent: route({
    method: 'get',
    path: '/invitations/sent',
    summary: 'My invitations to activities that are still open',
    access: 'user',
    query: pageQuery.extend({ activityId: id.optional(), inviteeId: id.optional() }),
    response: pageOf(sentInvitation),
  }),
  dismiss: route({
    method: 'delete',
    path: '/invitations/:id',
    summary: 'Dismiss an invitation, with no notice to its sender',
    access: 'user',
    params: idParams,
  }),
};

export const pairRoutes = {
  mine: route({
    method: 'get',
    path: '/activities/:id/buddy',
    summary: 'My buddy on an activity where my place is confirmed',
    access: 'user',
    params: idParams,
    response: pairing,
  }),
  need: route({
    method: 'patch',
    path: '/activities/:id/buddy',
    summary: 'Tell the other confirmed divers that I need a buddy, or no longer do',
    access: 'user',
    params: idParams,
    body: pairing.pick({ needsBuddy: true }),
    response: pairing,
  }),
  candidates: route({
    method: 'get',
    path: '/activities/:id/buddy-candidates',
    summary: 'Whom I can pair with: proposals first, then divers who need a buddy and friends',
    access: 'user',
    params: idParams,
    query: pageQuery,
    response: pageOf(buddyCandidate),
  }),
  propose: route({
    method: 'post',
    path: '/activities/:id/pairs',
    summary: 'Propose a pair, or accept the other’s proposal',
    access: 'user',
    params: idParams,
    body: byUsername,
    response: pairing,
    status: 201,
  }),
  drop: route({
    method: 'delete',
    path: '/activities/:id/pairs/:username',
    summary: 'Withdraw or decline a proposal, or end a pair',
    access: 'user',
    params: idParams.extend(byUsername.shape),
  }),
};
