import { DOCUMENT_KINDS } from '@dive/core/profile';
import { boolean, index, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { ownerId } from '../accounts/columns';
import { activityId } from '../activities/columns';
import { files } from '../files/tables';
import { createdAt, primaryId } from '../platform/database/columns';

export const registrations = pgTable(
  'registrations',
  {
    id: primaryId(),
    activityId: activityId(),
    userId: ownerId(),
    status: text({
      enum: ['pending', 'confirmed', 'waitlisted', 'rejected', 'cancelled'],
    }).notNull(),
    note: text().notNull().default(''),
    /** Friends may see that this diver is going. */
    showGoing: boolean().notNull().default(false),
    needsBuddy: boolean().notNull().default(false),
    createdAt: createdAt(),
  },
  (table) => [
    unique('registrations_one_per_diver').on(table.activityId, table.userId),
    index().on(table.userId),
  ],
);

export const registrationDocuments = pgTable(
  'registration_documents',
  {
    registrationId: uuid()
      .notNull()
      .references(() => registrations.id, { onDelete: 'cascade' }),
    kind: text({ enum: DOCUMENT_KINDS }).notNull(),
    fileId: uuid()
      .notNull()
      .references(() => files.id, { onDelete: 'cascade' }),
    verified: boolean().notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.registrationId, table.kind] }),
    index().on(table.fileId),
  ],
);
