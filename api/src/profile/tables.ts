import { DOCUMENT_KINDS, EQUIPMENT_KINDS, type Rank } from '@dive/core/profile';
import { sql } from 'drizzle-orm';
import { boolean, date, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { ownerId } from '../accounts/columns';
import { fileId } from '../files/columns';
import { files } from '../files/tables';
import { createdAt, primaryId } from '../platform/database/columns';

export const certifications = pgTable(
  'certifications',
  {
    id: primaryId(),
    userId: ownerId(),
    agency: text().notNull(),
    level: text().notNull(),
    /** Null for specialties and technical cards. */
    rank: integer().$type<Rank>(),
    number: text().notNull().default(''),
    issuedOn: date(),
    cardFileId: uuid().references(() => files.id, { onDelete: 'set null' }),
    public: boolean().notNull().default(false),
    createdAt: createdAt(),
  },
  (table) => [
    index().on(table.userId),
    index().on(table.cardFileId),
    index('certifications_public')
      .on(table.userId, table.rank)
      .where(sql`${table.public}`),
  ],
);

export const equipment = pgTable(
  'equipment',
  {
    id: primaryId(),
    userId: ownerId(),
    name: text().notNull(),
    kind: text({ enum: EQUIPMENT_KINDS }).notNull(),
    serial: text(),
    lastServiceOn: date(),
    serviceIntervalMonths: integer(),
    nextServiceOn: date(),
    /** The due date that the inbox has told of. */
    remindedFor: date(),
    public: boolean().notNull().default(false),
    createdAt: createdAt(),
  },
  (table) => [
    index().on(table.userId),
    index('equipment_not_reminded')
      .on(table.nextServiceOn)
      .where(sql`${table.remindedFor} is distinct from ${table.nextServiceOn}`),
  ],
);

export const documents = pgTable(
  'documents',
  {
    id: primaryId(),
    ownerId: ownerId(),
    kind: text({ enum: DOCUMENT_KINDS }).notNull(),
    fileId: fileId(),
    expiresOn: date(),
    public: boolean().notNull().default(false),
    createdAt: createdAt(),
  },
  (table) => [index().on(table.ownerId), index().on(table.fileId)],
);
