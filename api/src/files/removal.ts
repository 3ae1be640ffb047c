import { rm } from 'node:fs/promises';
import { thumbnailUrl } from '@dive/core/files';
import { addMs, DAY_MS } from '@dive/core/time';
import { and, eq, inArray, lt, not, sql, type SQL } from 'drizzle-orm';
import { materials } from '../manage/tables';
import { organizations } from '../organizations/tables';
import type { Context } from '../platform/context';
import { certifications, documents } from '../profile/tables';
import { registrationDocuments } from '../registrations/tables';
import { sitePhotos } from '../sites/tables';
import { isAvatar, isLogo } from './access';
import { folderOf, removeBytes } from './disk';
import { files } from './tables';

type Store = Pick<Context, 'db' | 'config'>;

/** Every column that keeps a file. A test fails when a foreign key is missing here. */
export const ATTACHMENTS = [
  certifications.cardFileId,
  documents.fileId,
  materials.fileId,
  registrationDocuments.fileId,
  sitePhotos.fileId,
];

const BATCH = 200;

const isUnattached = and(
  ...ATTACHMENTS.map(
    (column) => sql`not exists (select 1 from ${column.table} where ${column} = ${files.id})`,
  ),
  not(isAvatar),
  not(isLogo),
);

function removeUnattached({ db, config }: Store, among: SQL): Promise<number> {
  return db.transaction(async (tx) => {
    const locked = await tx
      .select({ id: files.id })
      .from(files)
      .where(and(among, isUnattached))
      .limit(BATCH)
      .for('update', { skipLocked: true });
    // Asked again under the lock, since an attachment may have been committed meanwhile.
    const ids = locked.map(({ id }) => id);
    const removed = await tx
      .delete(files)
      .where(and(inArray(files.id, ids), isUnattached))
      .returning();
    for (const file of removed) await removeBytes(config, file);
    return removed.length;
  });
}

/** After a record has let go of a file: removes it, unless another record still holds it. */
export async function releaseFile(store: Store, fileId: string | null): Promise<void> {
  if (fileId) await removeUnattached(store, eq(files.id, fileId));
}

/** Removes what was uploaded over a day ago and is attached to nothing. */
export async function sweepFiles(context: Context): Promise<void> {
  const isOld = lt(files.createdAt, addMs(context.now(), -DAY_MS));
  while ((await removeUnattached(context, isOld)) === BATCH);
}

/**
 * Removes all that a user uploaded, with the records that hold it. The bytes do not come back on
 * a rollback, so they go last: after `alongside`, which is the rest of the caller's transaction.
 */
export async function removeFilesOf(
  { db, config }: Store,
  userId: string,
  alongside?: () => Promise<unknown>,
): Promise<void> {
  const removed = await db.delete(files).where(eq(files.ownerId, userId)).returning();
  const urls = removed.map(({ id }) => thumbnailUrl(id));
  await db.update(organizations).set({ logoUrl: null }).where(inArray(organizations.logoUrl, urls));
  await alongside?.();
  await rm(folderOf(config, userId), { recursive: true, force: true });
}
