import type { ReadMark } from '@dive/core/messages';
import type { Topic } from '../platform/events';

/** Ids alone: 4,000 characters do not fit in an event. */
export const messageStored: Topic<{ id: string; from: string; to: string }> = {
  name: 'message.stored',
};
export const messagesRead: Topic<ReadMark> = { name: 'message.read' };
/** The ids of users who may have come or gone. */
export const presenceChanged: Topic<string[]> = { name: 'presence.changed' };

// Raised by triggers, each with its row's id.
export const sessionEnded: Topic<string> = { name: 'session.ended' };
export const userSuspended: Topic<string> = { name: 'user.suspended' };
