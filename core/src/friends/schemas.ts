import * as z from 'zod';
import { person } from '../accounts';
import { dayOut, instantOut, problem } from '../contract';
import { DOCUMENT_KINDS, EQUIPMENT_KINDS, RANKS } from '../profile';
import { STANDINGS } from './standing';

/** A diver in a list, as the viewer may see them. */
export const diver = person
  .extend({
    rank: z.literal(RANKS).nullable().describe('The highest rank among public cards'),
    mutualCount: z.number(),
    divesTogether: z.number().describe('Finished dives as the viewer’s buddy'),
    standing: z.enum(STANDINGS),
    friendshipId: z.string().nullable(),
  })
  .meta({ id: 'Diver' });
export type Diver = z.output<typeof diver>;

export const friendship = z
  .object({
    id: z.string(),
    requesterId: z.string(),
    addresseeId: z.string(),
    status: z
      .enum(['pending', 'accepted', 'declined'])
      .describe('A declined request stays `pending` to whoever sent it'),
    buddy: z.boolean(),
    createdAt: instantOut,
    diver,
  })
  .meta({ id: 'Friendship' });
export type Friendship = z.output<typeof friendship>;

export const friendshipChanges = z
  .object({
    status: z.enum(['accepted', 'declined']).optional(),
    buddy: z
      .boolean()
      .optional()
      .describe('True proposes or accepts a partnership; false withdraws, declines or ends it'),
  })
  .refine(
    ({ status, buddy }) => (status === undefined) !== (buddy === undefined),
    problem('status_or_buddy', { field: 'status' }),
  );
export type FriendshipChanges = z.output<typeof friendshipChanges>;

export const friendCounts = z.object({
  received: z.number(),
  sent: z.number(),
  partners: z.number(),
  friends: z.number(),
});
export type FriendCounts = z.output<typeof friendCounts>;

export const suggestion = diver
  .extend({ via: z.array(person).describe('Up to two of the mutual friends') })
  .meta({ id: 'Suggestion' });
export type Suggestion = z.output<typeof suggestion>;

/** Public facts only. Numbers, serials, photos and files have no field here. */
export const publicProfile = diver
  .extend({
    bio: z.string(),
    homeName: z.string().nullable(),
    loggedDives: z.number().nullable(),
    lastDiveOn: dayOut.nullable(),
    languages: z.array(z.string()),
    interests: z.array(z.string()),
    certifications: z.array(
      z.object({
        id: z.string(),
        agency: z.string(),
        level: z.string(),
        rank: z.literal(RANKS).nullable(),
        issuedOn: dayOut.nullable(),
      }),
    ),
    equipment: z.array(
      z.object({
        id: z.string(),
        name: z.string(),
        kind: z.enum(EQUIPMENT_KINDS),
        lastServiceOn: dayOut.nullable(),
      }),
    ),
    documents: z.array(
      z.object({ id: z.string(), kind: z.enum(DOCUMENT_KINDS), expiresOn: dayOut.nullable() }),
    ),
  })
  .meta({ id: 'PublicProfile' });
export type PublicProfile = z.output<typeof publicProfile>;

export const block = z
  .object({ id: z.string(), createdAt: instantOut, diver: person })
  .meta({ id: 'Block' });
export type Block = z.output<typeof block>;
