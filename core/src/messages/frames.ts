import * as z from 'zod';
import { id, type RefusalBody } from '../contract';
import type { Notification, NotificationKind } from '../notifications';
import { newMessage, type Message } from './schemas';

export const SOCKET_PATH = '/api/socket';

/** Why the server closed a socket. After any but `signedOut`, connect again. */
export const CLOSE_CODES = { refused: 1008, tooLarge: 1009, restart: 1012, signedOut: 4401 };

export const authFrame = z.object({
  type: z.literal('auth'),
  token: z.string().max(500),
  language: z.string().max(35).default('en'),
});

export const clientFrame = z.discriminatedUnion('type', [
  newMessage.safeExtend({ type: z.literal('message.send') }),
  z.object({ type: z.literal('message.read'), from: id, upTo: z.int32().min(1).optional() }),
  z.object({ type: z.literal('ping') }),
]);
export type ClientFrame = z.input<typeof clientFrame> | z.input<typeof authFrame>;

/** `to` has read the messages from `from`, up to the one whose `seq` is `upTo`. */
export interface ReadMark {
  from: string;
  to: string;
  upTo: number;
  readAt: string;
}

export type NotificationFrame =
  | ({ type: 'push' } & Notification)
  /** The inbox changed with no push: its switch is off, or (with no kind) something was read. */
  | { type: 'inbox'; kind?: NotificationKind };

export type ServerFrame =
  | { type: 'ready' }
  | { type: 'pong' }
  | ({ type: 'message.new' } & Message)
  | ({ type: 'message.read' } & ReadMark)
  | { type: 'presence'; userId: string; online: boolean }
  | { type: 'team'; orgId: string }
  | ({ type: 'error'; clientId?: string } & RefusalBody)
  | NotificationFrame;
