import type { ActivityCard } from '@dive/core/activities';
import { id, instant, type Page } from '@dive/core/contract';
import type { ListQuery } from '@dive/core/discover';
import { sql } from 'drizzle-orm';
import * as z from 'zod';
import { cardColumns } from '../activities/cards';
import { personalise } from '../activities/personalise';
import { activities } from '../activities/tables';
import type { Context } from '../platform/context';
import { jsonText, readCursor, toPage } from '../platform/database';
import { runRows } from '../platform/database/statements';
import { WrittenReply } from '../platform/http/endpoint';
import { criteriaOf } from './criteria';
import { planFor } from './list-plans';

/** How far, when, which: the order of every list. For `soonest`, all are equally far. */
const sortKey = z.tuple([z.number().min(0).max(4), instant, id]);
type SortKey = z.output<typeof sortKey>;

const BEFORE_ALL: SortKey = [0, '1800-01-01T00:00:00Z', '00000000-0000-0000-0000-000000000000'];

const cardOf = ({ json }: { json: string }): ActivityCard => JSON.parse(json) as ActivityCard;

export async function listActivities(
  context: Context,
  viewerId: string | null,
  query: ListQuery,
): Promise<Page<ActivityCard> | WrittenReply> {
  const { db } = context;
  const now = context.now();
  const after = readCursor(query.cursor, sortKey) ?? BEFORE_ALL;
  // The planner must see the limit, and two sizes keep the number of prepared statements small.
  const mostRows = query.limit <= 20 ? 21 : 101;
  const rows = sql.raw(`${mostRows}`);
  const criteria = criteriaOf(query, viewerId, now);
  const { shape, candidates, values } = planFor(query, criteria, rows, after[1]);

  const found = await runRows(
    db,
    shape && `${shape}_${mostRows}`,
    () => ({
      columns: { json: jsonText(cardColumns), far: sql<number>`page.far` },
      rest: sql`(select * from (${candidates()}) candidates order by far, start_at, id limit ${rows}) page
        join ${activities} on ${activities.id} = page.id order by page.far, page.start_at, page.id`,
    }),
    criteria.values,
    values,
    { afterFar: after[0], afterStart: after[1], afterId: after[2] },
  );
  const { items, nextCursor } = toPage(found, query.limit, (row) => {
    const { startAt, id: cardId } = cardOf(row);
    return [row.far, startAt, cardId];
  });
  if (viewerId)
    return { items: await personalise(context, viewerId, items.map(cardOf)), nextCursor };
  // Parsing the cards only to write them again would take a quarter of the request's time.
  const cards = items.map(({ json }) => json).join();
  return new WrittenReply(`{"items":[${cards}],"nextCursor":${JSON.stringify(nextCursor)}}`);
}
