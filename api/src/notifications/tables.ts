import {
  DEVICE_PLATFORMS,
  type NotificationDetails,
  type NotificationKind,
} from '@dive/core/notifications';
import { sql } from 'drizzle-orm';
import { boolean, index, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { ownerId } from '../accounts/columns';
import { sessions, users } from '../accounts/tables';
import { activities } from '../activities/tables';
import { organizations } from '../organizations/tables';
import { createdAt, instant, primaryId } from '../platform/database/columns';

export const notifications = pgTable(
  'notifications',
  {
    id: primaryId(),
    userId: ownerId(),
    kind: text().$type<NotificationKind>().notNull(),
    actorId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    activityId: uuid().references(() => activities.id, { onDelete: 'cascade' }),
    orgId: uuid().references(() => organizations.id, { onDelete: 'cascade' }),
    details: jsonb().$type<NotificationDetails>().notNull().default({}),
    createdAt: createdAt(),
    /** A server process is delivering it. Past this instant, another may. */
    claimedUntil: instant(),
    deliveredAt: instant(),
    readAt: instant(),
  },
  (table) => [
    index().on(table.userId, table.createdAt, table.id),
    index().on(table.actorId),
    index().on(table.activityId),
    index().on(table.orgId),
    index('notifications_unread')
      .on(table.userId)
      .where(sql`${table.readAt} is null`),
    uniqueIndex('notifications_one_per_conversation')
      .on(table.userId, table.actorId)
      .where(sql`${table.kind} = 'message'`),
    index('notifications_undelivered')
      .on(table.createdAt)
      .where(sql`${table.deliveredAt} is null`),
  ],
);

const switchedOn = () => boolean().notNull().default(true);

/** With no row, every switch is on. */
export const notificationPrefs = pgTable('notification_prefs', {
  userId: ownerId().primaryKey(),
  changeToActivity: switchedOn(),
  registrationUpdates: switchedOn(),
  messages: switchedOn(),
  friendRequests: switchedOn(),
  discussionReplies: switchedOn(),
  serviceReminders: switchedOn(),
});

export const deviceTokens = pgTable(
  'device_tokens',
  {
    token: text().primaryKey(),
    userId: ownerId(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    platform: text({ enum: DEVICE_PLATFORMS }).notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.sessionId)],
);
