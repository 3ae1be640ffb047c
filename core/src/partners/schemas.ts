import * as z from 'zod';
import { person } from '../accounts';
import { activityCard } from '../activities';
import { day, dayOut, latitude, longitude, pageOf, problem, text } from '../contract';
import { diver } from '../friends';
import { daysBetween } from '../time';

export const MAX_TRIPS = 20;
const MAX_TRIP_DAYS = 366;

export const tripFields = z.object({
  placeName: text(200, 1),
  lat: latitude,
  lon: longitude,
  startOn: day,
  endOn: day.describe('The last day, which counts'),
});

type TripDays = Pick<z.output<typeof tripFields>, 'startOn' | 'endOn'>;

export const tripDayRules = [
  z.refine<TripDays>(
    ({ startOn, endOn }) => !(endOn < startOn),
    problem('trip_ends_before_start', { field: 'endOn' }),
  ),
  z.refine<TripDays>(
    ({ startOn, endOn }) => !(daysBetween(startOn, endOn) >= MAX_TRIP_DAYS),
    problem('trip_too_long', { field: 'endOn', values: { days: MAX_TRIP_DAYS } }),
  ),
];

export const tripInput = tripFields.check(...tripDayRules);
export type TripInput = z.output<typeof tripInput>;

export const trip = z
  .object({
    id: z.string(),
    placeName: z.string(),
    lat: z.number(),
    lon: z.number(),
    startOn: dayOut,
    endOn: dayOut,
  })
  .meta({ id: 'Trip' });
export type Trip = z.output<typeof trip>;

/** Why two divers suit each other. Each client words it in its own language. */
const reason = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('days'), count: z.number() }),
  z.object({ kind: z.literal('visits'), startOn: dayOut, endOn: dayOut }),
  z.object({
    kind: z.literal('lives'),
    placeName: z.string().nullable().describe('Null unless the diver made their home public'),
  }),
  z.object({ kind: z.literal('stays'), placeName: z.string() }),
  z.object({ kind: z.enum(['sameLevel', 'closeLevel', 'experience']) }),
  z.object({ kind: z.enum(['language', 'interest']), value: z.string() }),
]);
export type Reason = z.output<typeof reason>;

const match = diver
  .extend({
    loggedDives: z.number().nullable(),
    lastDiveOn: dayOut.nullable(),
    reasons: z.array(reason),
  })
  .meta({ id: 'Match' });
export type Match = z.output<typeof match>;

export const matchPage = pageOf(match).extend({ total: z.number() });
export type MatchPage = z.output<typeof matchPage>;

export const invitation = z
  .object({ id: z.string(), inviter: person, activity: activityCard })
  .meta({ id: 'Invitation' });
export type Invitation = z.output<typeof invitation>;

export const sentInvitation = z.object({
  id: z.string(),
  activityId: z.string(),
  inviteeId: z.string(),
});
export type SentInvitation = z.output<typeof sentInvitation>;

export const pairing = z
  .object({ needsBuddy: z.boolean(), buddy: person.nullable() })
  .meta({ id: 'Pairing' });
export type Pairing = z.output<typeof pairing>;

export const buddyCandidate = diver
  .extend({
    needsBuddy: z.boolean(),
    proposal: z.enum(['sent', 'received']).nullable().describe('From the viewer’s side'),
  })
  .meta({ id: 'BuddyCandidate' });
export type BuddyCandidate = z.output<typeof buddyCandidate>;
