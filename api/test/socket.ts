import { once } from 'node:events';
import { WebSocket } from 'ws';
import type { TestServer } from './server';

/** A socket as another client would open it. `frames` holds all that it has received. */
export async function openSocket(serverUrl: string, path = '/api/socket') {
  const socket = new WebSocket(`${serverUrl.replace('http', 'ws')}${path}`);
  const frames = [];
  const taken = new Set();
  socket.on('message', (data) => frames.push(JSON.parse(String(data))));
  socket.on('error', () => undefined);
  const closed = new Promise<{ code: number; reason: string }>((resolve) =>
    socket.on('close', (code, reason) => resolve({ code, reason: String(reason) })),
  );
  await once(socket, 'open');

  /** Waits for the oldest frame of that type that no earlier call has returned. */
  async function next(type: string) {
    const signal = AbortSignal.timeout(30_000);
    for (;;) {
      const frame = frames.find((one) => one.type === type && !taken.has(one));
      if (frame && taken.add(frame)) return frame;
      await once(socket, 'message', { signal });
    }
  }
  const send = (frame: object) => socket.send(JSON.stringify(frame));
  return {
    socket,
    frames,
    closed,
    next,
    send,
    say: (to: { id: string }, body: string, more: object = {}) =>
      send({ type: 'message.send', to: to.id, body, ...more }),
    all: (type: string) => frames.filter((frame) => frame.type === type),
  };
}

/** A signed-in socket. */
export async function connect(serverUrl: string, { token }: { token: string }) {
  const client = await openSocket(serverUrl);
  client.send({ type: 'auth', token });
  await client.next('ready');
  return client;
}

/** A new diver with an open socket. */
export async function online(server: TestServer) {
  const diver = await server.diver();
  return { ...diver, live: await connect(server.url, diver) };
}
