import * as z from 'zod';
import { person } from '../accounts';
import { id, instant, instantOut, latitude, longitude, problem, text } from '../contract';
import { DOCUMENT_KINDS, RANKS } from '../profile';
import { DAY_MS, timeZone } from '../time';
import { qualifications, registration, standing } from './standing';

export const ACTIVITY_TYPES = ['dive', 'event', 'course'] as const;
export type ActivityType = (typeof ACTIVITY_TYPES)[number];
export const ACTIVITY_STATUSES = ['draft', 'published', 'cancelled', 'finished'] as const;
export type ActivityStatus = (typeof ACTIVITY_STATUSES)[number];
export const REGISTRATION_MODES = ['auto', 'approval'] as const;

const MAX_ACTIVITY_DAYS = 366;

const fields = z.object({
  type: z.enum(ACTIVITY_TYPES),
  title: text(120, 1),
  description: text(10_000),
  startAt: instant,
  endAt: instant,
  timeZone,
  siteId: id.nullable(),
  lat: latitude,
  lon: longitude,
  placeName: text(200, 1),
  meetingNote: text(1000),
  plannedDepthM: z.number().min(1).max(150).nullable(),
  priceText: text(80),
  capacity: z.int().min(1).max(10_000),
  minCertRank: z.literal(RANKS).nullable(),
  minDives: z.int().min(0).max(10_000).nullable(),
  requiredDocKinds: z
    .array(z.enum(DOCUMENT_KINDS))
    .max(20)
    .overwrite((kinds) => DOCUMENT_KINDS.filter((kind) => kinds.includes(kind))),
  regMode: z.enum(REGISTRATION_MODES),
  regDeadline: instant.nullable(),
  orgId: id.nullable(),
});

interface Schedule {
  startAt: string;
  endAt: string;
  regDeadline?: string | null;
}

/** The rules between an activity's dates. An edit is judged with the dates that it leaves alone. */
export const scheduleRules = [
  z.refine<Schedule>(
    ({ startAt, endAt }) => endAt > startAt,
    problem('end_before_start', { field: 'endAt' }),
  ),
  z.refine<Schedule>(
    ({ startAt, endAt }) => !(Date.parse(endAt) - Date.parse(startAt) > MAX_ACTIVITY_DAYS * DAY_MS),
    problem('activity_too_long', { field: 'endAt', values: { days: MAX_ACTIVITY_DAYS } }),
  ),
  z.refine<Schedule>(
    ({ startAt, regDeadline }) => !regDeadline || regDeadline <= startAt,
    problem('deadline_after_start', { field: 'regDeadline' }),
  ),
];

/** With a `siteId`, the place may be left out. With no `timeZone`, the place's own is taken. */
export const newActivity = fields
  .partial()
  .required({ type: true, title: true, startAt: true, endAt: true, capacity: true })
  .extend({ status: z.enum(['draft', 'published']).default('draft') })
  .check(...scheduleRules);
export type NewActivity = z.output<typeof newActivity>;

export const activityChanges = fields
  .extend({ status: z.enum(['draft', 'published', 'cancelled']), cancelReason: text(500) })
  .partial();
export type ActivityChanges = z.output<typeof activityChanges>;

/** The diver or the organization in whose name an activity is published. */
const organizer = z
  .object({
    kind: z.enum(['diver', 'organization']),
    id: z.string(),
    name: z.string(),
    username: z.string().nullable(),
    imageUrl: z.string().nullable(),
  })
  .meta({ id: 'Organizer' });
export type Organizer = z.output<typeof organizer>;

/** The viewer's friends who have a place and chose to show it, with up to three of them. */
const friendsGoing = z.object({ count: z.number(), first: z.array(person) });
export type FriendsGoing = z.output<typeof friendsGoing>;

/** What a list shows of an activity. */
export const activityCard = z
  .object({
    id: z.string(),
    type: z.enum(ACTIVITY_TYPES),
    status: z.enum(ACTIVITY_STATUSES),
    title: z.string(),
    startAt: instantOut,
    endAt: instantOut,
    timeZone: z.string(),
    siteId: z.string().nullable(),
    lat: z.number(),
    lon: z.number(),
    placeName: z.string(),
    priceText: z.string(),
    capacity: z.number(),
    confirmedCount: z.number(),
    pendingCount: z.number(),
    waitlistCount: z.number(),
    freeSpots: z.number(),
    minCertRank: z.literal(RANKS).nullable(),
    minDives: z.number().nullable(),
    requiredDocKinds: z.array(z.enum(DOCUMENT_KINDS)),
    regMode: z.enum(REGISTRATION_MODES),
    regDeadline: instantOut.nullable(),
    /** Null once the publisher has deleted their account. */
    organizer: organizer.nullable(),
    /** Left out for a guest. */
    standing: standing.optional(),
    /** Left out when there are none. */
    friendsGoing: friendsGoing.optional(),
  })
  .meta({ id: 'ActivityCard' });
export type ActivityCard = z.output<typeof activityCard>;

export const activity = activityCard
  .extend({
    description: z.string(),
    meetingNote: z.string(),
    plannedDepthM: z.number().nullable(),
    cancelReason: z.string(),
    publisherUserId: z.string().nullable(),
    orgId: z.string().nullable(),
    /** The share link, where the server has a public address. */
    publicUrl: z.string().nullable(),
    /** Rises with each edit. */
    revision: z.number(),
    canManage: z.boolean(),
    /** The viewer's own. Both are left out for a guest. */
    registration: registration.nullable().optional(),
    qualifications: qualifications.optional(),
  })
  .meta({ id: 'Activity' });
export type Activity = z.output<typeof activity>;

export const organizerRecord = z.object({
  /** The username that answers messages about the activity. */
  contact: z.string().nullable(),
  pastCount: z.number(),
  /** The posts in the activity's discussion. */
  postCount: z.number(),
  upcoming: z.array(activityCard),
});
export type OrganizerRecord = z.output<typeof organizerRecord>;
