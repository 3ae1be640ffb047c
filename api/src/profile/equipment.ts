import type { Page, PageQuery } from '@dive/core/contract';
import { nextServiceOn, type EquipmentInput, type EquipmentItem } from '@dive/core/profile';
import type { Context } from '../platform/context';
import { found, type Db } from '../platform/database';
import { ownItem, pageOfItems, requireRoom, type ItemKey } from './items';
import { requirePast } from './past-days';
import { equipment } from './tables';

export function listEquipment(
  db: Db,
  userId: string,
  page: PageQuery,
): Promise<Page<EquipmentItem>> {
  return pageOfItems(db.select().from(equipment).$dynamic(), equipment, userId, page);
}

export function addEquipment(
  { db, now }: Context,
  userId: string,
  input: EquipmentInput,
): Promise<EquipmentItem> {
  requirePast(now(), 'lastServiceOn', input.lastServiceOn);
  return db.transaction(async (tx) => {
    await requireRoom(tx, equipment, userId);
    const item = { ...input, userId, nextServiceOn: nextServiceOn(input) };
    return found(await tx.insert(equipment).values(item).returning());
  });
}

export function updateEquipment(
  { db, now }: Context,
  key: ItemKey,
  change: Partial<EquipmentInput>,
): Promise<EquipmentItem> {
  requirePast(now(), 'lastServiceOn', change.lastServiceOn);
  const mine = ownItem(equipment, key);
  return db.transaction(async (tx) => {
    const before = found(await tx.select().from(equipment).where(mine).for('update'));
    const item = { ...change, nextServiceOn: nextServiceOn({ ...before, ...change }) };
    return found(await tx.update(equipment).set(item).where(mine).returning());
  });
}

export async function removeEquipment(db: Db, key: ItemKey): Promise<void> {
  found(await db.delete(equipment).where(ownItem(equipment, key)).returning());
}
