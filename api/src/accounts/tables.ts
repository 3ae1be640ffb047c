import { THEMES } from '@dive/core/accounts';
import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { createdAt, instant, primaryId } from '../platform/database/columns';

export const users = pgTable(
  'users',
  {
    id: primaryId(),
    username: text().notNull().unique('users_username_unique'),
    displayName: text().notNull(),
    /** `searchText` of the display name and the username. */
    searchText: text().notNull(),
    email: text().unique('users_email_unique'),
    emailVerifiedAt: instant(),
    bio: text().notNull().default(''),
    avatarUrl: text(),
    theme: text({ enum: THEMES }).notNull().default('system'),
    homeName: text(),
    homeLat: doublePrecision(),
    homeLon: doublePrecision(),
    loggedDives: integer(),
    lastDiveOn: date(),
    languages: text().array().notNull().default([]),
    interests: text().array().notNull().default([]),
    homePublic: boolean().notNull().default(false),
    loggedDivesPublic: boolean().notNull().default(false),
    lastDivePublic: boolean().notNull().default(false),
    languagesPublic: boolean().notNull().default(false),
    interestsPublic: boolean().notNull().default(false),
    findableNearHome: boolean().notNull().default(false),
    /** The last choice made in a registration form, which the next one starts from. */
    showGoing: boolean().notNull().default(false),
    suspendedAt: instant(),
    createdAt: createdAt(),
  },
  (table) => [
    index('users_search')
      .using('gin', sql`(' ' || ${table.searchText}) gin_trgm_ops`)
      .with({ fastupdate: 'off' }),
    // Thousands of friends are sorted and searched by name without visiting the table.
    index('users_names').on(table.id, table.searchText),
    index('users_by_name').on(
      sql`(left(${table.searchText}, 60) collate "C")`,
      table.id,
      table.searchText,
    ),
    index('users_suspended')
      .on(table.id)
      .where(sql`${table.suspendedAt} is not null`),
  ],
);

export const passwordHashes = pgTable('password_hashes', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  hash: text().notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    id: primaryId(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    tokenHash: text().notNull().unique('sessions_token_hash_unique'),
    /** Until then, a session that began with a link or OAuth may replace a forgotten password. */
    resetUntil: instant(),
    createdAt: createdAt(),
  },
  (table) => [index().on(table.userId)],
);

/** What a one-time code stands for: an address, an issuer's subject, or an operator's word. */
export const proofs = pgTable('proofs', {
  codeHash: text().primaryKey(),
  email: text(),
  issuer: text(),
  subject: text(),
  userId: uuid().references(() => users.id, { onDelete: 'cascade' }),
  expiresAt: instant().notNull(),
});

export const oauthIdentities = pgTable(
  'oauth_identities',
  {
    issuer: text().notNull(),
    subject: text().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
  },
  (table) => [primaryKey({ columns: [table.issuer, table.subject] }), index().on(table.userId)],
);

export type UserRow = typeof users.$inferSelect;
