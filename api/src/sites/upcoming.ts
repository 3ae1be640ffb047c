import type { ActivityCard } from '@dive/core/activities';
import { id, instant, type Page, type PageQuery } from '@dive/core/contract';
import { and, eq, gt, sql } from 'drizzle-orm';
import * as z from 'zod';
import { cardColumns, toCard } from '../activities/cards';
import { personalise } from '../activities/personalise';
import { activities } from '../activities/tables';
import type { Context } from '../platform/context';
import { readCursor, toPage } from '../platform/database';
import { requireSite } from './access';

/** Those in progress are listed too, as in Discover. */
export async function listUpcoming(
  context: Context,
  siteId: string,
  viewerId: string | null,
  { cursor, limit }: PageQuery,
): Promise<Page<ActivityCard>> {
  const now = context.now();
  const after = readCursor(cursor, z.tuple([instant, id]));
  const rows = await context.db
    .select(cardColumns)
    .from(activities)
    .where(
      and(
        eq(activities.siteId, siteId),
        eq(activities.status, 'published'),
        gt(activities.endAt, now),
        after && sql`(${activities.startAt}, ${activities.id}) > ${after}`,
      ),
    )
    .orderBy(activities.startAt, activities.id)
    .limit(limit + 1);
  if (rows.length === 0) await requireSite(context.db, siteId);
  const { items, nextCursor } = toPage(rows, limit, (row) => [row.startAt, row.id]);
  const cards = items.map((row) => toCard(row, now));
  return { items: await personalise(context, viewerId, cards), nextCursor };
}
