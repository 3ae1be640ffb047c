import type { Activity, OrganizerRecord } from '@dive/core/activities';
import { and, desc, eq, gt, inArray, isNull, lte, ne, sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { countPosts } from '../discussions/queries';
import { representativesOf } from '../organizations/access';
import { orgMembers } from '../organizations/tables';
import type { Context } from '../platform/context';
import type { Db } from '../platform/database';
import { isPersonalOf } from './access';
import { cardColumns, toCard } from './cards';
import { readActivity } from './detail';
import { personalise } from './personalise';
import { activities } from './tables';

const UPCOMING_SHOWN = 3;

/** For an organization, whoever published the activity while they represent it, or else an owner. */
async function contactOf(
  db: Db,
  { orgId, publisherUserId, organizer }: Activity,
): Promise<string | null> {
  if (!orgId) return organizer?.username ?? null;
  const [contact] = await db
    .select({ username: users.username })
    .from(orgMembers)
    .innerJoin(users, eq(users.id, orgMembers.userId))
    .where(and(representativesOf(orgId), isNull(users.suspendedAt)))
    .orderBy(
      desc(sql`${users.id} is not distinct from ${publisherUserId}`),
      desc(eq(orgMembers.role, 'owner')),
      orgMembers.createdAt,
    )
    .limit(1);
  return contact?.username ?? null;
}

export async function readOrganizerRecord(
  context: Context,
  activityId: string,
  viewerId: string | null,
): Promise<OrganizerRecord> {
  const { db } = context;
  const activity = await readActivity(context, activityId, viewerId);
  const { organizer, canManage: moderates } = activity;
  const postCount = await countPosts(db, {
    targetType: 'activity',
    targetId: activityId,
    viewerId,
    moderates,
  });
  if (!organizer) return { contact: null, pastCount: 0, postCount, upcoming: [] };

  const now = context.now();
  const isTheirs =
    organizer.kind === 'organization'
      ? eq(activities.orgId, organizer.id)
      : isPersonalOf(organizer.id);
  const tookPlace = and(
    inArray(activities.status, ['published', 'finished']),
    lte(activities.startAt, now),
    lte(activities.endAt, now),
  );
  const isToCome = and(eq(activities.status, 'published'), gt(activities.startAt, now));
  const [contact, pastCount, rows] = await Promise.all([
    contactOf(db, activity),
    db.$count(activities, and(isTheirs, tookPlace)),
    db
      .select(cardColumns)
      .from(activities)
      .where(and(isTheirs, isToCome, ne(activities.id, activityId)))
      .orderBy(activities.startAt)
      .limit(UPCOMING_SHOWN),
  ]);
  const upcoming = rows.map((row) => toCard(row, now));
  return {
    contact,
    pastCount,
    postCount,
    upcoming: await personalise(context, viewerId, upcoming),
  };
}
