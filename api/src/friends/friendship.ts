import { Refusal } from '@dive/core/contract';
import { DECLINE_DAYS, type Friendship, type FriendshipChanges } from '@dive/core/friends';
import { DAY_MS } from '@dive/core/time';
import { and, eq, inArray, or } from 'drizzle-orm';
import { notify } from '../notifications/notify';
import type { Context } from '../platform/context';
import { found, type Db } from '../platform/database';
import { isPair, lockPair } from './conditions';
import { readFriendship } from './lists';
import { noSuchDiver, requireOther } from './lookup';
import { retract } from './retract';
import { blocks, friendships, type FriendshipRow } from './tables';

function otherIn(row: FriendshipRow, viewerId: string): string {
  return row.requesterId === viewerId ? row.addresseeId : row.requesterId;
}

async function change(tx: Db, row: FriendshipRow, values: Partial<FriendshipRow>): Promise<void> {
  await tx.update(friendships).set(values).where(eq(friendships.id, row.id));
}

const pairOf = (row: FriendshipRow): [string, string] => [row.requesterId, row.addresseeId];

/** One of the viewer's own friendships, which stays as read until `tx` commits. */
async function lockOwn(tx: Db, id: string, viewerId: string): Promise<FriendshipRow> {
  const isMine = and(
    or(eq(friendships.requesterId, viewerId), eq(friendships.addresseeId, viewerId)),
    eq(friendships.withdrawn, false),
  );
  const read = async (): Promise<FriendshipRow> =>
    found(
      await tx
        .select()
        .from(friendships)
        .where(and(eq(friendships.id, id), isMine)),
    );
  await lockPair(tx, viewerId, otherIn(await read(), viewerId));
  return read();
}

async function accept(tx: Db, row: FriendshipRow): Promise<void> {
  await change(tx, row, { status: 'accepted', declinedAt: null });
  await notify(tx, [row.requesterId], { kind: 'friend_accepted', actorId: row.addresseeId });
}

async function refuseIfBlocked(tx: Db, viewerId: string, otherId: string): Promise<void> {
  const pair = [viewerId, otherId];
  const bars = await tx
    .select({ blockerId: blocks.blockerId })
    .from(blocks)
    .where(and(inArray(blocks.blockerId, pair), inArray(blocks.blockedId, pair)));
  if (bars.some(({ blockerId }) => blockerId === viewerId)) throw new Refusal(409, 'unblock_first');
  if (bars.length > 0) throw noSuchDiver();
}

async function ask(tx: Db, viewerId: string, otherId: string, now: string): Promise<void> {
  const [row] = await tx.select().from(friendships).where(isPair(viewerId, otherId));
  if (row?.status === 'accepted') return;
  const isMine = row?.requesterId === viewerId;
  if (row && !isMine && row.status === 'pending') return accept(tx, row);

  const declinedAt = isMine ? row.declinedAt : null;
  const mustWait =
    declinedAt !== null && Date.parse(now) - Date.parse(declinedAt) < DECLINE_DAYS * DAY_MS;
  if (isMine && !row.withdrawn && (mustWait || row.status === 'pending')) return;

  // During the wait a request is stored as already declined, and so looks new only to its sender.
  if (row) await tx.delete(friendships).where(eq(friendships.id, row.id));
  await tx.insert(friendships).values({
    requesterId: viewerId,
    addresseeId: otherId,
    ...(mustWait ? { status: 'declined', declinedAt } : { status: 'pending' }),
  });
  if (!mustWait) await notify(tx, [otherId], { kind: 'friend_request', actorId: viewerId });
}

export async function requestFriendship(
  { db, now }: Context,
  viewerId: string,
  username: string,
): Promise<Friendship> {
  const other = await requireOther(db, username, viewerId);
  return db.transaction(async (tx) => {
    await lockPair(tx, viewerId, other.id);
    await refuseIfBlocked(tx, viewerId, other.id);
    await ask(tx, viewerId, other.id, now());
    return readFriendship(tx, viewerId, other.id);
  });
}

async function decline(tx: Db, row: FriendshipRow, now: string): Promise<void> {
  if (row.status === 'accepted') throw new Refusal(409, 'already_friends');
  if (row.status === 'declined') return;
  await change(tx, row, { status: 'declined', declinedAt: now });
  await retract(tx, pairOf(row), ['friend_request']);
}

async function setPartnership(
  tx: Db,
  row: FriendshipRow,
  viewerId: string,
  wanted: boolean,
): Promise<void> {
  if (row.status !== 'accepted') throw new Refusal(409, 'friends_first');
  if (!wanted) {
    await change(tx, row, { buddy: false, buddyProposedBy: null });
    return retract(tx, pairOf(row), ['partner_proposed']);
  }
  if (row.buddy || row.buddyProposedBy === viewerId) return;
  const agreed = row.buddyProposedBy !== null;
  await change(tx, row, { buddy: agreed, buddyProposedBy: agreed ? null : viewerId });
  await notify(tx, [otherIn(row, viewerId)], {
    kind: agreed ? 'partner_accepted' : 'partner_proposed',
    actorId: viewerId,
  });
}

export function updateFriendship(
  { db, now }: Context,
  viewerId: string,
  id: string,
  { status, buddy }: FriendshipChanges,
): Promise<Friendship> {
  return db.transaction(async (tx) => {
    const row = await lockOwn(tx, id, viewerId);
    if (buddy !== undefined) await setPartnership(tx, row, viewerId, buddy);
    else if (row.addresseeId !== viewerId) throw new Refusal(403, 'not_your_request');
    else if (status === 'declined') await decline(tx, row, now());
    else if (row.status !== 'accepted') await accept(tx, row);
    return readFriendship(tx, viewerId, otherIn(row, viewerId));
  });
}

/** Ends whatever is between two divers. Only the wait after a decline outlives it. */
export async function sever(tx: Db, row: FriendshipRow): Promise<void> {
  if (row.status === 'declined') await change(tx, row, { withdrawn: true });
  else await tx.delete(friendships).where(eq(friendships.id, row.id));
  await retract(tx, pairOf(row), ['friend_request', 'partner_proposed']);
}

export function endFriendship({ db, now }: Context, viewerId: string, id: string): Promise<void> {
  return db.transaction(async (tx) => {
    const row = await lockOwn(tx, id, viewerId);
    // Removing a request that I received is declining it: its vanishing would tell the sender.
    if (row.status !== 'accepted' && row.addresseeId === viewerId) await decline(tx, row, now());
    else await sever(tx, row);
  });
}
