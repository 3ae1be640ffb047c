import { EARTH_RADIUS_KM } from '@dive/core/geo';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uniqueIndex,
} from 'drizzle-orm/pg-core';
import { ownerId } from '../accounts/columns';
import { activityId } from '../activities/columns';
import { createdAt, primaryId } from '../platform/database/columns';

/** Whole kilometres from the Earth's centre along one axis, which knows no poles and no date line. */
const axis = (share: string) =>
  integer()
    .notNull()
    .generatedAlwaysAs(sql.raw(`round(${EARTH_RADIUS_KM} * ${share})::int`));

/** Where a diver chose to be found: on a trip or, with no days, in the town of their home. */
export const stays = pgTable(
  'stays',
  {
    id: primaryId(),
    userId: ownerId(),
    /** Empty for a home, whose name follows its own switch on the profile. */
    placeName: text().notNull(),
    lat: doublePrecision().notNull(),
    lon: doublePrecision().notNull(),
    timeZone: text().notNull(),
    startOn: date(),
    endOn: date(),
    x: axis('cos(radians(lat)) * cos(radians(lon))'),
    y: axis('cos(radians(lat)) * sin(radians(lon))'),
    z: axis('sin(radians(lat))'),
    createdAt: createdAt(),
  },
  (table) => [
    check('stays_both_days', sql`(${table.startOn} is null) = (${table.endOn} is null)`),
    check('stays_end_after_start', sql`${table.endOn} >= ${table.startOn}`),
    uniqueIndex('stays_one_home')
      .on(table.userId)
      .where(sql`${table.endOn} is null`),
    index().on(table.userId),
    index('stays_homes')
      .on(table.z, table.x, table.y, table.userId, table.id)
      .where(sql`${table.endOn} is null`),
    index('stays_trips')
      .on(table.z, table.x, table.y, table.endOn, table.startOn, table.userId, table.id)
      .where(sql`${table.endOn} is not null`),
  ],
);

export type StayRow = typeof stays.$inferSelect;

export const invitations = pgTable(
  'invitations',
  {
    id: primaryId(),
    activityId: activityId(),
    inviterId: ownerId(),
    inviteeId: ownerId(),
    /** The row stays, so that its sender is not told and cannot ring again. */
    dismissed: boolean().notNull().default(false),
  },
  (table) => [
    unique('invitations_once').on(table.activityId, table.inviterId, table.inviteeId),
    index().on(table.inviterId),
    index().on(table.inviteeId),
  ],
);

export const pairProposals = pgTable(
  'pair_proposals',
  { activityId: activityId(), userId: ownerId(), buddyId: ownerId() },
  (table) => [
    primaryKey({ columns: [table.activityId, table.userId, table.buddyId] }),
    index().on(table.userId),
    index().on(table.buddyId),
  ],
);

/** A pair is two rows, one from each side, so that the key allows one pair a diver an activity. */
export const buddyPairs = pgTable(
  'buddy_pairs',
  { activityId: activityId(), userId: ownerId(), buddyId: ownerId() },
  (table) => [
    primaryKey({ columns: [table.activityId, table.userId] }),
    check('buddy_pairs_two_divers', sql`${table.userId} <> ${table.buddyId}`),
    index().on(table.userId, table.buddyId),
    index().on(table.buddyId),
  ],
);
