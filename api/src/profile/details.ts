import type { User } from '@dive/core/accounts';
import { fileIdIn, thumbnailUrl } from '@dive/core/files';
import type { ProfileChanges } from '@dive/core/profile';
import { eq } from 'drizzle-orm';
import { userSearchText } from '../accounts/search-text';
import { users } from '../accounts/tables';
import { releaseFile, requireOwnFile } from '../files';
import { placeHome } from '../partners/home';
import type { Context } from '../platform/context';
import { found } from '../platform/database';
import { requirePast } from './past-days';

export async function updateProfile(
  context: Context,
  userId: string,
  { avatarFileId, ...change }: ProfileChanges,
): Promise<User> {
  requirePast(context.now(), 'lastDiveOn', change.lastDiveOn);
  const me = eq(users.id, userId);
  const { before, after } = await context.db.transaction(async (tx) => {
    const before = found(await tx.select().from(users).where(me).for('no key update'));
    if (avatarFileId) {
      await requireOwnFile(tx, avatarFileId, userId, { field: 'avatarFileId', photo: true });
    }
    const changed = { ...before, ...change };
    const derived = {
      avatarUrl: avatarFileId && thumbnailUrl(avatarFileId),
      searchText: userSearchText(changed),
      findableNearHome: changed.findableNearHome && changed.homeLat !== null,
    };
    const update = tx.update(users).set({ ...change, ...derived });
    const after = found(await update.where(me).returning());
    if (before.findableNearHome || after.findableNearHome) await placeHome(tx, after);
    return { before, after };
  });
  if (before.avatarUrl !== after.avatarUrl) await releaseFile(context, fileIdIn(before.avatarUrl));
  return after;
}
