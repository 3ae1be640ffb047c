import type { ServerFrame } from '@dive/core/messages';
import type { WebSocket } from 'ws';

// A client this far behind has stopped reading. It catches up over the API when it returns.
const MAX_UNSENT_BYTES = 4 * 1024 * 1024;

export function sendFrame(socket: WebSocket, frame: ServerFrame): void {
  if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
  else if (socket.readyState === socket.OPEN) socket.send(JSON.stringify(frame));
}

/** This process's signed-in sockets, grouped by a key: a user's id, or a session's. */
export class SocketGroups {
  private readonly groups = new Map<string, Set<WebSocket>>();

  /** Keeps the socket in the group until it closes. */
  add(key: string, socket: WebSocket): void {
    const group = this.groups.get(key) ?? new Set();
    this.groups.set(key, group.add(socket));
    socket.once('close', () => {
      group.delete(socket);
      if (group.size === 0) this.groups.delete(key);
    });
  }

  has(key: string): boolean {
    return this.groups.has(key);
  }

  keys(): string[] {
    return [...this.groups.keys()];
  }

  of(key: string): WebSocket[] {
    return [...(this.groups.get(key) ?? [])];
  }

  send(key: string, frame: ServerFrame): void {
    for (const socket of this.of(key)) sendFrame(socket, frame);
  }
}
