import type * as z from 'zod';
import { user } from '../accounts';
import { idParams, pageOf, pageQuery, route } from '../contract';
import {
  certification,
  certificationInput,
  documentInput,
  equipmentInput,
  equipmentItem,
  profileChanges,
  profileDocument,
} from './schemas';

/** The four routes of one kind of item on the signed-in diver's own profile. */
function itemRoutes<Shape extends z.ZodRawShape, Item extends z.ZodType>(
  name: string,
  input: z.ZodObject<Shape>,
  item: Item,
) {
  const all = { path: `/me/${name}`, access: 'user' } as const;
  const one = { ...all, path: `${all.path}/:id`, params: idParams } as const;
  return {
    list: route({
      ...all,
      method: 'get',
      summary: `My ${name}, oldest first`,
      query: pageQuery,
      response: pageOf(item),
    }),
    add: route({
      ...all,
      method: 'post',
      summary: `Add to my ${name}`,
      body: input,
      response: item,
      status: 201,
    }),
    update: route({
      ...one,
      method: 'patch',
      summary: `Change one item of my ${name}`,
      body: input.partial(),
      response: item,
    }),
    remove: route({ ...one, method: 'delete', summary: `Delete one item of my ${name}` }),
  };
}

export const certificationRoutes = itemRoutes('certifications', certificationInput, certification);
export const equipmentRoutes = itemRoutes('equipment', equipmentInput, equipmentItem);
export const documentRoutes = itemRoutes('documents', documentInput, profileDocument);

export const profileRoutes = {
  update: route({
    method: 'patch',
    path: '/me',
    summary: 'Change my profile. Fields that are left out stay as they are',
    access: 'user',
    body: profileChanges,
    response: user,
  }),
};
