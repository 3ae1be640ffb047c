import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  pgTable,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { ownerId } from '../accounts/columns';
import { createdAt, instant, primaryId } from '../platform/database/columns';

export const friendships = pgTable(
  'friendships',
  {
    id: primaryId(),
    requesterId: ownerId(),
    addresseeId: ownerId(),
    status: text({ enum: ['pending', 'accepted', 'declined'] }).notNull(),
    buddy: boolean().notNull().default(false),
    /** Which of the two waits for an answer about becoming partners. */
    buddyProposedBy: uuid(),
    declinedAt: instant(),
    /** A declined request that its sender took back. The row stays, so that the wait does. */
    withdrawn: boolean().notNull().default(false),
    createdAt: createdAt(),
  },
  (table) => [
    uniqueIndex('friendships_one_per_pair').on(
      sql`least(${table.requesterId}, ${table.addresseeId})`,
      sql`greatest(${table.requesterId}, ${table.addresseeId})`,
    ),
    check('friendships_two_divers', sql`${table.requesterId} <> ${table.addresseeId}`),
    check(
      'friendships_partners_are_friends',
      sql`${table.status} = 'accepted' or (not ${table.buddy} and ${table.buddyProposedBy} is null)`,
    ),
    // Either side's friends are read from these alone, without visiting the table.
    index('friendships_sent').on(
      table.requesterId,
      table.status,
      table.addresseeId,
      table.buddy,
      table.buddyProposedBy,
      table.withdrawn,
    ),
    index('friendships_received').on(
      table.addresseeId,
      table.status,
      table.requesterId,
      table.buddy,
      table.buddyProposedBy,
      table.withdrawn,
    ),
  ],
);

export type FriendshipRow = typeof friendships.$inferSelect;

export const blocks = pgTable(
  'blocks',
  { id: primaryId(), blockerId: ownerId(), blockedId: ownerId(), createdAt: createdAt() },
  (table) => [
    unique('blocks_once').on(table.blockerId, table.blockedId),
    check('blocks_two_divers', sql`${table.blockerId} <> ${table.blockedId}`),
    index().on(table.blockedId),
  ],
);
