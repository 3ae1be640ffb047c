import type { Page, PageQuery } from '@dive/core/contract';
import type { DocumentInput, ProfileDocument } from '@dive/core/profile';
import { eq, getTableColumns } from 'drizzle-orm';
import { releaseFile, requireOwnFile } from '../files';
import { files } from '../files/tables';
import type { Context } from '../platform/context';
import { found, type Db } from '../platform/database';
import { ownItem, pageOfItems, requireRoom, type ItemKey } from './items';
import { documents } from './tables';

export function listDocuments(
  db: Db,
  userId: string,
  page: PageQuery,
): Promise<Page<ProfileDocument>> {
  const query = db
    .select({ ...getTableColumns(documents), mime: files.mime })
    .from(documents)
    .innerJoin(files, eq(files.id, documents.fileId));
  return pageOfItems(query.$dynamic(), documents, userId, page);
}

export function addDocument(
  db: Db,
  ownerId: string,
  input: DocumentInput,
): Promise<ProfileDocument> {
  return db.transaction(async (tx) => {
    await requireRoom(tx, documents, ownerId);
    const { mime } = await requireOwnFile(tx, input.fileId, ownerId);
    return {
      ...found(
        await tx
          .insert(documents)
          .values({ ...input, ownerId })
          .returning(),
      ),
      mime,
    };
  });
}

export async function updateDocument(
  context: Context,
  key: ItemKey,
  change: Partial<DocumentInput>,
): Promise<ProfileDocument> {
  const mine = ownItem(documents, key);
  const { before, after } = await context.db.transaction(async (tx) => {
    const before = found(await tx.select().from(documents).where(mine).for('update'));
    const { id: fileId, mime } = await requireOwnFile(
      tx,
      change.fileId ?? before.fileId,
      key.userId,
    );
    const update = tx.update(documents).set({ ...change, fileId });
    return { before, after: { ...found(await update.where(mine).returning()), mime } };
  });
  if (before.fileId !== after.fileId) await releaseFile(context, before.fileId);
  return after;
}

/** A registration that attached the document keeps its file. */
export async function removeDocument(context: Context, key: ItemKey): Promise<void> {
  const removal = context.db.delete(documents).where(ownItem(documents, key));
  await releaseFile(context, found(await removal.returning()).fileId);
}
