import { isOver, phaseOf } from '@dive/core/activities';
import { Refusal, type Page, type PageQuery } from '@dive/core/contract';
import type { BuddyCandidate, Pairing } from '@dive/core/partners';
import { and, eq, inArray, ne, sql, type SQL } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { isPublic } from '../activities/access';
import { activities } from '../activities/tables';
import { areFriends, blockedBetween, lockPair, visibleTo } from '../friends/conditions';
import { requireOther } from '../friends/lookup';
import { BY_NAME, readOffset } from '../friends/paging';
import { diverColumns } from '../friends/public-columns';
import { notify } from '../notifications/notify';
import type { Context } from '../platform/context';
import { found, toPage, type Db } from '../platform/database';
import { confirmedOn } from '../registrations/conditions';
import { registrations } from '../registrations/tables';
import { participantBuddy } from './columns';
import { between, dropPairs, dropProposals, involving, tellPairEnded } from './parting';
import { buddyPairs, pairProposals } from './tables';

/** One diver on one activity. */
export interface Seat {
  activityId: string;
  userId: string;
}

export async function readPairing(db: Db, { activityId, userId }: Seat): Promise<Pairing> {
  // A past pair outlasts a block, but only on the organizer's record.
  const buddy = sql<
    Pairing['buddy']
  >`(select paired.buddy from (select ${participantBuddy} as buddy) paired
    where not ${blockedBetween(userId, sql`(paired.buddy ->> 'id')`)})`;
  const [pairing] = await db
    .select({ needsBuddy: registrations.needsBuddy, buddy })
    .from(registrations)
    .where(and(confirmedOn(activityId), eq(registrations.userId, userId)));
  if (!pairing) throw new Refusal(403, 'pair_needs_seat');
  return pairing;
}

/** Takes the lock that seats change under, so that nobody leaves or pairs up meanwhile. */
async function lockPairing(tx: Db, seat: Seat, now: string): Promise<Pairing> {
  const activity = found(
    await tx
      .select()
      .from(activities)
      .where(and(eq(activities.id, seat.activityId), isPublic))
      .for('no key update'),
  );
  const pairing = await readPairing(tx, seat);
  if (isOver(phaseOf(activity, now))) throw new Refusal(409, 'activity_closed');
  return pairing;
}

async function storeNeed(
  tx: Db,
  activityId: string,
  userIds: string[],
  needsBuddy: boolean,
): Promise<void> {
  await tx
    .update(registrations)
    .set({ needsBuddy })
    .where(and(confirmedOn(activityId), inArray(registrations.userId, userIds)));
}

export function setNeed({ db, now }: Context, seat: Seat, needsBuddy: boolean): Promise<Pairing> {
  return db.transaction(async (tx) => {
    const { buddy } = await lockPairing(tx, seat, now());
    if (buddy && needsBuddy) throw new Refusal(409, 'already_paired');
    await storeNeed(tx, seat.activityId, [seat.userId], needsBuddy);
    return { needsBuddy, buddy };
  });
}

/** A friend who did not choose to show that they are going is no candidate, as if they were not. */
function selectCandidates(
  db: Db,
  { activityId, userId }: Seat,
  { only, offset = 0, limit }: { only?: string; offset?: number; limit: number },
): Promise<BuddyCandidate[]> {
  const proposed = (from: SQL, to: SQL): SQL => sql`exists (select from ${pairProposals} offer
    where offer.activity_id = ${activityId} and offer.user_id = ${from} and offer.buddy_id = ${to})`;
  const [me, them] = [sql`${userId}`, sql`${users}.id`];
  const proposal = sql<BuddyCandidate['proposal']>`case when ${proposed(them, me)} then 'received'
    when ${proposed(me, them)} then 'sent' end`;
  return db
    .select({ ...diverColumns(userId), needsBuddy: registrations.needsBuddy, proposal })
    .from(registrations)
    .innerJoin(users, eq(users.id, registrations.userId))
    .where(
      and(
        confirmedOn(activityId),
        only ? eq(users.id, only) : ne(users.id, userId),
        visibleTo(userId),
        sql`${users.id} not in (select pair.user_id from ${buddyPairs} pair where pair.activity_id = ${activityId})`,
        sql`(${registrations.needsBuddy} or ${proposal} is not null
          or (${registrations.showGoing} and ${areFriends(userId, them)}))`,
      ),
    )
    .orderBy(sql`${proposed(them, me)} desc`, sql`${registrations.needsBuddy} desc`, ...BY_NAME)
    .offset(offset)
    .limit(limit);
}

export async function listCandidates(
  db: Db,
  seat: Seat,
  { cursor, limit }: PageQuery,
): Promise<Page<BuddyCandidate>> {
  const offset = readOffset(cursor);
  const { buddy } = await readPairing(db, seat);
  const rows = buddy ? [] : await selectCandidates(db, seat, { offset, limit: limit + 1 });
  return toPage(rows, limit, () => offset + limit);
}

async function pairUp(tx: Db, { activityId, userId }: Seat, buddyId: string): Promise<void> {
  await tx.insert(buddyPairs).values([
    { activityId, userId, buddyId },
    { activityId, userId: buddyId, buddyId: userId },
  ]);
  await dropProposals(tx, activityId, involving([userId, buddyId]));
  await storeNeed(tx, activityId, [userId, buddyId], false);
  await notify(tx, [buddyId], { kind: 'pair_accepted', actorId: userId, activityId });
}

/** Proposals that cross become a pair. */
export async function proposePair(
  { db, now }: Context,
  seat: Seat,
  username: string,
): Promise<Pairing> {
  const { activityId, userId } = seat;
  const { id: buddyId } = await requireOther(db, username, userId);
  return db.transaction(async (tx) => {
    await lockPair(tx, userId, buddyId);
    const pairing = await lockPairing(tx, seat, now());
    if (pairing.buddy?.id === buddyId) return pairing;
    if (pairing.buddy) throw new Refusal(409, 'already_paired');
    const [other] = await selectCandidates(tx, seat, { only: buddyId, limit: 1 });
    if (!other) throw new Refusal(409, 'not_a_buddy_candidate');
    if (other.proposal === 'received') await pairUp(tx, seat, buddyId);
    if (other.proposal === null) {
      await tx.insert(pairProposals).values({ activityId, userId, buddyId });
      await notify(tx, [buddyId], { kind: 'pair_proposed', actorId: userId, activityId });
    }
    return readPairing(tx, seat);
  });
}

export function dropPair({ db, now }: Context, seat: Seat, username: string): Promise<void> {
  return db.transaction(async (tx) => {
    await lockPairing(tx, seat, now());
    const other = found(
      await tx.select({ id: users.id }).from(users).where(eq(users.username, username)),
    );
    const parted = await dropPairs(tx, seat.activityId, between(seat.userId, other.id));
    if (parted.length > 0) await tellPairEnded(tx, seat.activityId, [other.id]);
  });
}
