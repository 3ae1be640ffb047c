import { sql, type SQL } from 'drizzle-orm';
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

/** `personColumns` as one JSON value, for a subquery that reads `users` under that alias. */
export function personJson(alias: string): SQL {
  const user = sql.raw(alias);
  return sql`json_build_object('id', ${user}.id, 'username', ${user}.username,
    'displayName', ${user}.display_name, 'avatarUrl', ${user}.avatar_url)`;
}
