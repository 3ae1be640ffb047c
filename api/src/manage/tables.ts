import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { activityId } from '../activities/columns';
import { fileId } from '../files/columns';
import { createdAt, primaryId } from '../platform/database/columns';

export const materials = pgTable(
  'materials',
  {
    id: primaryId(),
    activityId: activityId(),
    fileId: fileId(),
    title: text().notNull(),
    createdAt: createdAt(),
  },
  (table) => [index().on(table.activityId), index().on(table.fileId)],
);
