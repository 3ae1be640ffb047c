import { Refusal } from '@dive/core/contract';
import { authFrame, clientFrame, CLOSE_CODES } from '@dive/core/messages';
import { MINUTE_MS } from '@dive/core/time';
import { WebSocket, type RawData } from 'ws';
import { describeRefusal } from '../../platform/http/errors';
import { validated } from '../../platform/http/validate';
import type { Log } from '../../platform/log';
import { wordingIn } from '../../platform/wording';
import type { ReadMessages } from '../queries';
import type { MessageService } from '../service';
import type { Admit } from './admission';
import { sendFrame } from './groups';

const AUTH_WITHIN_MS = 10_000;
const FRAMES_PER_MINUTE = 1000;
// Past this, the socket is not read until its frames are dealt with.
const MAX_BACKLOG = 20;
const CLOSE_CODE_OF_STATUS: Record<number, number> = {
  401: CLOSE_CODES.signedOut,
  500: CLOSE_CODES.restart,
  503: CLOSE_CODES.restart,
};

export class Connection extends WebSocket {
  /** The server has closed it, so the frames that still wait are dropped. */
  dismissed = false;
  answeredPing = true;
  /** Settles once every frame so far is dealt with. */
  idle: Promise<void> = Promise.resolve();

  override close(code?: number, reason?: string | Buffer): void {
    // ws also calls this to answer a client's own close, with the reason as bytes.
    if (typeof reason === 'string') this.dismissed = true;
    // ws closes on an oversized frame by itself, and gives no reason.
    super.close(code, reason ?? (code === CLOSE_CODES.tooLarge ? 'frame_too_large' : undefined));
  }
}

interface Services {
  admit: Admit;
  messages: MessageService;
  readMessages: ReadMessages;
  notePresence(userId: string): void;
  log: Log;
}

function parseFrame(data: RawData, isBinary: boolean): Record<string, unknown> | undefined {
  try {
    const frame = isBinary ? null : (JSON.parse(data.toString()) as Record<string, unknown> | null);
    return typeof frame?.type === 'string' ? frame : undefined;
  } catch {
    return undefined;
  }
}

/** Answers one socket's frames, one at a time, so that its messages keep their order. */
export function serveConnection(socket: Connection, services: Services): void {
  const { admit, messages, readMessages, notePresence, log } = services;
  const authDeadline = setTimeout(
    () => socket.close(CLOSE_CODES.refused, 'auth_too_late'),
    AUTH_WITHIN_MS,
  );
  let userId: string | undefined;
  let word = wordingIn('en');
  let backlog = 0;
  let minute = { endsAt: 0, frames: 0 };

  async function signIn(given: unknown): Promise<void> {
    clearTimeout(authDeadline);
    const auth = authFrame.safeParse(given).data;
    if (!auth) throw new Refusal(401, 'sign_in_required');
    word = wordingIn(auth.language);
    userId = await admit(socket, auth.token);
    notePresence(userId);
    sendFrame(socket, { type: 'ready' });
  }

  async function answer(viewerId: string, given: unknown): Promise<void> {
    const frame = validated(clientFrame, given);
    if (frame.type === 'ping') return sendFrame(socket, { type: 'pong' });
    if (frame.type === 'message.read') return messages.markRead(viewerId, frame.from, frame.upTo);
    const { id, isResend } = await messages.send(viewerId, frame);
    // A new message comes back through the relay, as it does to the recipient.
    if (isResend)
      for (const first of await readMessages([id]))
        sendFrame(socket, { type: 'message.new', ...first });
  }

  function refuse(
    cause: unknown,
    { clientId, closes }: { clientId?: unknown; closes: boolean },
  ): void {
    const refusal = describeRefusal(cause, word);
    if (!refusal) log.error({ error: cause }, 'frame failed');
    const error = refusal?.body.error ?? { code: 'server_error', message: word('server_error') };
    sendFrame(socket, { type: 'error', error, ...(typeof clientId === 'string' && { clientId }) });
    if (closes)
      socket.close(CLOSE_CODE_OF_STATUS[refusal?.status ?? 500] ?? CLOSE_CODES.refused, error.code);
  }

  async function handle(data: RawData, isBinary: boolean, isFlood: boolean): Promise<void> {
    const frame = parseFrame(data, isBinary);
    try {
      if (isFlood) throw new Refusal(429, 'too_many_messages');
      if (!frame) throw new Refusal(400, 'malformed_frame');
      await (userId ? answer(userId, frame) : signIn(frame));
    } catch (cause) {
      refuse(cause, { clientId: frame?.clientId, closes: isFlood || !userId });
    }
  }

  socket.on('message', (data, isBinary) => {
    if (socket.dismissed) return;
    if (Date.now() > minute.endsAt) minute = { endsAt: Date.now() + MINUTE_MS, frames: 0 };
    const isFlood = ++minute.frames > FRAMES_PER_MINUTE;
    if (++backlog > MAX_BACKLOG) socket.pause();
    socket.idle = socket.idle.then(async () => {
      if (!socket.dismissed) await handle(data, isBinary, isFlood);
      if (--backlog === 0 && socket.isPaused) socket.resume();
    });
  });
  socket.on('pong', () => (socket.answeredPing = true));
  // A frame that breaks the protocol: ws closes the socket by itself.
  socket.on('error', () => undefined);
  socket.on('close', () => {
    clearTimeout(authDeadline);
    if (userId) notePresence(userId);
  });
}
