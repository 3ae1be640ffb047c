import { Refusal, type Page, type PageQuery } from '@dive/core/contract';
import { MAX_MATERIALS, type Material, type NewMaterial } from '@dive/core/manage';
import { and, eq, getTableColumns, not, sql } from 'drizzle-orm';
import { isHidden, requireManaged } from '../activities/access';
import { releaseFile, requireOwnFile } from '../files';
import { files } from '../files/tables';
import { notify } from '../notifications/notify';
import type { Context } from '../platform/context';
import { found, pastCursor, toPage, type Db } from '../platform/database';
import { confirmedOn } from '../registrations/conditions';
import { registrations } from '../registrations/tables';
import { materials } from './tables';

export async function listMaterials(
  db: Db,
  viewerId: string,
  activityId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Material>> {
  const isOwnSeat = and(
    confirmedOn(activityId),
    eq(registrations.userId, viewerId),
    not(isHidden(sql`${activityId}::uuid`)),
  );
  if ((await db.$count(registrations, isOwnSeat)) === 0)
    await requireManaged(db, activityId, viewerId);
  const rows = await db
    .select({ ...getTableColumns(materials), file: getTableColumns(files) })
    .from(materials)
    .innerJoin(files, eq(files.id, materials.fileId))
    .where(
      and(
        eq(materials.activityId, activityId),
        pastCursor(cursor, [materials.createdAt, materials.id]),
      ),
    )
    .orderBy(materials.createdAt, materials.id)
    .limit(limit + 1);
  return toPage(rows, limit, (row) => [row.createdAt, row.id]);
}

export function addMaterial(
  db: Db,
  userId: string,
  activityId: string,
  input: NewMaterial,
): Promise<Material> {
  return db.transaction(async (tx) => {
    await requireManaged(tx, activityId, userId, { lock: true });
    const file = await requireOwnFile(tx, input.fileId, userId);
    if ((await tx.$count(materials, eq(materials.activityId, activityId))) >= MAX_MATERIALS)
      throw new Refusal(409, 'too_many_materials', { values: { max: MAX_MATERIALS } });
    const added = found(
      await tx
        .insert(materials)
        .values({ ...input, activityId })
        .returning(),
    );
    const confirmed = await tx
      .select({ id: registrations.userId })
      .from(registrations)
      .where(confirmedOn(activityId));
    const others = confirmed.map((diver) => diver.id).filter((diverId) => diverId !== userId);
    await notify(tx, others, { kind: 'material_added', activityId });
    return { ...added, file };
  });
}

export async function removeMaterial(
  context: Context,
  userId: string,
  materialId: string,
): Promise<void> {
  const { db } = context;
  const isThis = eq(materials.id, materialId);
  const { activityId, fileId } = found(await db.select().from(materials).where(isThis));
  await requireManaged(db, activityId, userId);
  await db.delete(materials).where(isThis);
  await releaseFile(context, fileId);
}
