import * as z from 'zod';
import { id, idParams, instantOut, pageOf, pageQuery, route, text } from '../contract';
import { storedFile } from '../files';
import { DOCUMENT_KINDS } from '../profile';

/** One page holds them all, which is what a device keeps for offline use. */
export const MAX_MATERIALS = 50;

export const newMaterial = z.object({ fileId: id, title: text(120, 1) });
export type NewMaterial = z.output<typeof newMaterial>;

export const material = z
  .object({
    id: z.string(),
    activityId: z.string(),
    fileId: z.string(),
    file: storedFile,
    title: z.string(),
    createdAt: instantOut,
  })
  .meta({ id: 'Material' });
export type Material = z.output<typeof material>;

const verification = z.object({
  fileId: id.describe('The file that was looked at. If it has been replaced, this is refused'),
  verified: z.boolean(),
});
export type Verification = z.output<typeof verification>;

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
