import { MINUTE_MS } from '@dive/core/time';
import * as z from 'zod';
import { randomId } from '@/lib/random-id';
import { createDeviceStore } from '@/stores/device-store';
import { useSocket } from './socket';

// Later than this, a message may no longer be wanted, so it waits for a tap on Retry.
const RESEND_WITHIN_MS = 2 * MINUTE_MS;

const outgoing = z.object({
  clientId: z.string(),
  to: z.string(),
  body: z.string(),
  activityId: z.string().optional(),
  sentAt: z.number(),
  /** Set once it is no longer being sent: the server's reason, or '' when there was no answer. */
  failure: z.string().optional(),
});
/** A message that the server has not acknowledged. */
export type Outgoing = z.output<typeof outgoing>;

/** Typed text that the server does not have yet. It outlasts a drop and a restart of the app. */
export const useUnsent = createDeviceStore(
  'unsent',
  z.object({
    ownerId: z.string().catch(''),
    drafts: z.record(z.string(), z.string()).catch({}),
    outgoing: z.array(outgoing).catch([]),
  }),
);

/** Forgets the text of any other account. */
export function keepUnsentOf(ownerId = ''): void {
  if (useUnsent.getState().ownerId !== ownerId)
    useUnsent.setState({ ownerId, drafts: {}, outgoing: [] });
}

export function setDraft(peerId: string, text: string): void {
  const { [peerId]: _, ...others } = useUnsent.getState().drafts;
  useUnsent.setState({ drafts: text ? { ...others, [peerId]: text } : others });
}

function amend(clientId: string, changes: Partial<Outgoing>): void {
  useUnsent.setState((state) => ({
    outgoing: state.outgoing.map((one) =>
      one.clientId === clientId ? { ...one, ...changes } : one,
    ),
  }));
}

export function forgetOutgoing(clientId: string | null): void {
  useUnsent.setState((state) => ({
    outgoing: state.outgoing.filter((one) => one.clientId !== clientId),
  }));
}

export function noteFailure(clientId: string, failure: string): void {
  amend(clientId, { failure });
}

/** Safe to repeat: the server stores one message for each `clientId`. */
export function transmit({ clientId, to, body, activityId }: Outgoing): void {
  amend(clientId, { sentAt: Date.now(), failure: undefined });
  useSocket.getState().send?.({ type: 'message.send', to, body, activityId, clientId });
}

export function sendDraft(to: string, activityId?: string): void {
  const body = useUnsent.getState().drafts[to]?.trim();
  if (!body) return;
  const message = { clientId: randomId(), to, body, activityId, sentAt: Date.now() };
  useUnsent.setState((state) => ({ outgoing: [...state.outgoing, message] }));
  setDraft(to, '');
  transmit(message);
}

/** Finishes the sends that a drop cut short. */
export function resumeSending(): void {
  for (const message of useUnsent.getState().outgoing) {
    if (message.failure !== undefined) continue;
    if (Date.now() - message.sentAt < RESEND_WITHIN_MS) transmit(message);
    else noteFailure(message.clientId, '');
  }
}
