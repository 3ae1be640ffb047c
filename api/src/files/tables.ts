import { FILE_TYPES } from '@dive/core/files';
import { index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { ownerId } from '../accounts/columns';
import { createdAt, primaryId } from '../platform/database/columns';

export const files = pgTable(
  'files',
  {
    id: primaryId(),
    ownerId: ownerId(),
    name: text().notNull(),
    mime: text({ enum: FILE_TYPES }).notNull(),
    bytes: integer().notNull(),
    createdAt: createdAt(),
  },
  (table) => [index().on(table.ownerId)],
);

export type FileRow = typeof files.$inferSelect;
