import { Refusal } from '@dive/core/contract';
import { isRepresentative, type Member, type NewInvitation } from '@dive/core/organizations';
import { and, eq, inArray, type SQL } from 'drizzle-orm';
import { lockDiver } from '../accounts/lock';
import { blockedBetween, lockPair } from '../friends/conditions';
import { noSuchDiver, requireOther } from '../friends/lookup';
import { notify } from '../notifications/notify';
import { notifications } from '../notifications/tables';
import { found, holds, type Db } from '../platform/database';
import { lockOrganization, readRole, requireOwner } from './access';
import { announceTeams } from './announce';
import { orgInvitations, orgMembers } from './tables';

/** Removes an organization's invitations that meet the condition, with their notices. */
export async function dropInvitations(
  tx: Db,
  orgId: string,
  which: SQL,
): Promise<(typeof orgInvitations.$inferSelect)[]> {
  const dropped = await tx
    .delete(orgInvitations)
    .where(and(eq(orgInvitations.orgId, orgId), which))
    .returning();
  const invited = dropped.map(({ userId }) => userId);
  await tx
    .delete(notifications)
    .where(
      and(
        eq(notifications.orgId, orgId),
        eq(notifications.kind, 'organization_invitation'),
        inArray(notifications.userId, invited),
      ),
    );
  if (dropped.length > 0) await announceTeams(tx, [orgId]);
  return dropped;
}

/** Inviting again replaces the invitation. */
export function invite(
  db: Db,
  viewerId: string,
  orgId: string,
  { username, role }: NewInvitation,
): Promise<Member> {
  return db.transaction(async (tx) => {
    await lockOrganization(tx, orgId);
    await requireOwner(tx, orgId, viewerId);
    const diver = await requireOther(tx, username, viewerId);
    await lockPair(tx, viewerId, diver.id);
    if (await holds(tx, blockedBetween(viewerId, diver.id))) throw noSuchDiver();
    if (isRepresentative(await readRole(tx, orgId, diver.id)))
      throw new Refusal(409, 'already_representative', { field: 'username' });

    await dropInvitations(tx, orgId, eq(orgInvitations.userId, diver.id));
    const { createdAt } = found(
      await tx
        .insert(orgInvitations)
        .values({ orgId, userId: diver.id, role, invitedBy: viewerId })
        .returning(),
    );
    await notify(tx, [diver.id], { kind: 'organization_invitation', actorId: viewerId, orgId });
    await announceTeams(tx, [orgId]);
    return { ...diver, role, createdAt };
  });
}

export function acceptInvitation(db: Db, userId: string, orgId: string): Promise<void> {
  return db.transaction(async (tx) => {
    // So that an account cannot become an owner while it is being deleted.
    await lockDiver(tx, userId);
    await lockOrganization(tx, orgId);
    const [invitation] = await dropInvitations(tx, orgId, eq(orgInvitations.userId, userId));
    if (!invitation) throw new Refusal(404, 'no_invitation');
    const { role } = invitation;
    await tx
      .insert(orgMembers)
      .values({ orgId, userId, role })
      .onConflictDoUpdate({ target: [orgMembers.orgId, orgMembers.userId], set: { role } });
  });
}

export function removeInvitation(
  db: Db,
  viewerId: string,
  { id, userId }: { id: string; userId: string },
): Promise<void> {
  return db.transaction(async (tx) => {
    await lockOrganization(tx, id);
    if (userId !== viewerId) await requireOwner(tx, id, viewerId);
    await dropInvitations(tx, id, eq(orgInvitations.userId, userId));
  });
}
