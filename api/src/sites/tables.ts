import { CURRENTS } from '@dive/core/sites';
import {
  date,
  doublePrecision,
  index,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { authorId, ownerId } from '../accounts/columns';
import { fileId } from '../files/columns';
import { createdAt, primaryId } from '../platform/database/columns';

export const sites = pgTable(
  'sites',
  {
    id: primaryId(),
    name: text().notNull(),
    /** `searchText` of the name. */
    searchText: text().notNull(),
    lat: doublePrecision().notNull(),
    lon: doublePrecision().notNull(),
    maxDepthM: doublePrecision(),
    /** Where an imported site comes from. */
    credit: text(),
    createdBy: authorId(),
    createdAt: createdAt(),
  },
  (table) => [
    // Also the order of the list.
    uniqueIndex('sites_once').on(table.searchText, table.lat, table.lon),
    index().on(table.lat, table.lon),
    index().using('gin', table.searchText.op('gin_trgm_ops')),
    index().on(table.createdBy),
  ],
);

const siteId = () =>
  uuid()
    .notNull()
    .references(() => sites.id, { onDelete: 'cascade' });

export const siteConditions = pgTable(
  'site_conditions',
  {
    id: primaryId(),
    siteId: siteId(),
    userId: authorId(),
    observedOn: date().notNull(),
    visibilityM: doublePrecision(),
    waterTempC: doublePrecision(),
    /** Null when it was not noted, which must never read as "no current". */
    current: text({ enum: CURRENTS }),
    note: text().notNull().default(''),
    createdAt: createdAt(),
  },
  (table) => [
    index().on(table.siteId, table.observedOn, table.createdAt),
    index().on(table.userId),
  ],
);

export const sitePhotos = pgTable(
  'site_photos',
  {
    id: primaryId(),
    siteId: siteId(),
    userId: ownerId(),
    fileId: fileId(),
    caption: text(),
    createdAt: createdAt(),
  },
  (table) => [
    index().on(table.siteId, table.createdAt),
    uniqueIndex().on(table.fileId, table.siteId),
    index().on(table.userId),
  ],
);
