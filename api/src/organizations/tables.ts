import { REPRESENTATIVE_ROLES, ROLES } from '@dive/core/organizations';
import { doublePrecision, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { authorId, ownerId } from '../accounts/columns';
import { createdAt, primaryId } from '../platform/database/columns';

export const organizations = pgTable(
  'organizations',
  {
    id: primaryId(),
    name: text().notNull(),
    /** `searchText` of the name and the place's name. */
    searchText: text().notNull().default(''),
    description: text().notNull().default(''),
    logoUrl: text(),
    placeName: text(),
    lat: doublePrecision(),
    lon: doublePrecision(),
    createdBy: authorId(),
    createdAt: createdAt(),
  },
  (table) => [
    index('organizations_search').using('gin', table.searchText.op('gin_trgm_ops')),
    index().on(table.logoUrl),
    index().on(table.createdBy),
  ],
);

const orgId = () =>
  uuid()
    .notNull()
    .references(() => organizations.id, { onDelete: 'cascade' });

export const orgMembers = pgTable(
  'org_members',
  {
    orgId: orgId(),
    userId: ownerId(),
    role: text({ enum: ROLES }).notNull(),
    createdAt: createdAt(),
  },
  (table) => [
    primaryKey({ columns: [table.orgId, table.userId] }),
    index().on(table.userId),
    index().on(table.orgId, table.role),
    index().on(table.orgId, table.createdAt, table.userId),
  ],
);

export const orgInvitations = pgTable(
  'org_invitations',
  {
    orgId: orgId(),
    userId: ownerId(),
    role: text({ enum: REPRESENTATIVE_ROLES }).notNull(),
    invitedBy: ownerId(),
    createdAt: createdAt(),
  },
  (table) => [
    primaryKey({ columns: [table.orgId, table.userId] }),
    index().on(table.userId),
    index().on(table.invitedBy),
  ],
);
