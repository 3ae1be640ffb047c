import type { NotificationDetails, NotificationKind } from '@dive/core/notifications';
import { sql } from 'drizzle-orm';
import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { ownerId } from '../accounts/columns';
import { users } from '../accounts/tables';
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
    deliveredAt: instant(),
    readAt: instant(),
  },
  (table) => [
    index().on(table.userId, table.createdAt, table.id),
    index().on(table.actorId),
    index('notifications_undelivered')
      .on(table.createdAt)
      .where(sql`${table.deliveredAt} is null`),
  ],
);
