import { Refusal } from '@dive/core/contract';
import { CLOSE_CODES } from '@dive/core/messages';
import type { WebSocket } from 'ws';
import { sessionReader } from '../../accounts/sessions';
import type { Context } from '../../platform/context';
import { eventsLost, type Events } from '../../platform/events';
import { sessionEnded, userSuspended } from '../topics';
import { SocketGroups } from './groups';

const MAX_SOCKETS_PER_USER = 50;

/** Signs a socket in and gives its user's id. The socket is closed when its session ends. */
export type Admit = (socket: WebSocket, token: string) => Promise<string>;

export function admission({ db }: Context, events: Events, byUser: SocketGroups): Admit {
  const authenticate = sessionReader(db);
  const bySession = new SocketGroups();
  let endings = 0;

  function close(sockets: WebSocket[], code: number, reason: string): void {
    endings += 1;
    for (const socket of sockets) socket.close(code, reason);
  }
  const signOut = (sockets: WebSocket[]): void =>
    close(sockets, CLOSE_CODES.signedOut, 'sign_in_required');

  events.on(sessionEnded, (id) => signOut(bySession.of(id)));
  events.on(userSuspended, (id) => signOut(byUser.of(id)));
  // Reconnecting checks the session again and fetches whatever was missed.
  events.on(eventsLost, () =>
    close(
      byUser.keys().flatMap((id) => byUser.of(id)),
      CLOSE_CODES.restart,
      'unavailable',
    ),
  );

  return async (socket, token) => {
    const endingsBefore = endings;
    const viewer = await authenticate(token);
    if (!viewer) throw new Refusal(401, 'sign_in_required');
    if (!events.isLive() || socket.readyState === socket.CLOSED)
      throw new Refusal(503, 'unavailable');
    if (byUser.of(viewer.id).length >= MAX_SOCKETS_PER_USER)
      throw new Refusal(429, 'too_many_sockets', { values: { max: MAX_SOCKETS_PER_USER } });
    byUser.add(viewer.id, socket);
    bySession.add(viewer.sessionId, socket);
    // A session that ended during the lookup found no socket to close.
    if (endings !== endingsBefore && !(await authenticate(token)))
      throw new Refusal(401, 'sign_in_required');
    return viewer.id;
  };
}
