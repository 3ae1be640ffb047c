import type { ActivityCard, RegistrationStatus } from '@dive/core/activities';
import { id, type Page, type PageQuery } from '@dive/core/contract';
import type { MyList } from '@dive/core/registrations';
import { and, eq, gt, inArray, isNull, lte, or, sql, type SQL } from 'drizzle-orm';
import * as z from 'zod';
import { isPublic, managesActivity } from '../activities/access';
import { cardColumns, toCard } from '../activities/cards';
import { personalise } from '../activities/personalise';
import { activities } from '../activities/tables';
import { orgMembers } from '../organizations/tables';
import type { Context } from '../platform/context';
import { readCursor, toPage } from '../platform/database';
import { registrations } from './tables';

// Past any start in seconds, so that what is over sorts after all that is to come.
const AFTER_ALL = 1e11;

function conditionOf(list: MyList, userId: string, now: string): SQL | undefined {
  const registered = (...statuses: RegistrationStatus[]): SQL =>
    sql`${activities.id} in (select r.activity_id from ${registrations} r
      where r.user_id = ${userId} and ${inArray(sql`r.status`, statuses)})`;
  // The first condition only narrows the search to what two indexes find.
  const managed = and(
    or(
      eq(activities.publisherUserId, userId),
      sql`${activities.orgId} = any(array(select m.org_id from ${orgMembers} m where m.user_id = ${userId}))`,
    ),
    managesActivity(userId),
  );
  return {
    upcoming: and(registered('confirmed'), gt(activities.endAt, now)),
    waiting: and(registered('pending', 'waitlisted'), gt(activities.endAt, now)),
    past: and(registered('confirmed'), lte(activities.endAt, now)),
    organized: and(managed, isPublic),
    drafts: and(managed, eq(activities.status, 'draft')),
  }[list];
}

export async function listMyActivities(
  context: Context,
  userId: string,
  { list, cursor, limit }: PageQuery & { list: MyList },
): Promise<Page<ActivityCard>> {
  const now = context.now();
  const start = sql`extract(epoch from ${activities.startAt})::float8`;
  const place = sql<number>`case when ${activities.endAt} > ${now} then ${start}
    else ${AFTER_ALL}::float8 - ${start} end`;
  const after = readCursor(cursor, z.tuple([z.number(), id]));
  const rows = await context.db
    .select({ ...cardColumns, place })
    .from(activities)
    .where(
      and(
        conditionOf(list, userId, now),
        isNull(activities.hiddenBy),
        after && sql`(${place}, ${activities.id}) > (${after[0]}::float8, ${after[1]}::uuid)`,
      ),
    )
    .orderBy(place, activities.id)
    .limit(limit + 1);
  const page = toPage(rows, limit, (row) => [row.place, row.id]);
  const cards = page.items.map((row) => toCard(row, now));
  return { ...page, items: await personalise(context, userId, cards) };
}
