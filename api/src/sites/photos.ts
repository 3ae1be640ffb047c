import { Refusal, type Page, type PageQuery } from '@dive/core/contract';
import type { NewSitePhoto, SitePhoto } from '@dive/core/sites';
import { and, desc, eq, getTableColumns, type SQL } from 'drizzle-orm';
import { personColumns } from '../accounts/columns';
import { users } from '../accounts/tables';
import { releaseFile, requireOwnFile } from '../files';
import { visibleTo } from '../friends/conditions';
import type { Context } from '../platform/context';
import { found, pastCursor, toPage, type Db } from '../platform/database';
import { requireSite } from './access';
import { sitePhotos as photos } from './tables';

function readPhotos(db: Db, limit: number, which: SQL | undefined): Promise<SitePhoto[]> {
  return db
    .select({ ...getTableColumns(photos), author: personColumns })
    .from(photos)
    .innerJoin(users, eq(users.id, photos.userId))
    .where(which)
    .orderBy(desc(photos.createdAt), desc(photos.id))
    .limit(limit);
}

export async function listPhotos(
  db: Db,
  siteId: string,
  viewerId: string | null,
  { cursor, limit }: PageQuery,
): Promise<Page<SitePhoto>> {
  const older = pastCursor(cursor, [photos.createdAt, photos.id], 'desc');
  const shown = and(eq(photos.siteId, siteId), visibleTo(viewerId), older);
  const rows = await readPhotos(db, limit + 1, shown);
  if (rows.length === 0) await requireSite(db, siteId);
  return toPage(rows, limit, (row) => [row.createdAt, row.id]);
}

/** Sending one file twice makes one photo. */
export function addPhoto(
  db: Db,
  userId: string,
  siteId: string,
  given: NewSitePhoto,
): Promise<SitePhoto> {
  return db.transaction(async (tx) => {
    await requireSite(tx, siteId);
    await requireOwnFile(tx, given.fileId, userId, { photo: true });
    const caption = given.caption || null;
    const added = found(
      await tx
        .insert(photos)
        .values({ fileId: given.fileId, caption, siteId, userId })
        .onConflictDoUpdate({ target: [photos.fileId, photos.siteId], set: { caption } })
        .returning({ id: photos.id }),
    );
    return found(await readPhotos(tx, 1, eq(photos.id, added.id)));
  });
}

export async function deletePhoto(
  context: Context,
  userId: string,
  photoId: string,
): Promise<void> {
  const { db } = context;
  const photo = found(await db.select().from(photos).where(eq(photos.id, photoId)));
  if (photo.userId !== userId) throw new Refusal(403, 'forbidden');
  await db.delete(photos).where(eq(photos.id, photoId));
  await releaseFile(context, photo.fileId);
}
