import * as z from 'zod';
import { id, instantOut, text } from '../contract';
import { storedFile } from '../files';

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

export const verification = z.object({
  fileId: id.describe('The file that was looked at. If it has been replaced, this is refused'),
  verified: z.boolean(),
});
export type Verification = z.output<typeof verification>;
