import { ACTIVE_STATUSES } from '@dive/core/activities';
import { Refusal } from '@dive/core/contract';
import { PDF, thumbnailUrl } from '@dive/core/files';
import { addMs, DAY_MS } from '@dive/core/time';
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { managesActivity } from '../activities/access';
import { activities } from '../activities/tables';
import { materials } from '../manage/tables';
import { organizations } from '../organizations/tables';
import type { Context } from '../platform/context';
import { found, type Db } from '../platform/database';
import { registrationDocuments, registrations } from '../registrations/tables';
import { sitePhotos } from '../sites/tables';
import { files, type FileRow } from './tables';

const DOCUMENT_ACCESS_DAYS = 30;

const shownUrl = sql`replace(${thumbnailUrl('#')}, '#', ${files.id}::text)`;

export const isAvatar = sql`exists (select 1 from ${users}
  where ${users.id} = ${files.ownerId} and ${users.avatarUrl} = ${shownUrl})`;
export const isLogo = sql`exists (select 1 from ${organizations}
  where ${organizations.logoUrl} = ${shownUrl})`;
const isSitePhoto = sql`exists (select 1 from ${sitePhotos}
  where ${sitePhotos.fileId} = ${files.id})`;

/** True where the user may now read the registration's documents as its activity's organizer. */
export function seesDocuments(userId: string, now: string): SQL<boolean> {
  const endedAfter = addMs(now, -DOCUMENT_ACCESS_DAYS * DAY_MS);
  return sql`(${inArray(registrations.status, ACTIVE_STATUSES)}
    and ${activities.status} <> 'cancelled' and ${activities.endAt} > ${endedAfter}
    and ${managesActivity(userId)})`;
}

function isDocumentFor(userId: string, now: string): SQL {
  return sql`exists (select 1 from ${registrationDocuments}
    join ${registrations} on ${registrations.id} = ${registrationDocuments.registrationId}
    join ${activities} on ${activities.id} = ${registrations.activityId}
    where ${registrationDocuments.fileId} = ${files.id} and ${seesDocuments(userId, now)})`;
}

function isMaterialFor(userId: string): SQL {
  return sql`exists (select 1 from ${materials}
    join ${activities} on ${activities.id} = ${materials.activityId}
    where ${materials.fileId} = ${files.id} and ${activities.hiddenBy} is null and (${managesActivity(userId)}
      or exists (select 1 from ${registrations} where ${registrations.activityId} = ${activities.id}
        and ${registrations.userId} = ${userId} and ${registrations.status} = 'confirmed')))`;
}

/** The whole rule of who reads a file. Whoever it does not name is refused. */
export async function requireReadable(
  { db, now }: Context,
  fileId: string,
  viewerId: string | undefined,
): Promise<FileRow & { isPublic: boolean }> {
  const isPublic = sql<boolean>`(${isAvatar} or ${isSitePhoto} or ${isLogo})`;
  const thisFile = eq(files.id, fileId);
  const { file, ...shown } = found(
    await db.select({ file: files, isPublic }).from(files).where(thisFile),
  );
  if (shown.isPublic || file.ownerId === viewerId) return { ...file, ...shown };
  if (!viewerId) throw new Refusal(401, 'sign_in_required');
  const isShared = sql`(${isDocumentFor(viewerId, now())} or ${isMaterialFor(viewerId)})`;
  const shared = await db.select({ id: files.id }).from(files).where(and(thisFile, isShared));
  if (shared.length === 0) throw new Refusal(403, 'file_forbidden');
  return { ...file, ...shown };
}

/**
 * Only its owner attaches a file. Call this in the transaction that attaches it, which then keeps
 * the file from being swept. `field` names the input beside which a refusal is shown.
 */
export async function requireOwnFile(
  tx: Db,
  fileId: string,
  userId: string,
  { field = 'fileId', photo = false } = {},
): Promise<FileRow> {
  const [file] = await tx
    .select()
    .from(files)
    .where(and(eq(files.id, fileId), eq(files.ownerId, userId)))
    .for('key share');
  if (!file) throw new Refusal(403, 'file_not_yours', { field });
  if (photo && file.mime === PDF) throw new Refusal(422, 'file_not_photo', { field });
  return file;
}
