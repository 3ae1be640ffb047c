import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { activityId } from '../activities/columns';
import { files } from '../files/tables';
import { createdAt, primaryId } from '../platform/database/columns';

export const materials = pgTable(
  'materials',
  {
    id: primaryId(),
    activityId: activityId(),
    fileId: uuid()
      .notNull()
      .references(() => files.id, { onDelete: 'cascade' }),
    title: text().notNull(),
    createdAt: createdAt(),
  },
  (table) => [index().on(table.activityId), index().on(table.fileId)],
);
