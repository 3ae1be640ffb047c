import type { Person } from '@dive/core/accounts';
import { Refusal } from '@dive/core/contract';
import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import { personColumns } from '../accounts/columns';
import { users } from '../accounts/tables';
import { found, type Db } from '../platform/database';
import { visibleTo } from './conditions';

/** For a query on `users`. As an array, the ids are looked up by key however many they are. */
export function isAmong(ids: SQL): SQL<boolean> {
  return sql`${users}.id = any(array(${ids}))`;
}

/** A diver whom the viewer may see. A block and a suspension look like no account at all. */
export async function requireVisible(
  db: Db,
  username: string,
  viewerId: string | null,
): Promise<Person> {
  return found(
    await db
      .select(personColumns)
      .from(users)
      .where(and(eq(users.username, username), visibleTo(viewerId))),
  );
}

export const noSuchDiver = (): Refusal =>
  new Refusal(404, 'diver_not_found', { field: 'username' });

/** The diver whom a write names, blocked or not. */
export async function requireOther(db: Db, username: string, viewerId: string): Promise<Person> {
  const [other] = await db
    .select(personColumns)
    .from(users)
    .where(and(eq(users.username, username), isNull(users.suspendedAt)));
  if (!other) throw noSuchDiver();
  if (other.id === viewerId) throw new Refusal(422, 'not_with_yourself', { field: 'username' });
  return other;
}
