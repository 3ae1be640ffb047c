import * as z from 'zod';
import { idParams, pageOf, pageQuery, route } from '../contract';
import { DOCUMENT_KINDS } from '../profile';
import { material, newMaterial, verification } from './schemas';

export const manageRoutes = {
  exportList: route({
    method: 'get',
    path: '/activities/:id/participants.csv',
    summary: 'The confirmed, pending and waitlisted divers as a spreadsheet, for the organizers',
    access: 'user',
    params: idParams,
    produces: 'text/csv',
  }),
  verify: route({
    method: 'patch',
    path: '/registrations/:id/documents/:kind',
    summary: 'Mark a participant’s document as verified, or take that back, as an organizer',
    access: 'user',
    params: idParams.extend({ kind: z.enum(DOCUMENT_KINDS) }),
    body: verification,
  }),
  materials: route({
    method: 'get',
    path: '/activities/:id/materials',
    summary: 'An activity’s materials, for its organizers and confirmed participants',
    access: 'user',
    params: idParams,
    query: pageQuery,
    response: pageOf(material),
  }),
  addMaterial: route({
    method: 'post',
    path: '/activities/:id/materials',
    summary: 'Add a file of mine as a material. Confirmed participants are told',
    access: 'user',
    params: idParams,
    body: newMaterial,
    response: material,
    status: 201,
  }),
  removeMaterial: route({
    method: 'delete',
    path: '/materials/:id',
    summary: 'Remove a material, as an organizer',
    access: 'user',
    params: idParams,
  }),
};
