import { id, instant, Refusal, type Page } from '@dive/core/contract';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import * as z from 'zod';

/** The sort key that a cursor carries, checked by `shape`, since anyone can forge one. */
export function readCursor<Key>(
  cursor: string | undefined,
  shape: z.ZodType<Key>,
): Key | undefined {
  if (!cursor) return undefined;
  try {
    return shape.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new Refusal(422, 'bad_cursor', { field: 'cursor' });
  }
}

/** The rows past a cursor, in a list that is ordered by an instant and then an id. */
export function pastCursor(
  cursor: string | undefined,
  columns: [instant: SQLWrapper, id: SQLWrapper],
  order: 'asc' | 'desc' = 'asc',
): SQL | undefined {
  const key = readCursor(cursor, z.tuple([instant, id]));
  return key && (order === 'asc' ? sql`${columns} > ${key}` : sql`${columns} < ${key}`);
}

/** Makes a page from `limit + 1` rows; the extra row only tells that more follow. */
export function toPage<Row>(rows: Row[], limit: number, keyOf: (row: Row) => unknown): Page<Row> {
  const items = rows.slice(0, limit);
  const last = items.at(-1);
  const hasMore = rows.length > limit && last !== undefined;
  return {
    items,
    nextCursor: hasMore ? Buffer.from(JSON.stringify(keyOf(last))).toString('base64url') : null,
  };
}
