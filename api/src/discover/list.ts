import type { ActivityCard } from '@dive/core/activities';
import { id, instant, type Page } from '@dive/core/contract';
import type { ListQuery } from '@dive/core/discover';
import { sql } from 'drizzle-orm';
import * as z from 'zod';
import { cardColumns, toCard } from '../activities/cards';
import { personalise } from '../activities/personalise';
import { activities } from '../activities/tables';
import type { Context } from '../platform/context';
import { jsonRows, readCursor, toPage } from '../platform/database';
import { run } from '../platform/database/statements';
import { criteriaOf } from './criteria';
import { planFor } from './list-plans';

/** How far, when, which: the order of every list. For `soonest`, all are equally far. */
const sortKey = z.tuple([z.number().min(0).max(4), instant, id]);
type SortKey = z.output<typeof sortKey>;

const BEFORE_ALL: SortKey = [0, '1800-01-01T00:00:00Z', '00000000-0000-0000-0000-000000000000'];

export async function listActivities(
  context: Context,
  viewerId: string | null,
  query: ListQuery,
): Promise<Page<ActivityCard>> {
  const { db } = context;
  const now = context.now();
  const after = readCursor(query.cursor, sortKey) ?? BEFORE_ALL;
  // The planner must see the limit, and two sizes keep the number of prepared statements small.
  const mostRows = query.limit <= 20 ? 21 : 101;
  const rows = sql.raw(`${mostRows}`);
  const criteria = criteriaOf(query, viewerId, now);
  const { shape, candidates, values } = planFor(query, criteria, rows, after[1]);

  const found = await run(
    db,
    shape && `${shape}_${mostRows}`,
    () =>
      jsonRows(
        { ...cardColumns, far: sql<number>`page.far` },
        sql`from (select * from (${candidates()}) candidates order by far, start_at, id limit ${rows}) page
          join ${activities} on ${activities.id} = page.id order by page.far, page.start_at, page.id`,
      ),
    criteria.values,
    values,
    { afterFar: after[0], afterStart: after[1], afterId: after[2] },
  );
  const { items, nextCursor } = toPage(found, query.limit, (row) => [row.far, row.startAt, row.id]);
  const cards = items.map((row) => toCard(row, now));
  return { items: await personalise(context, viewerId, cards), nextCursor };
}
