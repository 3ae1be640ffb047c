import { REPORT_REASONS, REPORT_TARGETS } from '@dive/core/moderation';
import { sql } from 'drizzle-orm';
import { index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { authorId } from '../accounts/columns';
import { createdAt, instant, primaryId } from '../platform/database/columns';

export const reports = pgTable(
  'reports',
  {
    id: primaryId(),
    reporterId: authorId(),
    targetType: text({ enum: REPORT_TARGETS }).notNull(),
    targetId: uuid().notNull(),
    reason: text({ enum: REPORT_REASONS }).notNull(),
    note: text().notNull().default(''),
    createdAt: createdAt(),
    resolvedAt: instant(),
  },
  (table) => [
    index().on(table.reporterId),
    index().on(table.targetId),
    uniqueIndex('reports_one_open')
      .on(table.reporterId, table.targetType, table.targetId)
      .where(sql`${table.resolvedAt} is null`),
  ],
);
