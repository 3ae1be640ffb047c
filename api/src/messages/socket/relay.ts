import { CLOSE_CODES, type ReadMark } from '@dive/core/messages';
import { inboxChanged } from '../../notifications/topics';
import { teamChanged } from '../../organizations/announce';
import type { Context } from '../../platform/context';
import { createPump, type Events, type Pump } from '../../platform/events';
import { messageReader } from '../queries';
import { messagesRead, messageStored } from '../topics';
import type { SocketGroups } from './groups';

type Change = { id: string; from: string; to: string } | ReadMark;

/** Hands what happens on any server process to this one's sockets, in order. */
export function startRelay({ db, log }: Context, events: Events, byUser: SocketGroups): Pump {
  const readMessages = messageReader(db);
  const waiting: Change[] = [];

  async function pass(changes: Change[]): Promise<void> {
    const ids = changes.flatMap((change) => ('id' in change ? change.id : []));
    const stored = new Map((ids.length ? await readMessages(ids) : []).map((one) => [one.id, one]));
    for (const change of changes) {
      const message = 'id' in change && stored.get(change.id);
      for (const userId of [change.to, change.from]) {
        if (message) byUser.send(userId, { type: 'message.new', ...message });
        else if ('upTo' in change) byUser.send(userId, { type: 'message.read', ...change });
      }
    }
  }

  async function passWaiting(): Promise<void> {
    const changes = waiting.splice(0);
    await pass(changes).catch((error: unknown) => {
      // These sockets have missed something, and a client catches up when it reconnects.
      for (const socket of changes.flatMap(({ from, to }) => [
        ...byUser.of(from),
        ...byUser.of(to),
      ]))
        socket.close(CLOSE_CODES.restart, 'unavailable');
      throw error;
    });
  }

  const pump = createPump(passWaiting, (error) => log.error({ error }, 'relaying messages failed'));

  function enqueue(change: Change): void {
    if (!byUser.has(change.from) && !byUser.has(change.to)) return;
    waiting.push(change);
    pump.wake();
  }

  events.on(messageStored, enqueue);
  events.on(messagesRead, enqueue);
  events.on(inboxChanged, ({ userId, frame }) => byUser.send(userId, frame));
  events.on(teamChanged, ({ ownerId, orgId }) => byUser.send(ownerId, { type: 'team', orgId }));
  return pump;
}
