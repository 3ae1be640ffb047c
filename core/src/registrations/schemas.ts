import * as z from 'zod';
import { person } from '../accounts';
import { qualifications, registration, REGISTRATION_STATUSES, standing } from '../activities';
import { id, problem, text } from '../contract';
import { DOCUMENT_KINDS } from '../profile';

const MAX_NOTE_LENGTH = 2000;

const attachments = z
  .array(z.object({ kind: z.enum(DOCUMENT_KINDS), fileId: id }))
  .max(DOCUMENT_KINDS.length)
  .refine(
    (all) => new Set(all.map(({ kind }) => kind)).size === all.length,
    problem('document_kind_twice'),
  );
export type Attachments = z.output<typeof attachments>;

export const newRegistration = z.object({
  note: text(MAX_NOTE_LENGTH).default(''),
  documents: attachments.default([]),
  showGoing: z.boolean().optional().describe('Friends may see that I am going. Off unless sent'),
});
export type NewRegistration = z.output<typeof newRegistration>;

export const registrationChanges = z
  .object({
    status: z
      .enum(REGISTRATION_STATUSES)
      .describe(
        'The diver sends `cancelled`. An organizer sends `confirmed` to approve, `rejected` to reject or remove, and `pending` to undo that',
      ),
    note: text(MAX_NOTE_LENGTH),
    documents: attachments.describe('Each replaces the attached document of its kind'),
    showGoing: z.boolean(),
  })
  .partial();
export type RegistrationChanges = z.output<typeof registrationChanges>;

/** A registration with its diver. An organizer loses the private parts when it ends. */
export const participant = registration
  .extend({
    user: person,
    card: qualifications.shape.card,
    loggedDives: qualifications.shape.loggedDives,
    unmet: standing.shape.unmet,
    /** Whom they are paired with on this activity. */
    buddy: person.nullable(),
  })
  .meta({ id: 'Participant' });
export type Participant = z.output<typeof participant>;

export const MY_LISTS = ['upcoming', 'waiting', 'past', 'organized', 'drafts'] as const;
export type MyList = (typeof MY_LISTS)[number];
