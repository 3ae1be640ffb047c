import { NOTIFICATION_PREFS, type NotificationPrefs } from '@dive/core/notifications';
import { eq } from 'drizzle-orm';
import { found, type Db } from '../platform/database';
import { notificationPrefs } from './tables';

export const ALL_ON = Object.fromEntries(
  NOTIFICATION_PREFS.map((pref) => [pref, true]),
) as NotificationPrefs;

export async function readPrefs(db: Db, userId: string): Promise<NotificationPrefs> {
  const [prefs] = await db
    .select()
    .from(notificationPrefs)
    .where(eq(notificationPrefs.userId, userId));
  return prefs ?? ALL_ON;
}

export async function updatePrefs(
  db: Db,
  userId: string,
  changes: Partial<NotificationPrefs>,
): Promise<NotificationPrefs> {
  const values = { ...changes, userId };
  return found(
    await db
      .insert(notificationPrefs)
      .values(values)
      .onConflictDoUpdate({ target: notificationPrefs.userId, set: values })
      .returning(),
  );
}
