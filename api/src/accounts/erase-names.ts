import { isDeepStrictEqual } from 'node:util';
import { eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { storeEdit } from '../activities/derived';
import { activities } from '../activities/tables';
import { forgetWords } from '../discover/forget-words';
import { posts } from '../discussions/tables';
import { reports } from '../moderation/tables';
import { notifications } from '../notifications/tables';
import { organizations } from '../organizations/tables';
import type { Db } from '../platform/database';
import { registrations } from '../registrations/tables';
import { siteConditions } from '../sites/tables';
import type { UserRow } from './tables';

type Erase = (text: string) => string;

const GAP = '[…]';

/** Replaces the address and either name, as whole words and in any letter case. */
function eraserOf({ email, displayName, username }: UserRow): Erase {
  const names = [email ?? username, displayName, username]
    .sort((a, b) => b.length - a.length)
    .map((name) => name.replace(/[\\^$.*+?()[\]{}|/]/g, '\\$&').replace(/\s+/g, '\\s+'));
  // Scripts that put no space between words have no boundary to wait for.
  const letter = '[\\p{sc=Latin}\\p{sc=Greek}\\p{sc=Cyrillic}\\p{N}]';
  const pattern = new RegExp(`(?<!${letter})@?(?:${names.join('|')})(?!${letter})`, 'giu');
  return (text) => text.replace(pattern, GAP);
}

async function eraseInActivities(tx: Db, userId: string, erase: Erase): Promise<void> {
  const published = await tx
    .select()
    .from(activities)
    .where(eq(activities.publisherUserId, userId));
  for (const before of published) {
    const texts = {
      title: erase(before.title),
      description: erase(before.description),
      placeName: erase(before.placeName),
      meetingNote: erase(before.meetingNote),
      priceText: erase(before.priceText),
      cancelReason: erase(before.cancelReason),
    };
    if (!isDeepStrictEqual(before, { ...before, ...texts })) await storeEdit(tx, before, texts);
  }
}

/** Takes a leaving user's name and address out of what they wrote and others go on reading. */
export async function eraseNames(tx: Db, user: UserRow): Promise<void> {
  const erase = eraserOf(user);

  /** Rewrites a text column or, with `key`, one text of a JSON column. */
  async function eraseIn<Table extends PgTable>(
    table: Table,
    field: keyof Table['$inferSelect'] & keyof Table,
    where: SQL,
    key?: string,
  ): Promise<void> {
    const column = table[field] as PgColumn;
    const { rows } = await tx.execute<{ id: string; text: string | null }>(
      sql`select id, ${key ? sql`${column} ->> ${key}::text` : column} as text from ${table} where ${where}`,
    );
    for (const { id, text } of rows) {
      if (text === null || erase(text) === text) continue;
      const erased = sql`${erase(text)}::text`;
      const value = key ? sql`${column} || jsonb_build_object(${key}::text, ${erased})` : erased;
      await tx
        .update<PgTable>(table)
        .set({ [field]: value })
        .where(sql`id = ${id}`);
    }
  }

  const theirs = tx
    .select({ id: activities.id })
    .from(activities)
    .where(eq(activities.publisherUserId, user.id));
  await eraseIn(posts, 'body', eq(posts.userId, user.id));
  await eraseIn(siteConditions, 'note', eq(siteConditions.userId, user.id));
  await eraseIn(reports, 'note', eq(reports.reporterId, user.id));
  await eraseIn(organizations, 'description', eq(organizations.createdBy, user.id));
  for (const key of ['placeName', 'meetingNote'])
    await eraseIn(registrations, 'bookedPlan', inArray(registrations.activityId, theirs), key);
  await eraseIn(notifications, 'details', inArray(notifications.activityId, theirs), 'placeName');
  await eraseInActivities(tx, user.id, erase);
  await forgetWords(tx, `${user.displayName} ${user.username} ${user.email ?? ''}`);
}
