import { accountRoutes } from '@dive/core/accounts';
import { CLOSE_CODES, SOCKET_PATH, type ClientFrame, type ServerFrame } from '@dive/core/messages';
import { focusManager } from '@tanstack/react-query';
import { create } from 'zustand';
import { call, serverUrl } from '@/lib/api';
import { currentLanguage } from '@/lib/i18n';

const FIRST_RETRY_MS = 1000;
const LAST_RETRY_MS = 30_000;
const PING_MS = 25_000;
const ANSWER_MS = 15_000;

/** `send` is set while the socket is signed in. */
export const useSocket = create<{ send: ((frame: ClientFrame) => void) | null }>(() => ({
  send: null,
}));

export function useIsConnected(): boolean {
  return useSocket(({ send }) => send !== null);
}

/** Keeps a socket open for this session, reconnecting with backoff. Returns its stop. */
export function keepConnected(token: string, onFrame: (frame: ServerFrame) => void): () => void {
  let socket: WebSocket | undefined;
  let failures = 0;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let deadline: ReturnType<typeof setTimeout> | undefined;

  // A connection that a phone has lost can look open for minutes, so silence counts as a drop.
  function expectAnswer(): void {
    deadline ??= setTimeout(() => reconnectLater(), ANSWER_MS);
  }

  function stopExpecting(): void {
    clearTimeout(deadline);
    deadline = undefined;
  }

  function send(frame: ClientFrame): void {
    socket?.send(JSON.stringify(frame));
    if (frame.type !== 'message.read') expectAnswer();
  }

  function disconnect(): void {
    clearTimeout(retry);
    stopExpecting();
    if (socket) socket.onopen = socket.onmessage = socket.onclose = null;
    socket?.close();
    socket = undefined;
    useSocket.setState({ send: null });
  }

  function reconnectLater(closeCode?: number): void {
    disconnect();
    // Spread out, so that a restarted server is not met by every client at once.
    const wait =
      Math.min(FIRST_RETRY_MS * 2 ** failures++, LAST_RETRY_MS) * (0.5 + Math.random() / 2);
    retry = setTimeout(() => {
      // An ended session is found out as on any request, which opens the sign-in sheet.
      if (closeCode === CLOSE_CODES.signedOut) call(accountRoutes.me, {}).catch(() => undefined);
      connect();
    }, wait);
  }

  function receive(frame: ServerFrame): void {
    stopExpecting();
    if (frame.type === 'ready') {
      failures = 0;
      useSocket.setState({ send });
    }
    onFrame(frame);
  }

  function connect(): void {
    clearTimeout(retry);
    socket = new WebSocket(serverUrl(SOCKET_PATH).replace(/^http/, 'ws'));
    socket.onopen = () => send({ type: 'auth', token, language: currentLanguage() });
    socket.onmessage = ({ data }) => receive(JSON.parse(String(data)) as ServerFrame);
    socket.onerror = () => undefined;
    socket.onclose = ({ code }) => reconnectLater(code);
    expectAnswer();
  }

  const ping = (): void => useSocket.getState().send?.({ type: 'ping' });
  const pinging = setInterval(ping, PING_MS);
  const stopWatchingFocus = focusManager.subscribe((isFocused) => {
    if (isFocused && socket) ping();
    else if (isFocused) connect();
  });
  connect();

  return () => {
    clearInterval(pinging);
    stopWatchingFocus();
    disconnect();
  };
}
