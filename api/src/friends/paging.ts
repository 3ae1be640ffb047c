import type { Person } from '@dive/core/accounts';
import { id, type Page, type PageQuery } from '@dive/core/contract';
import { and, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import * as z from 'zod';
import { personColumns } from '../accounts/columns';
import { users } from '../accounts/tables';
import { readCursor, toPage, type Db } from '../platform/database';

// Transliteration makes a name longer than a cursor may be, so names sort by their start.
// The index `users_by_name` has the same length.
const NAME_KEY_LENGTH = 60;

/** What a table with a `search_text` is sorted by. */
export function nameKeyOf(table: SQLWrapper): SQL<string> {
  return sql`left(${table}.search_text, ${sql.raw(String(NAME_KEY_LENGTH))}) collate "C"`;
}

/** For a query on `users`: select it as `nameKey`, and order by `BY_NAME`. */
export const nameKey = nameKeyOf(users);
export const BY_NAME = [nameKey, users.id];

const BEFORE_ALL: [string, string] = ['', '00000000-0000-0000-0000-000000000000'];

export function readNameCursor(cursor: string | undefined): [name: string, id: string] {
  return readCursor(cursor, z.tuple([z.string().regex(/^[a-z0-9 ]*$/), id])) ?? BEFORE_ALL;
}

export function afterName(
  [name, rowId]: [string | SQL, string | SQL],
  table: SQLWrapper = users,
): SQL {
  return sql`(${nameKeyOf(table)}, ${table}.id) > (${name}, ${rowId}::uuid)`;
}

export function toNamePage<Row extends { id: string; nameKey: string }>(
  rows: Row[],
  limit: number,
): Page<Row> {
  return toPage(rows, limit, (row) => [row.nameKey, row.id]);
}

export async function pageOfPeople(
  db: Db,
  which: SQL | undefined,
  { cursor, limit }: PageQuery,
): Promise<Page<Person>> {
  const rows = await db
    .select({ ...personColumns, nameKey })
    .from(users)
    .where(and(which, afterName(readNameCursor(cursor))))
    .orderBy(...BY_NAME)
    .limit(limit + 1);
  return toNamePage(rows, limit);
}

/** A ranked list is short and has no key of its own, so its cursor is a position. */
export function readOffset(cursor: string | undefined): number {
  return readCursor(cursor, z.int().min(0).max(100_000)) ?? 0;
}
