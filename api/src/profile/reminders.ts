import { REMINDER_DAYS } from '@dive/core/profile';
import { dayIn, shiftDay } from '@dive/core/time';
import { and, inArray, lte, sql } from 'drizzle-orm';
import { notify } from '../notifications/notify';
import type { Context } from '../platform/context';
import type { Db } from '../platform/database';
import { equipment } from './tables';

const BATCH = 200;

async function remindOfBatch(tx: Db, dueBy: string): Promise<number> {
  const isUntold = sql`${equipment.remindedFor} is distinct from ${equipment.nextServiceOn}`;
  const due = await tx
    .select()
    .from(equipment)
    .where(and(lte(equipment.nextServiceOn, dueBy), isUntold))
    .limit(BATCH)
    .for('update', { skipLocked: true });
  for (const { id, userId, name, nextServiceOn } of due) {
    const details = { equipmentId: id, equipmentName: name, dueOn: nextServiceOn ?? undefined };
    await notify(tx, [userId], { kind: 'service_due', details });
  }
  const ids = due.map(({ id }) => id);
  await tx
    .update(equipment)
    .set({ remindedFor: equipment.nextServiceOn })
    .where(inArray(equipment.id, ids));
  return due.length;
}

/** Puts each due date in its owner's inbox once, whether or not a phone could schedule it too. */
export async function remindOfServices({ db, now }: Context): Promise<void> {
  const dueBy = shiftDay(dayIn(now(), 'UTC'), REMINDER_DAYS);
  while ((await db.transaction((tx) => remindOfBatch(tx, dueBy))) === BATCH);
}
