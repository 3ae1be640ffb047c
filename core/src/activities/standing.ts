import * as z from 'zod';
import { dayOut, instantOut } from '../contract';
import { DOCUMENT_KINDS, RANKS } from '../profile';

/** Those who are told of changes. The first two hold a seat. */
export const ACTIVE_STATUSES = ['pending', 'confirmed', 'waitlisted'] as const;
export const REGISTRATION_STATUSES = [...ACTIVE_STATUSES, 'rejected', 'cancelled'] as const;
export type RegistrationStatus = (typeof REGISTRATION_STATUSES)[number];
export type ActiveStatus = (typeof ACTIVE_STATUSES)[number];

export function isActive(status: RegistrationStatus | null | undefined): status is ActiveStatus {
  return ACTIVE_STATUSES.includes(status as ActiveStatus);
}

const REQUIREMENTS = ['level', 'dives', ...DOCUMENT_KINDS] as const;
export type Requirement = (typeof REQUIREMENTS)[number];

/** What an activity means to the signed-in viewer. */
export const standing = z
  .object({
    /** Null before registering. */
    status: z.enum(REGISTRATION_STATUSES).nullable(),
    waitlistPosition: z.number().nullable(),
    /** Empty for a diver who qualifies. */
    unmet: z.array(z.enum(REQUIREMENTS)),
    canManage: z.boolean(),
  })
  .meta({ id: 'Standing' });
export type Standing = z.output<typeof standing>;

const heldDocument = z.object({ kind: z.enum(DOCUMENT_KINDS), expiresOn: dayOut.nullable() });

/** What a diver is judged on. Once registered, the documents are those attached. */
export const qualifications = z
  .object({
    /** The card of the highest rank, private or not. */
    card: z.object({ agency: z.string(), level: z.string(), rank: z.literal(RANKS) }).nullable(),
    loggedDives: z.number().nullable(),
    documents: z.array(heldDocument),
  })
  .meta({ id: 'Qualifications' });
export type Qualifications = z.output<typeof qualifications>;

/** An activity's dates and place. */
export const plan = z.object({
  startAt: instantOut,
  endAt: instantOut,
  timeZone: z.string(),
  placeName: z.string(),
  lat: z.number(),
  lon: z.number(),
  siteId: z.string().nullable(),
  meetingNote: z.string(),
});
export type Plan = z.output<typeof plan>;

export const registration = z
  .object({
    id: z.string(),
    activityId: z.string(),
    userId: z.string(),
    status: z.enum(REGISTRATION_STATUSES),
    waitlistPosition: z.number().nullable(),
    note: z.string(),
    showGoing: z.boolean(),
    documents: z.array(heldDocument.extend({ fileId: z.string(), verified: z.boolean() })),
    /** The dates and place as they were when the diver registered. */
    bookedPlan: plan.nullable(),
    createdAt: instantOut,
  })
  .meta({ id: 'Registration' });
export type Registration = z.output<typeof registration>;

export function freeSpotsOf(
  activity: Record<'capacity' | 'confirmedCount' | 'pendingCount', number>,
): number {
  return activity.capacity - activity.confirmedCount - activity.pendingCount;
}
