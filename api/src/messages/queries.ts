import type { Page, PageQuery } from '@dive/core/contract';
import type { Conversation, Message, Peer } from '@dive/core/messages';
import { and, desc, eq, inArray, isNull, lt, ne, sql, type SQL } from 'drizzle-orm';
import * as z from 'zod';
import { personColumns } from '../accounts/columns';
import { users } from '../accounts/tables';
import { isPublic } from '../activities/access';
import { activities } from '../activities/tables';
import { areFriends, hiddenFrom, visibleTo, type UserRef } from '../friends/conditions';
import { found, pastCursor, readCursor, toPage, type Db } from '../platform/database';
import { conversations, messages, presences } from './tables';

const messageColumns = {
  id: messages.id,
  seq: messages.seq,
  from: messages.senderId,
  to: messages.recipientId,
  body: messages.body,
  clientId: messages.clientId,
  createdAt: messages.createdAt,
  readAt: messages.readAt,
};

const activityColumns = {
  id: activities.id,
  title: activities.title,
  startAt: activities.startAt,
  timeZone: activities.timeZone,
  placeName: activities.placeName,
};
const sharedActivity = and(eq(activities.id, messages.activityId), isPublic);

const selectMessages = (db: Db) =>
  db
    .select({ ...messageColumns, activity: activityColumns })
    .from(messages)
    .leftJoin(activities, sharedActivity);

function isBetween(a: UserRef, b: UserRef): SQL {
  const pair = sql`${a}::uuid, ${b}::uuid`;
  return sql`least(${messages.senderId}, ${messages.recipientId}) = least(${pair})
    and greatest(${messages.senderId}, ${messages.recipientId}) = greatest(${pair})`;
}

export function isOnline(user: UserRef): SQL<boolean> {
  return sql`exists (select 1 from ${presences} seen
    where seen.user_id = ${user} and seen.expires_at > now())`;
}

function peerColumns(viewerId: string): typeof personColumns & { online: SQL<boolean> } {
  const peerId = sql`${users}.id`;
  return {
    ...personColumns,
    online: sql`(${isOnline(peerId)} and ${areFriends(viewerId, peerId)})`,
  };
}

export type ReadMessages = (ids: string[]) => Promise<Message[]>;

export function messageReader(db: Db): ReadMessages {
  const query = selectMessages(db)
    .where(sql`${messages.id} = any(${sql.placeholder('ids')}::uuid[])`)
    .prepare('messages_by_id');
  return (ids) => query.execute({ ids });
}

export async function findSent(
  db: Db,
  from: string,
  clientId: string,
): Promise<Message | undefined> {
  const sent = and(eq(messages.senderId, from), eq(messages.clientId, clientId));
  return (await selectMessages(db).where(sent))[0];
}

export async function readPeer(db: Db, viewerId: string, username: string): Promise<Peer> {
  return found(
    await db
      .select(peerColumns(viewerId))
      .from(users)
      .where(and(eq(users.username, username), ne(users.id, viewerId), visibleTo(viewerId))),
  );
}

export async function listHistory(
  db: Db,
  viewerId: string,
  { with: peerId, cursor, limit }: PageQuery & { with: string },
): Promise<Page<Message>> {
  const before = readCursor(cursor, z.int32());
  const peer = db.select({ id: users.id }).from(users);
  found(await peer.where(and(eq(users.id, peerId), visibleTo(viewerId))));
  const rows = await selectMessages(db)
    .where(and(isBetween(viewerId, peerId), before ? lt(messages.seq, before) : undefined))
    .orderBy(desc(messages.seq))
    .limit(limit + 1);
  return toPage(rows, limit, ({ seq }) => seq);
}

export async function listConversations(
  db: Db,
  viewerId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Conversation>> {
  const { userId, peerId, lastAt, lastSeq } = conversations;
  // Chosen first, or the planner joins every conversation before it sorts.
  const page = db
    .select({ peerId })
    .from(conversations)
    .where(
      and(
        eq(userId, viewerId),
        sql`${peerId} not in ${hiddenFrom(viewerId)}`,
        pastCursor(cursor, [lastAt, peerId], 'desc'),
      ),
    )
    .orderBy(desc(lastAt), desc(peerId))
    .limit(limit + 1);
  const rows = await db
    .select({
      peer: peerColumns(viewerId),
      last: messageColumns,
      activity: activityColumns,
      unreadCount: sql<number>`(select count(*)::int from ${messages} unread where unread.read_at is null
        and unread.recipient_id = ${userId} and unread.sender_id = ${peerId})`,
    })
    .from(conversations)
    .innerJoin(users, eq(users.id, peerId))
    .innerJoin(messages, and(isBetween(userId, peerId), eq(messages.seq, lastSeq)))
    .leftJoin(activities, sharedActivity)
    .where(and(eq(userId, viewerId), inArray(peerId, page)))
    .orderBy(desc(lastAt), desc(peerId));
  return toPage(
    rows.map(({ last, activity, ...rest }) => ({ ...rest, lastMessage: { ...last, activity } })),
    limit,
    ({ lastMessage, peer }) => [lastMessage.createdAt, peer.id],
  );
}

export async function countUnreadMessages(db: Db, viewerId: string): Promise<number> {
  const [unread] = await db
    .select({ count: sql<number>`count(*)::int` })
    .from(messages)
    .where(
      and(
        eq(messages.recipientId, viewerId),
        isNull(messages.readAt),
        sql`${messages.senderId} not in ${hiddenFrom(viewerId)}`,
      ),
    );
  return unread?.count ?? 0;
}
