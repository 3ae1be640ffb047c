import { uuid } from 'drizzle-orm/pg-core';
import { users } from './tables';

/** The user whom a row belongs to. The row goes when the account does. */
export const ownerId = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

/** The user who made a row that outlives the account. */
export const authorId = () => uuid().references(() => users.id, { onDelete: 'set null' });

/** Selects what anyone may see of a diver. */
export const personColumns = {
  id: users.id,
  username: users.username,
  displayName: users.displayName,
  avatarUrl: users.avatarUrl,
};
