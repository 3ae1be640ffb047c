import * as z from 'zod';
import { idParams, route } from '../contract';
import { FILE_TYPES } from './formats';

export const storedFile = z
  .object({ id: z.string(), name: z.string(), mime: z.enum(FILE_TYPES), bytes: z.number() })
  .meta({ id: 'File' });
export type StoredFile = z.output<typeof storedFile>;

export const fileRoutes = {
  upload: route({
    method: 'post',
    path: '/files',
    summary: 'Store a JPEG, PNG or PDF of up to 10 MB. Attach it within a day, or it is removed',
    access: 'user',
    upload: true,
    response: storedFile,
    status: 201,
  }),
  download: route({
    method: 'get',
    path: '/files/:id',
    summary: 'The bytes of a file that the caller may read',
    access: 'anyone',
    params: idParams,
    produces: 'application/octet-stream',
  }),
  thumbnail: route({
    method: 'get',
    path: '/files/:id/thumbnail',
    summary: 'A small copy of a photo',
    access: 'anyone',
    params: idParams,
    produces: 'image/webp',
  }),
  describe: route({
    method: 'get',
    path: '/files/:id/info',
    summary: 'The name, type and size of a file',
    access: 'anyone',
    params: idParams,
    response: storedFile,
  }),
};

export const fileUrl = (id: string): string => `/api/files/${id}`;

/** This is what an `avatarUrl` or a `logoUrl` holds, and what makes the photo public. */
export const thumbnailUrl = (id: string): string => `${fileUrl(id)}/thumbnail`;

/** The file behind an `avatarUrl` or a `logoUrl`. */
export function fileIdIn(url: string | null): string | null {
  return url?.split('/')[3] ?? null;
}
