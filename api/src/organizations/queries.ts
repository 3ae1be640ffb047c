import { type Page, type PageQuery } from '@dive/core/contract';
import type { Member, Organization, OrganizationCard } from '@dive/core/organizations';
import { and, eq, like, sql, type SQL } from 'drizzle-orm';
import { personColumns } from '../accounts/columns';
import { users } from '../accounts/tables';
import { visibleTo } from '../friends/conditions';
import { nameWords } from '../friends/name-match';
import { afterName, nameKeyOf, readNameCursor, toNamePage } from '../friends/paging';
import { found, pastCursor, toPage, type Db } from '../platform/database';
import { readRole, representativesOf, requireMember, requireOwner, roleOf } from './access';
import { organizations, orgInvitations, orgMembers } from './tables';

const nameKey = nameKeyOf(organizations);

function selectOrganizations(
  db: Db,
  viewerId: string | null,
  where: SQL | undefined,
  limit: number,
): Promise<(Organization & { nameKey: string })[]> {
  const { name, description, logoUrl, placeName, lat, lon } = organizations;
  return db
    .select({
      ...{ id: organizations.id, name, description, logoUrl, placeName, lat, lon, nameKey },
      memberCount: sql<number>`(select count(*)::int from ${orgMembers} one
        where one.org_id = ${organizations}.id)`,
      role: roleOf(viewerId),
      invitedAs: sql<Organization['invitedAs']>`(select one.role from ${orgInvitations} one
        where one.org_id = ${organizations}.id and one.user_id = ${viewerId})`,
    })
    .from(organizations)
    .where(where)
    .orderBy(nameKey, organizations.id)
    .limit(limit);
}

export async function readOrganization(
  db: Db,
  orgId: string,
  viewerId: string | null,
): Promise<Organization> {
  return found(await selectOrganizations(db, viewerId, eq(organizations.id, orgId), 1));
}

async function listOrganizations(
  db: Db,
  viewerId: string | null,
  which: SQL | undefined,
  { cursor, limit }: PageQuery,
): Promise<Page<OrganizationCard>> {
  const where = and(which, afterName(readNameCursor(cursor), organizations));
  const rows = await selectOrganizations(db, viewerId, where, limit + 1);
  return toNamePage(rows, limit);
}

export function searchOrganizations(
  db: Db,
  viewerId: string | null,
  { q, ...page }: PageQuery & { q?: string },
): Promise<Page<OrganizationCard>> {
  const tests = nameWords(q ?? '').map((word) => like(organizations.searchText, `%${word}%`));
  return listOrganizations(db, viewerId, q ? (and(...tests) ?? sql`false`) : undefined, page);
}

export function listMyOrganizations(
  db: Db,
  userId: string,
  { represented, ...page }: PageQuery & { represented?: boolean },
): Promise<Page<OrganizationCard>> {
  const joined = sql`select one.org_id from ${orgMembers} one where one.user_id = ${userId}`;
  const ids = represented
    ? sql`${joined} and one.role <> 'member'`
    : sql`${joined} union select one.org_id from ${orgInvitations} one where one.user_id = ${userId}`;
  return listOrganizations(db, userId, sql`${organizations.id} = any(array(${ids}))`, page);
}

async function listDivers(
  db: Db,
  table: typeof orgMembers | typeof orgInvitations,
  which: SQL | undefined,
  { cursor, limit }: PageQuery,
): Promise<Page<Member>> {
  const rows = await db
    .select({ ...personColumns, role: table.role, createdAt: table.createdAt })
    .from(table)
    .innerJoin(users, eq(users.id, table.userId))
    .where(and(which, pastCursor(cursor, [table.createdAt, table.userId])))
    .orderBy(table.createdAt, table.userId)
    .limit(limit + 1);
  return toPage(rows, limit, (row) => [row.createdAt, row.id]);
}

/** An owner sees everyone, so that a block never puts a representative beyond removal. */
export async function listMembers(
  db: Db,
  viewerId: string,
  orgId: string,
  page: PageQuery,
): Promise<Page<Member>> {
  const shown =
    (await requireMember(db, orgId, viewerId)) === 'owner' ? undefined : visibleTo(viewerId);
  return listDivers(db, orgMembers, and(eq(orgMembers.orgId, orgId), shown), page);
}

export async function listRepresentatives(
  db: Db,
  viewerId: string | null,
  orgId: string,
  page: PageQuery,
): Promise<Page<Member>> {
  const shown = (await readRole(db, orgId, viewerId)) === 'owner' ? undefined : visibleTo(viewerId);

  return listDivers(db, orgMembers, and(representativesOf(orgId), shown), page);
}

export async function listInvitations(
  db: Db,
  viewerId: string,
  orgId: string,
  page: PageQuery,
): Promise<Page<Member>> {
  await requireOwner(db, orgId, viewerId);
  return listDivers(db, orgInvitations, eq(orgInvitations.orgId, orgId), page);
}
