import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Db } from '../platform/database';
import { unseen } from '../platform/database/statements';
import { blocks, friendships } from './tables';

/** A user's id: a value, a column or a placeholder. Null is a guest, who has no friends or blocks. */
export type UserRef = string | null | SQLWrapper;

/** The viewer in a prepared query, which is given `viewerId`. */
export const asker = unseen('viewerId', 'uuid');

// Nested, so that Drizzle keeps a column's table name even in a select from one table.
const idOf = (user: UserRef): SQL => sql`${user}::uuid`;

/** A subquery with one column, `id`: the user's friends, partners included. */
export function friendIdsOf(user: UserRef): SQL {
  return sql`(select tie.addressee_id as id from ${friendships} tie
      where tie.requester_id = ${idOf(user)} and tie.status = 'accepted'
    union all select tie.requester_id from ${friendships} tie
      where tie.addressee_id = ${idOf(user)} and tie.status = 'accepted')`;
}

/** Picks the one row of `friendships`, under that name, that two divers share. */
export function isPair(a: UserRef, b: UserRef, table: SQLWrapper = friendships): SQL<boolean> {
  return sql`(least(${table}.requester_id, ${table}.addressee_id) = least(${idOf(a)}, ${idOf(b)})
    and greatest(${table}.requester_id, ${table}.addressee_id) = greatest(${idOf(a)}, ${idOf(b)}))`;
}

export function areFriends(a: UserRef, b: UserRef): SQL<boolean> {
  return sql`exists (select 1 from ${friendships} tie
    where ${isPair(a, b, sql`tie`)} and tie.status = 'accepted')`;
}

/** True where either has blocked the other. */
export function blockedBetween(a: UserRef, b: UserRef): SQL<boolean> {
  return sql`exists (select 1 from ${blocks} bar
    where (bar.blocker_id = ${idOf(a)} and bar.blocked_id = ${idOf(b)})
      or (bar.blocker_id = ${idOf(b)} and bar.blocked_id = ${idOf(a)}))`;
}

/** A query for those whom the viewer has blocked, or who have blocked the viewer. */
export function blockedIdsOf(viewer: UserRef): SQL {
  return sql`select bar.blocked_id from ${blocks} bar where bar.blocker_id = ${idOf(viewer)}
    union all select bar.blocker_id from ${blocks} bar where bar.blocked_id = ${idOf(viewer)}`;
}

export const suspendedIds = sql`select gone.id from ${users} gone where gone.suspended_at is not null`;

/** A subquery of those who are suspended, or whom a block parts from the viewer. */
export function hiddenFrom(viewer: UserRef): SQL {
  return sql`(${blockedIdsOf(viewer)} union all ${suspendedIds})`;
}

/** For a query on `users`: the account is not suspended, and no block parts it from the viewer. */
export function visibleTo(viewer: UserRef): SQL<boolean> {
  return sql`(${users}.id not in ${hiddenFrom(viewer)})`;
}

/** Makes all else between these two wait until `tx` commits, so that nothing slips past a block. */
export async function lockPair(tx: Db, a: string, b: string): Promise<void> {
  const pair = [a, b].sort().join();
  await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${pair}, 0))`);
}
