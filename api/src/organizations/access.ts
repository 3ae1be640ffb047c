import { Refusal } from '@dive/core/contract';
import type { Role } from '@dive/core/organizations';
import { and, eq, ne, sql, type SQL } from 'drizzle-orm';
import { found, type Db } from '../platform/database';
import { organizations, orgMembers } from './tables';

export function isMembership(orgId: string, userId: string): SQL | undefined {
  return and(eq(orgMembers.orgId, orgId), eq(orgMembers.userId, userId));
}

/** For a query on `org_members`: its owners and editors. */
export function representativesOf(orgId: string): SQL | undefined {
  return and(eq(orgMembers.orgId, orgId), ne(orgMembers.role, 'member'));
}

/** For a query on `organizations`. */
export function roleOf(userId: string | null): SQL<Role | null> {
  return sql`(select own.role from ${orgMembers} own
    where own.org_id = ${organizations}.id and own.user_id = ${userId})`;
}

/** Null for an outsider. An organization that does not exist is a 404. */
export async function readRole(db: Db, orgId: string, userId: string | null): Promise<Role | null> {
  return found(
    await db
      .select({ role: roleOf(userId) })
      .from(organizations)
      .where(eq(organizations.id, orgId)),
  ).role;
}

export async function requireMember(db: Db, orgId: string, userId: string): Promise<Role> {
  const role = await readRole(db, orgId, userId);
  if (!role) throw new Refusal(403, 'members_only');
  return role;
}

export async function requireOwner(db: Db, orgId: string, userId: string): Promise<void> {
  if ((await readRole(db, orgId, userId)) !== 'owner') throw new Refusal(403, 'owners_only');
}

/** Every change of roles waits here for the one before it, and only then reads who holds which. */
export async function lockOrganization(
  tx: Db,
  orgId: string,
): Promise<typeof organizations.$inferSelect> {
  return found(
    await tx.select().from(organizations).where(eq(organizations.id, orgId)).for('no key update'),
  );
}
