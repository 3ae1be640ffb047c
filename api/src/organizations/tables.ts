import { doublePrecision, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { authorId, ownerId } from '../accounts/columns';
import { createdAt, primaryId } from '../platform/database/columns';

export const organizations = pgTable('organizations', {
  id: primaryId(),
  name: text().notNull(),
  description: text().notNull().default(''),
  logoUrl: text(),
  lat: doublePrecision(),
  lon: doublePrecision(),
  createdBy: authorId(),
  createdAt: createdAt(),
});

export const orgMembers = pgTable(
  'org_members',
  {
    orgId: uuid()
      .notNull()
      .references(() => organizations.id, { onDelete: 'cascade' }),
    userId: ownerId(),
    role: text({ enum: ['owner', 'editor', 'member'] }).notNull(),
    createdAt: createdAt(),
  },
  (table) => [primaryKey({ columns: [table.orgId, table.userId] }), index().on(table.userId)],
);
