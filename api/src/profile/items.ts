// What certifications, equipment and documents have in common.
import { Refusal, type Page, type PageQuery } from '@dive/core/contract';
import { MAX_PROFILE_ITEMS } from '@dive/core/profile';
import { and, eq, type SQL } from 'drizzle-orm';
import type { PgColumn, PgSelect } from 'drizzle-orm/pg-core';
import { lockDiver } from '../accounts/lock';
import { pastCursor, toPage, type Db } from '../platform/database';
import type { certifications, documents, equipment } from './tables';

type ItemTable = typeof certifications | typeof equipment | typeof documents;

/** One item of one diver. */
export interface ItemKey {
  id: string;
  userId: string;
}

const ownerOf = (table: ItemTable): PgColumn => ('ownerId' in table ? table.ownerId : table.userId);

/** Another diver's item is not found. */
export function ownItem(table: ItemTable, key: ItemKey): SQL | undefined {
  return and(eq(table.id, key.id), eq(ownerOf(table), key.userId));
}

export async function requireRoom(tx: Db, table: ItemTable, userId: string): Promise<void> {
  await lockDiver(tx, userId);
  if ((await tx.$count(table, eq(ownerOf(table), userId))) >= MAX_PROFILE_ITEMS) {
    throw new Refusal(409, 'profile_list_full', { values: { max: MAX_PROFILE_ITEMS } });
  }
}

export async function pageOfItems<Query extends PgSelect>(
  query: Query,
  table: ItemTable,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Awaited<Query>[number]>> {
  const isLater = pastCursor(cursor, [table.createdAt, table.id]);
  const rows = await query
    .where(and(eq(ownerOf(table), userId), isLater))
    .orderBy(table.createdAt, table.id)
    .limit(limit + 1);
  return toPage(rows, limit, (row) => [row.createdAt, row.id]);
}
