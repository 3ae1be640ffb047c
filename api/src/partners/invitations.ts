import { ACTIVE_STATUSES } from '@dive/core/activities';
import { id as uuid, Refusal, type Page, type PageQuery } from '@dive/core/contract';
import type { Invitation, SentInvitation } from '@dive/core/partners';
import {
  and,
  eq,
  gt,
  inArray,
  isNull,
  notExists,
  sql,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import { personColumns } from '../accounts/columns';
import { users } from '../accounts/tables';
import { cardColumns, toCard } from '../activities/cards';
import { personalise } from '../activities/personalise';
import { activities } from '../activities/tables';
import { areFriends, lockPair } from '../friends/conditions';
import { requireOther } from '../friends/lookup';
import { notify } from '../notifications/notify';
import type { Context } from '../platform/context';
import { found, holds, pastCursor, readCursor, toPage, type Db } from '../platform/database';
import { requireOpen } from '../registrations/register';
import { registrations } from '../registrations/tables';
import { invitations } from './tables';

/** A registration that leaves an invitation nothing to offer. */
function answers(activityId: string | SQLWrapper, userId: string): SQL | undefined {
  return and(
    eq(registrations.activityId, activityId),
    eq(registrations.userId, userId),
    inArray(registrations.status, [...ACTIVE_STATUSES, 'rejected']),
  );
}

/** The reply is the same whether or not the friend has registered, which is theirs to show. */
export async function invite(
  { db, now }: Context,
  inviterId: string,
  activityId: string,
  username: string,
): Promise<SentInvitation> {
  requireOpen(
    found(await db.select().from(activities).where(eq(activities.id, activityId))),
    now(),
  );
  const { id: inviteeId } = await requireOther(db, username, inviterId);
  return db.transaction(async (tx) => {
    await lockPair(tx, inviterId, inviteeId);
    if (!(await holds(tx, areFriends(inviterId, inviteeId))))
      throw new Refusal(403, 'invite_friends_only', { field: 'username' });
    const [earlier] = await tx
      .select()
      .from(invitations)
      .where(
        and(
          eq(invitations.activityId, activityId),
          eq(invitations.inviterId, inviterId),
          eq(invitations.inviteeId, inviteeId),
        ),
      );
    if (earlier) return earlier;
    if ((await tx.$count(registrations, answers(activityId, inviteeId))) === 0)
      await notify(tx, [inviteeId], {
        kind: 'activity_invitation',
        actorId: inviterId,
        activityId,
      });
    return found(
      await tx.insert(invitations).values({ activityId, inviterId, inviteeId }).returning(),
    );
  });
}

function toOpenActivity(now: string, activityId: string | undefined): SQL | undefined {
  return and(
    eq(activities.id, invitations.activityId),
    eq(activities.status, 'published'),
    sql`least(${activities.regDeadline}, ${activities.startAt}) > ${now}`,
    activityId ? eq(activities.id, activityId) : undefined,
  );
}

export async function listReceived(
  context: Context,
  viewerId: string,
  { activityId, cursor, limit }: PageQuery & { activityId?: string },
): Promise<Page<Invitation>> {
  const { db } = context;
  const now = context.now();
  const myRegistration = db.select().from(registrations).where(answers(activities.id, viewerId));
  const rows = await db
    .select({ ...cardColumns, invitationId: invitations.id, inviter: personColumns })
    .from(invitations)
    .innerJoin(activities, toOpenActivity(now, activityId))
    .innerJoin(users, and(eq(users.id, invitations.inviterId), isNull(users.suspendedAt)))
    .where(
      and(
        eq(invitations.inviteeId, viewerId),
        eq(invitations.dismissed, false),
        notExists(myRegistration),
        pastCursor(cursor, [activities.startAt, invitations.id]),
      ),
    )
    .orderBy(activities.startAt, invitations.id)
    .limit(limit + 1);
  const { items, nextCursor } = toPage(rows, limit, (row) => [row.startAt, row.invitationId]);
  const cards = await personalise(
    context,
    viewerId,
    items.map((row) => toCard(row, now)),
  );
  return {
    items: cards.map(({ invitationId: id, inviter, ...activity }) => ({ id, inviter, activity })),
    nextCursor,
  };
}

export async function listSent(
  { db, now }: Context,
  viewerId: string,
  query: PageQuery & { activityId?: string; inviteeId?: string },
): Promise<Page<SentInvitation>> {
  const { id, activityId, inviteeId } = invitations;
  const after = readCursor(query.cursor, uuid);
  const rows = await db
    .select({ id, activityId, inviteeId })
    .from(invitations)
    .innerJoin(activities, toOpenActivity(now(), query.activityId))
    .where(
      and(
        eq(invitations.inviterId, viewerId),
        query.inviteeId ? eq(inviteeId, query.inviteeId) : undefined,
        after ? gt(id, after) : undefined,
      ),
    )
    .orderBy(id)
    .limit(query.limit + 1);
  return toPage(rows, query.limit, (row) => row.id);
}

export async function dismissInvitation(db: Db, viewerId: string, id: string): Promise<void> {
  found(
    await db
      .update(invitations)
      .set({ dismissed: true })
      .where(and(eq(invitations.id, id), eq(invitations.inviteeId, viewerId)))
      .returning(),
  );
}
