import { Refusal } from '@dive/core/contract';
import { isRepresentative, type Role } from '@dive/core/organizations';
import { and, eq, inArray, ne } from 'drizzle-orm';
import { lockDiver } from '../accounts/lock';
import { found, type Db } from '../platform/database';
import { isMembership, lockOrganization, readRole, requireOwner } from './access';
import { announceTeams } from './announce';
import { dropInvitations } from './invitations';
import { organizations, orgInvitations, orgMembers } from './tables';

type Locked = Pick<typeof organizations.$inferSelect, 'id' | 'name'>;

/** Gives a diver another role, or with null none. Another owner must remain. */
async function assign(
  tx: Db,
  { id, name }: Locked,
  userId: string,
  role: Role | null,
): Promise<void> {
  if (role !== 'owner') {
    const isOtherOwner = and(
      eq(orgMembers.orgId, id),
      eq(orgMembers.role, 'owner'),
      ne(orgMembers.userId, userId),
    );
    if ((await tx.$count(orgMembers, isOtherOwner)) === 0)
      throw new Refusal(409, 'sole_owner', { values: { name } });
    // Or a former owner could return through someone whom they had invited.
    await dropInvitations(tx, id, eq(orgInvitations.invitedBy, userId));
  }
  if (isRepresentative(await readRole(tx, id, userId))) await announceTeams(tx, [id]);
  if (role) await tx.update(orgMembers).set({ role }).where(isMembership(id, userId));
  else await tx.delete(orgMembers).where(isMembership(id, userId));
}

export function join(db: Db, userId: string, orgId: string): Promise<void> {
  return db.transaction(async (tx) => {
    await lockOrganization(tx, orgId);
    await tx.insert(orgMembers).values({ orgId, userId, role: 'member' }).onConflictDoNothing();
  });
}

export function setRole(
  db: Db,
  viewerId: string,
  { id, userId }: { id: string; userId: string },
  role: Role,
): Promise<void> {
  return db.transaction(async (tx) => {
    const organization = await lockOrganization(tx, id);
    await requireOwner(tx, id, viewerId);
    const held = found(await tx.select().from(orgMembers).where(isMembership(id, userId)));
    if (isRepresentative(role) && !isRepresentative(held.role))
      throw new Refusal(409, 'invite_first', { field: 'role' });
    await assign(tx, organization, userId, role);
  });
}

export function removeMember(
  db: Db,
  viewerId: string,
  { id, userId }: { id: string; userId: string },
): Promise<void> {
  return db.transaction(async (tx) => {
    const organization = await lockOrganization(tx, id);
    if (userId !== viewerId) await requireOwner(tx, id, viewerId);
    if (!(await readRole(tx, id, userId))) return;
    await assign(tx, organization, userId, null);
    await dropInvitations(tx, id, eq(orgInvitations.userId, userId));
  });
}

/** Call it in the transaction that deletes the account. It refuses for a sole owner. */
export async function leaveOrganizations(tx: Db, userId: string): Promise<void> {
  await lockDiver(tx, userId);
  const joined = tx
    .select({ id: orgMembers.orgId })
    .from(orgMembers)
    .where(eq(orgMembers.userId, userId));
  const locked = await tx
    .select({ id: organizations.id, name: organizations.name })
    .from(organizations)
    .where(inArray(organizations.id, joined))
    // Always locked in this order, so that two deletions never wait on each other.
    .orderBy(organizations.id)
    .for('no key update');
  for (const organization of locked) await assign(tx, organization, userId, null);
  await announceTeams(
    tx,
    tx
      .select({ id: orgInvitations.orgId })
      .from(orgInvitations)
      .where(eq(orgInvitations.userId, userId)),
  );
}
