import { messageRoutes } from '@dive/core/messages';
import type { Context, Feature } from '../platform/context';
import { found } from '../platform/database';
import type { Events } from '../platform/events';
import { endpoint } from '../platform/http/endpoint';
import {
  countUnreadMessages,
  listConversations,
  listHistory,
  messageReader,
  readPeer,
} from './queries';
import { messageService } from './service';
import { socketServer } from './socket/server';

export function messagesFeature(context: Context, events: Events): Feature {
  const { db } = context;
  const messages = messageService(context, events);
  const readMessages = messageReader(db);

  return {
    endpoints: [
      endpoint(messageRoutes.conversations, ({ viewer, query }) =>
        listConversations(db, viewer.id, query),
      ),
      endpoint(messageRoutes.peer, ({ viewer, params }) =>
        readPeer(db, viewer.id, params.username),
      ),
      endpoint(messageRoutes.history, ({ viewer, query }) => listHistory(db, viewer.id, query)),
      endpoint(messageRoutes.unread, async ({ viewer }) => ({
        count: await countUnreadMessages(db, viewer.id),
      })),
      endpoint(messageRoutes.send, async ({ viewer, body }) => {
        const { id } = await messages.send(viewer.id, body);
        return found(await readMessages([id]));
      }),
    ],
    ...socketServer(context, events, messages),
  };
}
