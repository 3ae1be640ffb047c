import { Refusal } from '@dive/core/contract';
import {
  and,
  eq,
  gt,
  isNull,
  ne,
  sql,
  type Placeholder,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import { representativesOf } from '../organizations/access';
import { orgMembers } from '../organizations/tables';
import { found, type Db } from '../platform/database';
import { activities, type ActivityRow } from './tables';

type UserId = string | null | Placeholder;

/** True where the user is now an owner or editor of the organization. */
export function represents(userId: UserId, orgId: string | SQLWrapper): SQL<boolean> {
  return sql`exists (select 1 from ${orgMembers} as standing
    where standing.org_id = ${orgId} and standing.user_id = ${userId} and standing.role <> 'member')`;
}

/**
 * An organization's activity follows the current role alone, whoever published it. Nobody manages
 * a hidden one.
 */
export function managesActivity(userId: UserId): SQL<boolean> {
  // Spelt out, because Drizzle drops the table's name from columns when it selects from one table.
  const orgId = sql`${activities}.org_id`;
  return sql`case when ${activities}.hidden_by is not null then false
    when ${orgId} is null then coalesce(${activities.publisherUserId} = ${userId}, false)
    else ${represents(userId, orgId)} end`;
}

/** What a diver published in their own name, and not as an organization. */
export function isPersonalOf(userId: string): SQL | undefined {
  return and(eq(activities.publisherUserId, userId), isNull(activities.orgId));
}

/** Anyone may read it: it is neither a draft nor hidden. */
export const isPublic = ne(activities.status, 'draft');

/** Published, and not over yet. */
export function isListed(now: string): SQL | undefined {
  return and(eq(activities.status, 'published'), gt(activities.endAt, now));
}

/** Drafts that go with their owner. A hidden activity stays, with its divers' registrations. */
export const isUnpublished = sql`(${activities.status} = 'draft' and ${activities.hiddenBy} is null)`;

/** For a query on another table, with its column that names an activity. */
export function isHidden(activityId: SQLWrapper): SQL<boolean> {
  return sql`((${activityId} in (select hidden.id from ${activities} hidden
    where hidden.hidden_by is not null)) is true)`;
}

/** Reads an activity for one of its organizers. With `lock`, others wait until `db` commits. */
export async function requireManaged(
  db: Db,
  activityId: string,
  userId: string,
  { lock = false } = {},
): Promise<ActivityRow> {
  const query = db
    .select({ activity: activities, manages: managesActivity(userId) })
    .from(activities)
    .where(eq(activities.id, activityId));
  const { activity, manages } = found(await (lock ? query.for('no key update') : query));
  if (manages) return activity;
  throw activity.status === 'draft' ? new Refusal(404, 'not_found') : new Refusal(403, 'forbidden');
}

/** Everyone who manages the activity now. */
export async function organizerIds(
  db: Db,
  { orgId, publisherUserId }: Pick<ActivityRow, 'orgId' | 'publisherUserId'>,
): Promise<string[]> {
  if (!orgId) return publisherUserId ? [publisherUserId] : [];
  const representatives = await db
    .select({ id: orgMembers.userId })
    .from(orgMembers)
    .where(representativesOf(orgId));
  return representatives.map(({ id }) => id);
}
