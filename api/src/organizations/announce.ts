import { and, eq, inArray, sql, type SQLWrapper } from 'drizzle-orm';
import type { Db } from '../platform/database';
import { raise, type Topic } from '../platform/events';
import { orgMembers } from './tables';

export const teamChanged: Topic<{ ownerId: string; orgId: string }> = { name: 'team.changed' };

/** Tells the owners' open apps, at the commit, that representatives or invitations have changed. */
export async function announceTeams(tx: Db, orgIds: string[] | SQLWrapper): Promise<void> {
  await tx
    .select({ raised: raise(teamChanged, { ownerId: sql`user_id`, orgId: sql`org_id` }) })
    .from(orgMembers)
    .where(and(inArray(orgMembers.orgId, orgIds), eq(orgMembers.role, 'owner')));
}
