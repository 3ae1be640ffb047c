import { eq, sql } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';
import { signUpDiver } from '../../test/remote';
import { onPostgres, useServer } from '../../test/server';
import { notify } from './notify';
import { notifications } from './tables';

const server = useServer();

test.runIf(onPostgres)('a delivery holds no row while it waits for another', async () => {
  const { db } = server.context;
  const divers = await Promise.all([signUpDiver(server.url), signUpDiver(server.url)]);
  const recipients = divers.map(({ id }) => id);
  const is = ({ id }) => eq(notifications.id, id);
  const onceRows = (expected: object[]) =>
    vi.waitFor(async () => {
      const rows = await db.select().from(notifications).orderBy(notifications.id);
      expect(rows).toMatchObject(expected);
      return rows;
    }, 10_000);
  const claimed = { claimedUntil: expect.any(String), deliveredAt: null };
  const delivered = { deliveredAt: expect.any(String) };

  const last = await db.transaction(async (request) => {
    // The delivery is held between its claim and its end, while the request takes one of its rows.
    const [first, second] = await db.transaction(async (hold) => {
      await hold.execute(sql`lock table notification_prefs`);
      await notify(db, recipients, { kind: 'friend_request' });
      const rows = await onceRows([claimed, claimed]);
      await request.select().from(notifications).where(is(rows[1])).for('update');
      return rows;
    });
    await onceRows([delivered, claimed]);
    await request.delete(notifications).where(is(first));
    return second;
  });

  // Under the same claim, so it was not sent twice.
  await onceRows([{ ...delivered, claimedUntil: last.claimedUntil }]);
});
