import type { ActivityCard } from '@dive/core/activities';
import type { Page, PageQuery } from '@dive/core/contract';
import { and, type SQL } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { pastCursor, toPage } from '../platform/database';
import { isListed } from './access';
import { cardColumns, toCard } from './cards';
import { personalise } from './personalise';
import { activities } from './tables';

/** Published activities that meet the condition, soonest first. Those in progress are listed too. */
export async function listComing(
  context: Context,
  viewerId: string | null,
  condition: SQL | undefined,
  { cursor, limit }: PageQuery,
): Promise<Page<ActivityCard>> {
  const now = context.now();
  const rows = await context.db
    .select(cardColumns)
    .from(activities)
    .where(and(condition, isListed(now), pastCursor(cursor, [activities.startAt, activities.id])))
    .orderBy(activities.startAt, activities.id)
    .limit(limit + 1);
  const { items, nextCursor } = toPage(rows, limit, (row) => [row.startAt, row.id]);
  const cards = items.map((row) => toCard(row, now));
  return { items: await personalise(context, viewerId, cards), nextCursor };
}
