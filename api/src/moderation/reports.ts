import { Refusal } from '@dive/core/contract';
import type { NewReport, Report } from '@dive/core/moderation';
import { and, eq, isNull, type SQL } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { isPublic } from '../activities/access';
import { activities } from '../activities/tables';
import { requireReader, targetOf } from '../discussions/access';
import { posts } from '../discussions/tables';
import { found, type Db } from '../platform/database';
import { reports } from './tables';

/** A block does not stand in the way: whoever harasses and then blocks can still be reported. */
async function requireTarget(
  db: Db,
  reporterId: string,
  { targetType, targetId }: NewReport,
): Promise<void> {
  if (targetType === 'user') {
    found(await db.select({ id: users.id }).from(users).where(eq(users.id, targetId)));
  }
  if (targetType === 'activity') {
    const isShown = and(eq(activities.id, targetId), isPublic);
    found(await db.select({ id: activities.id }).from(activities).where(isShown));
  }
  if (targetType === 'post') {
    const isShown = and(eq(posts.id, targetId), eq(posts.deleted, false));
    const post = found(await db.select().from(posts).where(isShown));
    await requireReader(db, targetOf(post), reporterId);
  }
}

/** Reporting the same thing again rewrites the report that is still open. */
export async function fileReport(db: Db, reporterId: string, report: NewReport): Promise<Report> {
  if (report.targetId === reporterId) throw new Refusal(422, 'not_with_yourself');
  await requireTarget(db, reporterId, report);
  return found(
    await db
      .insert(reports)
      .values({ ...report, reporterId })
      .onConflictDoUpdate({
        target: [reports.reporterId, reports.targetType, reports.targetId],
        targetWhere: isNull(reports.resolvedAt),
        set: { reason: report.reason, note: report.note },
      })
      .returning(),
  );
}

/** Closes those of the reports that are open, and tells how many that was. */
export async function closeReports(db: Db, which: SQL, now: string): Promise<number> {
  const isOpen = and(which, isNull(reports.resolvedAt));
  return (await db.update(reports).set({ resolvedAt: now }).where(isOpen).returning()).length;
}
