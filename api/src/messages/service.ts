import { Refusal } from '@dive/core/contract';
import type { NewMessage } from '@dive/core/messages';
import { and, eq, isNull, lte, sql } from 'drizzle-orm';
import { isPublic } from '../activities/access';
import { activities } from '../activities/tables';
import { notifications } from '../notifications/tables';
import type { Context } from '../platform/context';
import { brokenConstraint, type Db } from '../platform/database';
import type { Events } from '../platform/events';
import { createLimiter } from '../platform/http/limiter';
import { findSent } from './queries';
import { messageStorer } from './store';
import { messages } from './tables';
import { messagesRead } from './topics';

export const MESSAGES_PER_MINUTE = 300;

export interface MessageService {
  /** Resolves once the message is stored. A resend gives the first one's id. */
  send(from: string, input: NewMessage): Promise<{ id: string; isResend: boolean }>;
  markRead(viewerId: string, from: string, upTo?: number): Promise<void>;
}

async function requireShareable(db: Db, activityId: string): Promise<void> {
  const shareable = and(eq(activities.id, activityId), isPublic);
  if ((await db.$count(activities, shareable)) === 0)
    throw new Refusal(422, 'activity_not_shareable', { field: 'activityId' });
}

function ignoreRacingResend(error: unknown): undefined {
  if (brokenConstraint(error) !== 'messages_sent_once') throw error;
}

export function messageService({ db, now }: Context, events: Events): MessageService {
  const store = messageStorer(db);
  const sendsByUser = createLimiter({ attempts: MESSAGES_PER_MINUTE, minutes: 1 });

  return {
    async send(from, input) {
      await sendsByUser.take(from).catch(() => {
        throw new Refusal(429, 'too_many_messages');
      });
      if (input.to === from) throw new Refusal(422, 'message_to_self', { field: 'to' });
      if (input.activityId) await requireShareable(db, input.activityId);
      const id = await store(from, input).catch(ignoreRacingResend);
      if (id) return { id, isResend: false };
      const first = input.clientId && (await findSent(db, from, input.clientId));
      // One answer for a block, a suspension and an unknown id, so that none can be told apart.
      if (!first) throw new Refusal(403, 'cannot_message');
      return { id: first.id, isResend: true };
    },

    async markRead(viewerId, from, upTo) {
      const readAt = now();
      const read = db.$with('read').as(
        db
          .update(messages)
          .set({ readAt })
          .where(
            and(
              eq(messages.recipientId, viewerId),
              eq(messages.senderId, from),
              isNull(messages.readAt),
              upTo ? lte(messages.seq, upTo) : undefined,
            ),
          )
          .returning({ seq: messages.seq, createdAt: messages.createdAt }),
      );
      const cleared = db.$with('cleared', {}).as(sql`
        update ${notifications} set read_at = now()
        where user_id = ${viewerId} and actor_id = ${from} and kind = 'message'
          and created_at <= (select max(created_at) from ${read})`);
      const [last] = await db
        .with(read, cleared)
        .select({ seq: sql<number | null>`max(seq)` })
        .from(read);
      if (last?.seq)
        await events.publish(messagesRead, { from, to: viewerId, upTo: last.seq, readAt });
    },
  };
}
