import { fileIdIn } from '@dive/core/files';
import { and, eq, not, sql } from 'drizzle-orm';
import { userSearchText } from '../accounts/search-text';
import { readUser } from '../accounts/service';
import { users } from '../accounts/tables';
import { isUnpublished } from '../activities/access';
import { activities } from '../activities/tables';
import { forgetWords } from '../discover/forget-words';
import { erasePost } from '../discussions/erase';
import { posts } from '../discussions/tables';
import { releaseFile } from '../files/removal';
import type { Context } from '../platform/context';
import { found, type Db } from '../platform/database';
import { certifications, equipment } from '../profile/tables';
import { siteConditions, sitePhotos, sites } from '../sites/tables';
import { hideActivity } from './activities';
import { closeReports } from './reports';
import { reports } from './tables';

interface Excerpt {
  authorId: string | null;
  text: string;
}

interface HeldFile {
  fileId: string | null;
}

interface ContentKind {
  /** What hiding does, in the operator's words. */
  effect: string;
  read(db: Db, id: string): Promise<Excerpt[]>;
  /** Gives the files that the content held. */
  hide(tx: Db, id: string): Promise<HeldFile[] | void>;
}

async function hideProfile(tx: Db, id: string): Promise<HeldFile[]> {
  const { username, avatarUrl } = await readUser(tx, id);
  const names = { username, displayName: username };
  await tx
    .update(users)
    .set({
      ...names,
      searchText: userSearchText(names),
      bio: '',
      avatarUrl: null,
      homePublic: false,
    })
    .where(eq(users.id, id));
  for (const items of [certifications, equipment])
    await tx.update(items).set({ public: false }).where(eq(items.userId, id));
  return [{ fileId: fileIdIn(avatarUrl) }];
}

async function deleteSite(tx: Db, id: string): Promise<HeldFile[]> {
  const photos = await tx.delete(sitePhotos).where(eq(sitePhotos.siteId, id)).returning();
  const site = found(await tx.delete(sites).where(eq(sites.id, id)).returning());
  await forgetWords(tx, site.searchText);
  return photos;
}

export const CONTENT = {
  profile: {
    effect:
      'erases its bio and picture, sets its name to the username, and makes its home, cards and equipment private',
    read: (db, id) =>
      db
        .select({
          authorId: users.id,
          text: sql<string>`${users.displayName} || ': ' || ${users.bio}`,
        })
        .from(users)
        .where(eq(users.id, id)),
    hide: hideProfile,
  },
  activity: {
    effect: 'takes it out of sight, and tells its divers and organizers',
    read: (db, id) =>
      db
        .select({
          authorId: activities.publisherUserId,
          text: sql<string>`${activities.title} || ': ' || ${activities.description}`,
        })
        .from(activities)
        .where(and(eq(activities.id, id), not(isUnpublished))),
    hide: hideActivity,
  },
  post: {
    effect: 'erases its text, and keeps the replies',
    read: (db, id) =>
      db
        .select({ authorId: posts.userId, text: posts.body })
        .from(posts)
        .where(and(eq(posts.id, id), eq(posts.deleted, false))),
    hide: erasePost,
  },
  site: {
    effect: 'deletes it with its photos and log, and activities there keep their meeting points',
    read: (db, id) =>
      db
        .select({ authorId: sites.createdBy, text: sites.name })
        .from(sites)
        .where(eq(sites.id, id)),
    hide: deleteSite,
  },
  photo: {
    effect: "deletes it from the site's page",
    read: (db, id) =>
      db
        .select({
          authorId: sitePhotos.userId,
          text: sql<string>`concat_ws(' ', '/api/files/' || ${sitePhotos.fileId}, ${sitePhotos.caption})`,
        })
        .from(sitePhotos)
        .where(eq(sitePhotos.id, id)),
    hide: (tx, id) => tx.delete(sitePhotos).where(eq(sitePhotos.id, id)).returning(),
  },
  condition: {
    effect: "deletes it from the site's log",
    read: (db, id) =>
      db
        .select({
          authorId: siteConditions.userId,
          text: sql<string>`${siteConditions.observedOn} || ' ' || ${siteConditions.note}`,
        })
        .from(siteConditions)
        .where(eq(siteConditions.id, id)),
    hide: async (tx, id) => void (await tx.delete(siteConditions).where(eq(siteConditions.id, id))),
  },
} satisfies Record<string, ContentKind>;

export type ContentType = keyof typeof CONTENT;

/** Also closes the reports on it. */
export async function hideContent(
  store: Pick<Context, 'config' | 'db' | 'now'>,
  type: ContentType,
  id: string,
): Promise<void> {
  const held = await store.db.transaction(async (tx): Promise<HeldFile[] | void> => {
    await closeReports(tx, eq(reports.targetId, id), store.now());
    return CONTENT[type].hide(tx, id);
  });
  for (const { fileId } of held ?? []) await releaseFile(store, fileId);
}
