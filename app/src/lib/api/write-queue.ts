import type { Route } from '@dive/core/contract';
import { onlineManager } from '@tanstack/react-query';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { useSession } from '@/stores/session';
import { wordProblem } from '../i18n';
import { cacheOwner } from './cache';
import { ApiError } from './error';
import { reload } from './queries';

interface WriteQueue<Input> {
  /** For `useAction`. */
  write(input: Input): Promise<unknown>;
  /** The inputs that screens lay over what they fetched, oldest first. */
  usePending: UseBoundStore<StoreApi<Input[]>>;
}

async function onceOnline(): Promise<void> {
  if (onlineManager.isOnline()) return;
  await new Promise<void>((done) => {
    const stop = onlineManager.subscribe(() => {
      stop();
      done();
    });
  });
}

/**
 * Writes that show ahead of their replies, and reach the server in the order of their taps. Each is
 * pending until it is refused, or until `reads` have reloaded after the last of them. When its
 * diver signs out, it no longer shows, and is not sent if it still waits for its turn.
 */
export function writeQueue<Input extends object>(
  send: (input: Input) => Promise<unknown>,
  reads: Route[],
): WriteQueue<Input> {
  const usePending = create<Input[]>(() => []);
  let latest: Promise<unknown> = Promise.resolve();
  useSession.subscribe((session, before) => {
    if (session.credentials?.userId !== before.credentials?.userId) usePending.setState([], true);
  });

  async function catchUp(turn: Promise<unknown>): Promise<void> {
    await turn;
    // Offline a reload ends at once, and the writes that went through would look undone.
    await onceOnline();
    // Also after a refusal, which often means that someone else acted first.
    if (latest === turn) await reload(...reads);
    if (latest === turn) usePending.setState([], true);
  }

  function write(input: Input): Promise<unknown> {
    usePending.setState((pending) => [...pending, input], true);
    const owner = cacheOwner();
    const sent = latest.then(() => {
      if (cacheOwner() === owner) return send(input);
      throw new ApiError(401, 'sign_in_required', wordProblem('sign_in_required'));
    });
    latest = sent.catch(() =>
      usePending.setState((pending) => pending.filter((other) => other !== input), true),
    );
    void catchUp(latest);
    return sent;
  }

  return { write, usePending };
}
