import * as z from 'zod';
import { person } from '../accounts';
import { id, instant, instantOut, text } from '../contract';
import { NOTIFICATION_KINDS } from './kinds';

/** Facts that a notification's sentence needs. People are never named here, only referred to. */
const details = z.object({
  changed: z.array(z.enum(['dates', 'place'])).optional(),
  placeName: z.string().optional(),
  /** The recipient's own trip. */
  tripId: z.string().optional(),
  postId: z.string().optional(),
  equipmentId: z.string().optional(),
  equipmentName: z.string().optional(),
  dueOn: z.string().optional(),
  /** The day of an activity that is hidden, and so cannot be named. */
  startOn: z.string().optional(),
});
export type NotificationDetails = z.output<typeof details>;

/** What happened, as facts. Each client words it in its own language. */
export const notification = z
  .object({
    id: z.string(),
    kind: z.enum(NOTIFICATION_KINDS),
    actor: person.nullable(),
    activity: z.object({ id: z.string(), title: z.string() }).nullable(),
    organization: z.object({ id: z.string(), name: z.string() }).nullable(),
    details,
    createdAt: instantOut,
    readAt: instantOut.nullable(),
  })
  .meta({ id: 'Notification' });
export type Notification = z.output<typeof notification>;

export const notificationPrefs = z
  .object({
    changeToActivity: z.boolean(),
    registrationUpdates: z.boolean(),
    messages: z.boolean(),
    friendRequests: z.boolean(),
    discussionReplies: z.boolean(),
    serviceReminders: z.boolean(),
  })
  .meta({ id: 'NotificationPref' });
export type NotificationPrefs = z.output<typeof notificationPrefs>;

export const readSelection = z.object({
  id: id.optional().describe('Only this one'),
  until: instant.optional().describe('Only those created up to this instant'),
});
export type ReadSelection = z.output<typeof readSelection>;

export const DEVICE_PLATFORMS = ['ios', 'android', 'web'] as const;
export type DevicePlatform = (typeof DEVICE_PLATFORMS)[number];

export const deviceToken = z.object({ token: text(500, 1), platform: z.enum(DEVICE_PLATFORMS) });
