import { PREF_OF_KIND } from '@dive/core/notifications';
import { and, eq, inArray, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Context } from '../platform/context';
import type { Db } from '../platform/database';
import { createPump, type Events, type Pump } from '../platform/events';
import { selectNotifications } from './inbox';
import { ALL_ON } from './prefs';
import type { PushService } from './push';
import { notificationPrefs, notifications } from './tables';
import { inboxChanged, notificationStored } from './topics';

const BATCH = 200;
const CLAIM_SECONDS = 15;
// Lets a busy server gather a batch, in place of five statements for each notification.
const PAUSE_MS = 100;

const isAnyOf = (column: SQLWrapper, ids: string[]): SQL =>
  sql`${column} = any(${sql.param(ids)}::uuid[])`;

/** A claim runs out by itself, so what a dead process held is delivered by the next. */
function claimOldest(db: Db): Promise<{ id: string; userId: string; until: string | null }[]> {
  const due = db
    .select({ id: notifications.id })
    .from(notifications)
    .where(sql`delivered_at is null and (claimed_until is null or claimed_until < now())`)
    .orderBy(notifications.createdAt)
    .limit(BATCH)
    .for('update', { skipLocked: true });
  return db
    .update(notifications)
    .set({ claimedUntil: sql`now() + make_interval(secs => ${CLAIM_SECONDS})` })
    .where(sql`${notifications.id} = any(array${due})`)
    .returning({
      id: notifications.id,
      userId: notifications.userId,
      until: notifications.claimedUntil,
    });
}

/**
 * Rows that a request holds are marked last, one by one. Waiting for one while holding others could
 * deadlock, and PostgreSQL might then end the request.
 */
async function markDelivered(db: Db, ids: string[], until: string): Promise<void> {
  const { id } = notifications;
  // A newer message has cleared the claim on its conversation's row, which then stays due.
  const isClaimed = eq(notifications.claimedUntil, until);
  const mark = (where: SQL | undefined): Promise<{ id: string }[]> =>
    db
      .update(notifications)
      .set({ deliveredAt: sql`now()` })
      .where(where)
      .returning({ id });

  const free = db
    .select({ id })
    .from(notifications)
    .where(and(isAnyOf(id, ids), isClaimed))
    .for('update', { skipLocked: true });
  const marked = new Set((await mark(inArray(id, free))).map((row) => row.id));
  for (const held of ids.filter((one) => !marked.has(one)))
    await mark(and(eq(id, held), isClaimed));
}

/** Delivers stored notifications, at least once each, apart from the requests that caused them. */
export function startOutbox({ db, log }: Context, events: Events, push: PushService): Pump {
  async function deliverBatch(): Promise<void> {
    const claimed = await claimOldest(db);
    const until = claimed[0]?.until;
    if (!until) return;
    if (claimed.length === BATCH) pump.wake();

    const ids = claimed.map(({ id }) => id);
    const recipients = isAnyOf(
      notificationPrefs.userId,
      claimed.map(({ userId }) => userId),
    );
    const [newestFirst, prefs] = await Promise.all([
      selectNotifications(db, isAnyOf(notifications.id, ids), BATCH),
      db.select().from(notificationPrefs).where(recipients),
    ]);
    const prefsOf = new Map(prefs.map((row) => [row.userId, row]));
    await Promise.all(
      newestFirst.toReversed().map(({ userId, ...notification }) => {
        const { kind } = notification;
        return (prefsOf.get(userId) ?? ALL_ON)[PREF_OF_KIND[kind]]
          ? push.send(userId, kind, notification)
          : events.publish(inboxChanged, { userId, frame: { type: 'inbox', kind } });
      }),
    );
    await markDelivered(db, ids, until);
  }

  const onError = (error: unknown): void => log.error({ error }, 'delivering notifications failed');
  const pump = createPump(deliverBatch, onError, PAUSE_MS);
  events.on(notificationStored, pump.wake);
  return pump;
}
