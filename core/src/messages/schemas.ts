import * as z from 'zod';
import { person } from '../accounts';
import { id, instantOut, problem, text } from '../contract';

export const MAX_MESSAGE_LENGTH = 4000;

export const newMessage = z
  .object({
    to: id.describe('A user id'),
    body: text(MAX_MESSAGE_LENGTH).default(''),
    activityId: id.optional().describe('An activity to show with the text, or in place of it'),
    clientId: text(100, 1).optional().describe('Sending it again stores no second message'),
  })
  .refine(
    ({ body, activityId }) => body !== '' || activityId !== undefined,
    problem('required', { field: 'body' }),
  );
export type NewMessage = z.output<typeof newMessage>;

export const message = z
  .object({
    id: z.string(),
    seq: z.number().describe('Its place in the conversation: 1, 2, 3 and so on'),
    from: z.string(),
    to: z.string(),
    body: z.string(),
    activity: z
      .object({
        id: z.string(),
        title: z.string(),
        startAt: instantOut,
        timeZone: z.string(),
        placeName: z.string(),
      })
      .nullable(),
    clientId: z.string().nullable(),
    createdAt: instantOut,
    readAt: instantOut.nullable(),
  })
  .meta({ id: 'Message' });
export type Message = z.output<typeof message>;

/** The other diver in a conversation. */
export const peer = person
  .extend({ online: z.boolean().describe('Always false unless the two are friends') })
  .meta({ id: 'Peer' });
export type Peer = z.output<typeof peer>;

export const conversation = z
  .object({ peer, lastMessage: message, unreadCount: z.number() })
  .meta({ id: 'Conversation' });
export type Conversation = z.output<typeof conversation>;
