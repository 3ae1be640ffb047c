import { sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { ownerId } from '../accounts/columns';
import { activities } from '../activities/tables';
import { createdAt, instant, primaryId } from '../platform/database/columns';

/** One row for each side. Its lock is what puts a conversation's messages in order. */
export const conversations = pgTable(
  'conversations',
  {
    userId: ownerId(),
    peerId: ownerId(),
    lastSeq: integer().notNull(),
    lastAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.peerId] }),
    index().on(table.userId, table.lastAt, table.peerId),
    index().on(table.peerId),
  ],
);

export const messages = pgTable(
  'messages',
  {
    id: primaryId(),
    senderId: ownerId(),
    recipientId: ownerId(),
    seq: integer().notNull(),
    body: text().notNull(),
    activityId: uuid().references(() => activities.id, { onDelete: 'set null' }),
    clientId: text(),
    createdAt: createdAt(),
    readAt: instant(),
  },
  (table) => [
    check('messages_two_divers', sql`${table.senderId} <> ${table.recipientId}`),
    unique('messages_sent_once').on(table.senderId, table.clientId),
    uniqueIndex('messages_in_order').on(
      sql`least(${table.senderId}, ${table.recipientId})`,
      sql`greatest(${table.senderId}, ${table.recipientId})`,
      table.seq,
    ),
    index().on(table.recipientId),
    index('messages_unread')
      .on(table.recipientId, table.senderId)
      .where(sql`${table.readAt} is null`),
    index('messages_by_activity')
      .on(table.activityId)
      .where(sql`${table.activityId} is not null`),
  ],
);

/** Who has a socket open on which server process. A dead process's rows run out. */
export const presences = pgTable(
  'presences',
  { userId: ownerId(), serverId: uuid().notNull(), expiresAt: instant().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.serverId] })],
);
