import { Refusal } from '@dive/core/contract';
import { fileIdIn, thumbnailUrl } from '@dive/core/files';
import type { NewOrganization, OrganizationChanges } from '@dive/core/organizations';
import { and, eq } from 'drizzle-orm';
import { lockDiver } from '../accounts/lock';
import { isListed, isUnpublished } from '../activities/access';
import { activities } from '../activities/tables';
import { releaseFile, requireOwnFile } from '../files';
import type { Context } from '../platform/context';
import { found, type Db } from '../platform/database';
import { searchText } from '../platform/search-text';
import { lockOrganization, requireOwner } from './access';
import { organizations, orgMembers } from './tables';

const MAX_OWNED = 20;

type Profile = Omit<typeof organizations.$inferInsert, 'id'>;

async function changed(
  tx: Db,
  userId: string,
  before: Profile,
  { logoFileId, place, ...words }: OrganizationChanges,
): Promise<Profile> {
  const after = { ...before, ...words };
  if (place !== undefined) {
    const { name = null, lat = null, lon = null } = place ?? {};
    Object.assign(after, { placeName: name, lat, lon });
  }
  // The logo that it has may be another owner's file.
  if (logoFileId !== undefined && logoFileId !== fileIdIn(before.logoUrl ?? null)) {
    if (logoFileId)
      await requireOwnFile(tx, logoFileId, userId, { field: 'logoFileId', photo: true });
    after.logoUrl = logoFileId && thumbnailUrl(logoFileId);
  }
  return { ...after, searchText: searchText(`${after.name} ${after.placeName ?? ''}`) };
}

export function createOrganization(
  db: Db,
  userId: string,
  input: NewOrganization,
): Promise<string> {
  return db.transaction(async (tx) => {
    await lockDiver(tx, userId);
    const isOwned = and(eq(orgMembers.userId, userId), eq(orgMembers.role, 'owner'));
    if ((await tx.$count(orgMembers, isOwned)) >= MAX_OWNED)
      throw new Refusal(409, 'too_many_organizations', { values: { max: MAX_OWNED } });
    const profile = await changed(tx, userId, { name: input.name, createdBy: userId }, input);
    const { id } = found(await tx.insert(organizations).values(profile).returning());
    await tx.insert(orgMembers).values({ orgId: id, userId, role: 'owner' });
    return id;
  });
}

export async function updateOrganization(
  context: Context,
  userId: string,
  id: string,
  changes: OrganizationChanges,
): Promise<void> {
  const oldLogo = await context.db.transaction(async (tx) => {
    const before = await lockOrganization(tx, id);
    await requireOwner(tx, id, userId);
    const after = await changed(tx, userId, before, changes);
    await tx.update(organizations).set(after).where(eq(organizations.id, id));
    return before.logoUrl;
  });
  await releaseFile(context, fileIdIn(oldLogo));
}

/** Past activities stay for those who took part, and nobody manages them any more. */
export async function deleteOrganization(
  context: Context,
  userId: string,
  id: string,
): Promise<void> {
  const logo = await context.db.transaction(async (tx) => {
    const { logoUrl } = await lockOrganization(tx, id);
    await requireOwner(tx, id, userId);
    // The stronger lock also waits for an activity that is being published right now.
    await tx.select().from(organizations).where(eq(organizations.id, id)).for('update');
    const isIts = eq(activities.orgId, id);
    await tx.delete(activities).where(and(isIts, isUnpublished));
    const upcoming = await tx.$count(activities, and(isIts, isListed(context.now())));
    if (upcoming > 0) throw new Refusal(409, 'has_upcoming_activities', { values: { upcoming } });
    // Left with its publisher, an activity would open to a representative who had been removed.
    await tx.update(activities).set({ orgId: null, publisherUserId: null }).where(isIts);
    await tx.delete(organizations).where(eq(organizations.id, id));
    return logoUrl;
  });
  await releaseFile(context, fileIdIn(logo));
}
