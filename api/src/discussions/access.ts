import { Refusal } from '@dive/core/contract';
import type { TargetType } from '@dive/core/discussions';
import { isRepresentative } from '@dive/core/organizations';
import { eq } from 'drizzle-orm';
import { managesActivity } from '../activities/access';
import { activities } from '../activities/tables';
import { requireMember } from '../organizations/access';
import { found, type Db } from '../platform/database';

export interface Target {
  targetType: TargetType;
  targetId: string;
}

/** One discussion, as one viewer reads it. */
export interface Reading extends Target {
  viewerId: string | null;
  /** An organizer or representative. They see past blocks, so that no post is beyond deletion. */
  moderates: boolean;
}

export function targetOf(post: { activityId: string | null; orgId: string | null }): Target {
  return post.orgId
    ? { targetType: 'org', targetId: post.orgId }
    : { targetType: 'activity', targetId: post.activityId ?? '' };
}

/** Whoever may read a discussion may also post in it. */
export async function requireReader(db: Db, target: Target, viewerId: string): Promise<Reading> {
  if (target.targetType === 'org') {
    const role = await requireMember(db, target.targetId, viewerId);
    return { ...target, viewerId, moderates: isRepresentative(role) };
  }
  const { status, moderates } = found(
    await db
      .select({ status: activities.status, moderates: managesActivity(viewerId) })
      .from(activities)
      .where(eq(activities.id, target.targetId)),
  );
  if (status === 'draft' && !moderates) throw new Refusal(404, 'not_found');
  return { ...target, viewerId, moderates };
}
