import { id, type Page } from '@dive/core/contract';
import { sql, type SQL } from 'drizzle-orm';
import * as z from 'zod';
import { users } from '../accounts/tables';
import { readCursor, toPage } from '../platform/database';

// Transliteration makes a name longer than a cursor may be, so names sort by their start.
// The index `users_by_name` has the same length.
const NAME_KEY_LENGTH = 60;

/** For a query on `users`: select it as `nameKey`, and order by `BY_NAME`. */
export const nameKey = sql<string>`left(${users}.search_text, ${sql.raw(String(NAME_KEY_LENGTH))}) collate "C"`;
export const BY_NAME = [nameKey, users.id];

const BEFORE_ALL: [string, string] = ['', '00000000-0000-0000-0000-000000000000'];

export function readNameCursor(cursor: string | undefined): [name: string, id: string] {
  return readCursor(cursor, z.tuple([z.string().regex(/^[a-z0-9 ]*$/), id])) ?? BEFORE_ALL;
}

export function afterName([name, userId]: [string | SQL, string | SQL]): SQL {
  return sql`(${nameKey}, ${users.id}) > (${name}, ${userId}::uuid)`;
}

export function toNamePage<Row extends { id: string; nameKey: string }>(
  rows: Row[],
  limit: number,
): Page<Row> {
  return toPage(rows, limit, (row) => [row.nameKey, row.id]);
}

/** A ranked list is short and has no key of its own, so its cursor is a position. */
export function readOffset(cursor: string | undefined): number {
  return readCursor(cursor, z.int().min(0).max(100_000)) ?? 0;
}
