import { day, id, instant, Refusal, type Page, type PageQuery } from '@dive/core/contract';
import type { NewCondition, Readings, SiteCondition } from '@dive/core/sites';
import { dayIn, latestDay } from '@dive/core/time';
import { and, desc, eq, getTableColumns, isNotNull, isNull, or, sql, type SQL } from 'drizzle-orm';
import * as z from 'zod';
import { personColumns } from '../accounts/columns';
import { users } from '../accounts/tables';
import { visibleTo } from '../friends/conditions';
import { timeZoneAt } from '../places/time-zone';
import type { Context } from '../platform/context';
import { found, readCursor, toPage, type Db } from '../platform/database';
import { requireSite } from './access';
import { siteConditions as log } from './tables';

function readLog(
  db: Db,
  viewerId: string | null,
  limit: number,
  ...conditions: (SQL | undefined)[]
): Promise<SiteCondition[]> {
  return db
    .select({ ...getTableColumns(log), author: personColumns })
    .from(log)
    .leftJoin(users, eq(users.id, log.userId))
    .where(and(...conditions, or(isNull(log.userId), visibleTo(viewerId))))
    .orderBy(desc(log.observedOn), desc(log.createdAt), desc(log.id))
    .limit(limit);
}

export async function listConditions(
  db: Db,
  siteId: string,
  viewerId: string | null,
  { cursor, limit }: PageQuery,
): Promise<Page<SiteCondition>> {
  const before = readCursor(cursor, z.tuple([day, instant, id]));
  const older = before && sql`(${log.observedOn}, ${log.createdAt}, ${log.id}) < ${before}`;
  const rows = await readLog(db, viewerId, limit + 1, eq(log.siteId, siteId), older);
  if (rows.length === 0) await requireSite(db, siteId);
  return toPage(rows, limit, (row) => [row.observedOn, row.createdAt, row.id]);
}

export async function latestReadings(
  db: Db,
  siteId: string,
  viewerId: string | null,
): Promise<Readings | null> {
  const hasReading = or(...[log.visibilityM, log.waterTempC, log.current].map(isNotNull));
  const [latest] = await readLog(db, viewerId, 1, eq(log.siteId, siteId), hasReading);
  return latest ?? null;
}

export async function addCondition(
  { db, now }: Context,
  userId: string,
  siteId: string,
  given: NewCondition,
): Promise<SiteCondition> {
  const site = await requireSite(db, siteId);
  const observedOn = given.observedOn ?? dayIn(now(), timeZoneAt(site));
  if (observedOn > latestDay(now())) {
    throw new Refusal(422, 'observed_in_future', { field: 'observedOn' });
  }
  const added = found(
    await db
      .insert(log)
      .values({ ...given, observedOn, siteId, userId })
      .returning({ id: log.id }),
  );
  return found(await readLog(db, userId, 1, eq(log.id, added.id)));
}

export async function deleteCondition(db: Db, userId: string, entryId: string): Promise<void> {
  const entry = found(await db.select().from(log).where(eq(log.id, entryId)));
  if (entry.userId !== userId) throw new Refusal(403, 'forbidden');
  await db.delete(log).where(eq(log.id, entryId));
}
