import { ACTIVITY_STATUSES, ACTIVITY_TYPES, REGISTRATION_MODES } from '@dive/core/activities';
import { DOCUMENT_KINDS, type Rank } from '@dive/core/profile';
import { sql } from 'drizzle-orm';
import {
  check,
  date,
  doublePrecision,
  index,
  integer,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { authorId } from '../accounts/columns';
import { organizations } from '../organizations/tables';
import { createdAt, instant, primaryId } from '../platform/database/columns';
import { sites } from '../sites/tables';

export const activities = pgTable(
  'activities',
  {
    id: primaryId(),
    type: text({ enum: ACTIVITY_TYPES }).notNull(),
    status: text({ enum: ACTIVITY_STATUSES }).notNull(),
    title: text().notNull(),
    /** `searchText` of the title and the place's name. */
    searchText: text().notNull(),
    description: text().notNull().default(''),
    startAt: instant().notNull(),
    endAt: instant().notNull(),
    timeZone: text().notNull(),
    /** The first and last calendar day in `timeZone`, which date filters match. */
    startOn: date().notNull(),
    endOn: date().notNull(),
    siteId: uuid().references(() => sites.id, { onDelete: 'set null' }),
    lat: doublePrecision().notNull(),
    lon: doublePrecision().notNull(),
    placeName: text().notNull(),
    /** That of the nearest town or dive destination. Null on the open sea. */
    country: text(),
    meetingNote: text().notNull().default(''),
    plannedDepthM: doublePrecision(),
    priceText: text().notNull().default(''),
    capacity: integer().notNull(),
    confirmedCount: integer().notNull().default(0),
    pendingCount: integer().notNull().default(0),
    waitlistCount: integer().notNull().default(0),
    minCertRank: integer().$type<Rank>(),
    minDives: integer(),
    requiredDocKinds: text({ enum: DOCUMENT_KINDS }).array().notNull().default([]),
    regMode: text({ enum: REGISTRATION_MODES }).notNull().default('auto'),
    regDeadline: instant(),
    cancelReason: text().notNull().default(''),
    /** Rises with each edit; calendars read it as SEQUENCE. */
    revision: integer().notNull().default(0),
    /** A hidden activity is stored as a draft that nobody manages, so whatever skips drafts skips it. */
    hiddenBy: text({ enum: ['operator', 'suspension'] }),
    statusBeforeHiding: text({ enum: ACTIVITY_STATUSES }),
    publisherUserId: authorId(),
    orgId: uuid().references(() => organizations.id, { onDelete: 'set null' }),
    createdAt: createdAt(),
  },
  (table) => [
    check('activities_end_after_start', sql`${table.endAt} > ${table.startAt}`),
    check(
      'activities_never_overbooked',
      sql`${table.confirmedCount} + ${table.pendingCount} <= ${table.capacity}`,
    ),
    check(
      'activities_hidden_as_draft',
      sql`${table.hiddenBy} is null or ${table.status} = 'draft'`,
    ),
    index('activities_hidden')
      .on(table.id)
      .where(sql`${table.hiddenBy} is not null`),
    index().on(table.publisherUserId, table.startAt),
    index().on(table.orgId, table.startAt),
    index().on(table.siteId, table.startAt),
    index()
      .on(table.endAt)
      .where(sql`${table.status} = 'published'`),
  ],
);

export type ActivityRow = typeof activities.$inferSelect;
