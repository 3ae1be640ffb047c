import { CLOSE_CODES, SOCKET_PATH } from '@dive/core/messages';
import { WebSocketServer } from 'ws';
import type { Context, Feature } from '../../platform/context';
import type { Events } from '../../platform/events';
import { messageReader } from '../queries';
import type { MessageService } from '../service';
import { admission } from './admission';
import { Connection, serveConnection } from './connection';
import { SocketGroups } from './groups';
import { RENEW_PRESENCE_MS, startPresence } from './presence';
import { startRelay } from './relay';

const PATHS = [SOCKET_PATH, '/socket'];
// The longest message, with every character escaped, is 48 KB.
const MAX_FRAME_BYTES = 64 * 1024;
const PING_MS = 30_000;

export function socketServer(
  context: Context,
  events: Events,
  messages: MessageService,
): Omit<Feature, 'endpoints'> {
  const sockets = new WebSocketServer({
    noServer: true,
    maxPayload: MAX_FRAME_BYTES,
    WebSocket: Connection,
  });
  const byUser = new SocketGroups();
  const relay = startRelay(context, events, byUser);
  const presence = startPresence(context, events, byUser);
  const services = {
    admit: admission(context, events, byUser),
    messages,
    readMessages: messageReader(context.db),
    notePresence: presence.note,
    log: context.log,
  };

  async function dropSilentSockets(): Promise<void> {
    for (const socket of sockets.clients) {
      if (socket.answeredPing) socket.ping();
      else socket.terminate();
      socket.answeredPing = false;
    }
  }

  return {
    mount(_app, server) {
      server.on('upgrade', (request, stream, head) => {
        if (PATHS.includes(request.url?.split('?')[0] ?? '')) {
          sockets.handleUpgrade(request, stream, head, (socket) =>
            serveConnection(socket, services),
          );
        } else {
          stream.on('error', () => undefined);
          stream.end('HTTP/1.1 404 Not Found\r\nConnection: close\r\n\r\n', () => stream.destroy());
        }
      });
    },
    jobs: [
      { name: 'drop silent sockets', everyMs: PING_MS, run: dropSilentSockets },
      { name: 'renew presence', everyMs: RENEW_PRESENCE_MS, run: presence.renew },
    ],
    async close() {
      const open = [...sockets.clients];
      sockets.close();
      for (const socket of open) socket.close(CLOSE_CODES.restart, 'unavailable');
      await Promise.all(open.map((socket) => socket.idle));
      await Promise.all([relay.stop(), presence.close()]);
      // A client that has not answered by now must not hold up the stop.
      for (const socket of open) socket.terminate();
    },
  };
}
