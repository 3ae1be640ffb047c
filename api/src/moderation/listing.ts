import { desc, eq, isNotNull, isNull } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { activities } from '../activities/tables';
import type { Db } from '../platform/database';
import { siteConditions, sitePhotos } from '../sites/tables';
import { CONTENT, type ContentType } from './content';
import { reports } from './tables';

const EXCERPT_LENGTH = 500;

/** Users' text on one line, with nothing that a terminal would take as a command. */
function quoted(text: string): string {
  return `"${text.replace(/[\p{Cc}\p{Bidi_Control}\s]+/gu, ' ').trim()}"`;
}

async function handleOf(db: Db, userId: string | null): Promise<string> {
  const [user] = userId ? await db.select().from(users).where(eq(users.id, userId)) : [];
  return user ? `@${user.username}${user.suspendedAt ? ' (suspended)' : ''}` : 'no account';
}

/** One line that starts with what `hide` takes. Undefined when there is no such content. */
export async function describeContent(
  db: Db,
  type: ContentType,
  id: string,
): Promise<string | undefined> {
  const [excerpt] = await CONTENT[type].read(db, id);
  if (!excerpt) return undefined;
  const { authorId, text } = excerpt;
  const shown = text.length > EXCERPT_LENGTH ? `${text.slice(0, EXCERPT_LENGTH)}…` : text;
  return `${type} ${id} by ${await handleOf(db, authorId)}: ${quoted(shown)}`;
}

/** Oldest first. */
export async function* describeOpenReports(db: Db): AsyncGenerator<string> {
  const open = await db
    .select()
    .from(reports)
    .where(isNull(reports.resolvedAt))
    .orderBy(reports.createdAt);
  for (const { id, createdAt, reason, note, reporterId, targetType, targetId } of open) {
    const type = targetType === 'user' ? 'profile' : targetType;
    yield [
      `report ${id} of ${createdAt.slice(0, 10)} from ${await handleOf(db, reporterId)}`,
      note ? `${reason}: ${quoted(note)}` : reason,
      (await describeContent(db, type, targetId)) ?? `${type} ${targetId} no longer exists`,
    ].join('\n  ');
  }
}

export async function* describeHiddenActivities(db: Db): AsyncGenerator<string> {
  const hidden = await db
    .select({ id: activities.id })
    .from(activities)
    .where(isNotNull(activities.hiddenBy))
    .orderBy(activities.startAt);
  for (const { id } of hidden) yield (await describeContent(db, 'activity', id)) ?? '';
}

/** Photos, then conditions, newest first. */
export async function* describeSiteContent(db: Db, siteId: string): AsyncGenerator<string> {
  for (const [type, table] of [
    ['photo', sitePhotos],
    ['condition', siteConditions],
  ] as const) {
    const rows = await db
      .select({ id: table.id })
      .from(table)
      .where(eq(table.siteId, siteId))
      .orderBy(desc(table.createdAt));
    for (const { id } of rows) yield (await describeContent(db, type, id)) ?? '';
  }
}
