import type { NewMessage } from '@dive/core/messages';
import { sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { visibleTo } from '../friends/conditions';
import { notifications } from '../notifications/tables';
import type { Db } from '../platform/database';
import { raise } from '../platform/events';
import { conversations, messages } from './tables';
import { messageStored } from './topics';

/** Gives the new message's id; nothing for a resend or a diver who cannot be reached. */
type StoreMessage = (from: string, input: NewMessage) => Promise<string | undefined>;

/**
 * A message, its place in the conversation, its notification and its event are one statement:
 * one round trip and one commit.
 */
export function messageStorer(db: Db): StoreMessage {
  const from = sql`${sql.placeholder('from')}::uuid`;
  const to = sql`${sql.placeholder('to')}::uuid`;
  const clientId = sql`${sql.placeholder('clientId')}::text`;

  // Both sides are locked in one order, so that messages that cross cannot deadlock.
  const sides = db.$with('sides', {}).as(sql`
    insert into ${conversations} (user_id, peer_id, last_seq, last_at)
    select side.*, 1, now()
    from (values (${from}, ${to}), (${to}, ${from})) side
    where exists (select 1 from ${users} where id = ${to} and ${visibleTo(from)})
      and not exists (select 1 from ${messages} where sender_id = ${from} and client_id = ${clientId})
    order by 1
    on conflict (user_id, peer_id) do update
      set last_seq = ${conversations}.last_seq + 1, last_at = greatest(${conversations}.last_at, now())
    returning *`);
  const stored = db.$with('stored', { id: sql<string>`id`.as('id') }).as(sql`
    insert into ${messages} (sender_id, recipient_id, seq, created_at, body, activity_id, client_id)
    select user_id, peer_id, last_seq, last_at,
      ${sql.placeholder('body')}::text, ${sql.placeholder('activityId')}::uuid, ${clientId}
    from sides where user_id = ${from}
    returning id, sender_id, recipient_id, created_at`);
  // The inbox has one line for a conversation, which each message brings back to the top.
  const notified = db.$with('notified', {}).as(sql`
    insert into ${notifications} (user_id, kind, actor_id, created_at)
    select recipient_id, 'message', sender_id, created_at from stored
    on conflict (user_id, actor_id) where kind = 'message' do update
      set created_at = excluded.created_at, claimed_until = null, delivered_at = null, read_at = null`);

  const query = db
    .with(sides, stored, notified)
    .select({
      id: stored.id,
      raised: raise(messageStored, { id: sql`id`, from: sql`sender_id`, to: sql`recipient_id` }),
    })
    .from(stored)
    .prepare('store_message');

  return async (senderId, { to: recipientId, body, activityId = null, clientId: key = null }) =>
    (await query.execute({ from: senderId, to: recipientId, body, activityId, clientId: key }))[0]
      ?.id;
}
