import { ACTIVITY_TYPES, type ActivityType } from '@dive/core/activities';
import { DOCUMENT_KINDS, type DocumentKind } from '@dive/core/profile';
import { sql } from 'drizzle-orm';
import {
  boolean,
  customType,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../platform/database/columns';
import { CELL_SIZES, cellKeySql, type CellSize } from './grid';

/** One bit for each type, full or with free spots, so that one mask holds both filters. */
export const categoryOf = (type: ActivityType, hasSpots: boolean): number =>
  1 << (ACTIVITY_TYPES.indexOf(type) * 2 + Number(hasSpots));
export const SITE_CATEGORY = 1 << (ACTIVITY_TYPES.length * 2);

/**
 * Activities are filed in lanes by how many days after their first they end. Within a lane, the
 * earliest start that can reach a given day is known. Sites have the last lane.
 */
export const LANE_DAYS = [1, 9, 400] as const;
export const SITE_LANE = LANE_DAYS.length;
export const LANES = SITE_LANE + 1;

const category = `case type ${ACTIVITY_TYPES.map(
  (type) => `when '${type}' then ${categoryOf(type, false)} << has_spots::int`,
).join(' ')} else ${SITE_CATEGORY} end`;

export const documentBit = (kind: DocumentKind): number => 1 << DOCUMENT_KINDS.indexOf(kind);

const documentBits = DOCUMENT_KINDS.map(
  (kind) => `('${kind}' = any (required_doc_kinds))::int * ${documentBit(kind)}`,
).join(' + ');

const lane = `case when type = 'site' then ${SITE_LANE} ${LANE_DAYS.map(
  (days, place) => `when end_day - start_day <= ${days} then ${place}`,
).join(' ')} end`;

/** A cell and a lane in one number. With no size, the cell is the whole world. */
function shelfSql(size: CellSize | undefined): string {
  return size ? `(${cellKeySql(size)} * ${LANES} + ${lane})` : `(${lane})`;
}

export const shelfColumn = (size: CellSize | undefined): string =>
  `shelf_${size ? CELL_SIZES.indexOf(size) + 1 : 0}`;

const shelf = (size?: CellSize) =>
  integer(shelfColumn(size)).generatedAlwaysAs(sql.raw(shelfSql(size)));

const cube = customType<{ data: string }>({ dataType: () => 'cube' });

/** A place on the unit sphere, where straight distances rank as those along the surface do. */
export const unitVectorSql = (lat: string, lon: string): string =>
  `cube(array[cosd(${lat}) * cosd(${lon}), cosd(${lat}) * sind(${lon}), sind(${lat})])`;

export const isActivity = sql.raw(`category < ${SITE_CATEGORY}`);
export const isSite = sql.raw(`category = ${SITE_CATEGORY}`);

/**
 * What Discover searches: one narrow row for each published activity and each site. Triggers write
 * it. Its covering indexes, on the shelves and by country, are in the migrations, since Drizzle cannot declare them.
 */
export const listings = pgTable(
  'listings',
  {
    id: uuid().primaryKey(),
    type: text({ enum: [...ACTIVITY_TYPES, 'site'] }).notNull(),
    hasSpots: boolean().notNull(),
    lat: doublePrecision().notNull(),
    lon: doublePrecision().notNull(),
    startAt: instant().notNull(),
    endAt: instant().notNull(),
    /** Local days, counted from 1970. */
    startDay: integer().notNull(),
    endDay: integer().notNull(),
    /** The search text, after a space, so that the start of every word can be matched. */
    words: text().notNull(),
    country: text(),
    minCertRank: smallint(),
    minDives: smallint(),
    requiredDocKinds: text({ enum: DOCUMENT_KINDS }).array().notNull().default([]),
    documentBits: smallint().generatedAlwaysAs(sql.raw(documentBits)),
    category: smallint().generatedAlwaysAs(sql.raw(category)),
    point: cube().generatedAlwaysAs(sql.raw(unitVectorSql('lat', 'lon'))),
    shelf0: shelf(),
    ...Object.fromEntries(CELL_SIZES.map((size, level) => [`shelf${level + 1}`, shelf(size)])),
  },
  (table) => [
    index().on(table.startAt, table.id).where(isActivity),
    index().on(table.endAt),
    index().using('gist', table.point).where(isActivity),
    index('listings_activity_words')
      .using('gin', table.words.op('gin_trgm_ops'))
      .with({ fastupdate: false })
      .where(isActivity),
    index('listings_site_words')
      .using('gin', table.words.op('gin_trgm_ops'))
      .with({ fastupdate: false })
      .where(isSite),
  ],
);

/** Listings that came (1) or went (−1) since the tallies were last brought up to date. */
export const listingChanges = pgTable('listing_changes', {
  weight: smallint().notNull(),
  category: smallint().notNull(),
  lat: doublePrecision().notNull(),
  lon: doublePrecision().notNull(),
  startDay: integer().notNull(),
  endDay: integer().notNull(),
  country: text(),
});

/** How many listings of a category and country a cell holds: for each period that they overlap, and in all. */
export const tallies = pgTable(
  'tallies',
  {
    size: doublePrecision().notNull(),
    cell: integer().notNull(),
    firstDay: integer().notNull(),
    category: smallint().notNull(),
    /** Empty for sites, and on the open sea. */
    country: text().notNull().default(''),
    total: integer().notNull(),
    latSum: doublePrecision().notNull(),
    lonSum: doublePrecision().notNull(),
    /** A box around them, which does not shrink when one of them goes. */
    west: doublePrecision(),
    south: doublePrecision(),
    east: doublePrecision(),
    north: doublePrecision(),
    /** For each day from `firstDay`, how many began before it, and how many ended before it. */
    begun: integer().array(),
    ended: integer().array(),
  },
  (table) => [
    primaryKey({
      name: 'tallies_pkey',
      columns: [table.size, table.cell, table.firstDay, table.category, table.country],
    }),
    index('tallies_emptied')
      .on(table.cell)
      .where(sql`total = 0`),
  ],
);

/** Every word that a listing has had, for mending typos. With no unique key, no writer waits. */
export const knownWords = pgTable('known_words', { word: text().notNull() }, (table) => [
  index().on(table.word.op('text_pattern_ops')),
]);
