import { REGISTRATION_STATUSES, type Plan } from '@dive/core/activities';
import { DOCUMENT_KINDS } from '@dive/core/profile';
import { sql } from 'drizzle-orm';
import {
  bigserial,
  boolean,
  date,
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { ownerId } from '../accounts/columns';
import { activityId } from '../activities/columns';
import { fileId } from '../files/columns';
import { createdAt, primaryId } from '../platform/database/columns';

export const registrations = pgTable(
  'registrations',
  {
    id: primaryId(),
    activityId: activityId(),
    userId: ownerId(),
    status: text({ enum: REGISTRATION_STATUSES }).notNull(),
    /** The order of arrival. It is drawn under the activity's lock, and anew on rejoining. */
    ticket: bigserial({ mode: 'number' }).notNull(),
    bookedPlan: jsonb().$type<Plan>(),
    note: text().notNull().default(''),
    /** Friends may see that this diver is going. */
    showGoing: boolean().notNull().default(false),
    needsBuddy: boolean().notNull().default(false),
    createdAt: createdAt(),
  },
  (table) => [
    unique('registrations_one_per_diver').on(table.activityId, table.userId),
    index().on(table.userId),
    index().on(table.activityId, table.ticket),
    index().on(table.activityId, table.status, table.ticket),
    index('registrations_shown')
      .on(table.activityId, table.userId)
      .where(sql`${table.status} = 'confirmed' and ${table.showGoing}`),
  ],
);

export const registrationDocuments = pgTable(
  'registration_documents',
  {
    registrationId: uuid()
      .notNull()
      .references(() => registrations.id, { onDelete: 'cascade' }),
    kind: text({ enum: DOCUMENT_KINDS }).notNull(),
    fileId: fileId(),
    /** Copied from the profile's document, in case that is deleted. */
    expiresOn: date(),
    verified: boolean().notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.registrationId, table.kind] }),
    index().on(table.fileId),
  ],
);

export type RegistrationRow = typeof registrations.$inferSelect;
