import type { Message } from '@dive/core/messages';
import { focusManager } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useSyncExternalStore } from 'react';
import { useSocket } from './socket';

/** Tells the server what has been read, but only while the diver can see the conversation. */
export function useMarkRead(peerId: string, newestFirst: Message[]): void {
  const send = useSocket((socket) => socket.send);
  const isOnTop = useIsFocused();
  const isInForeground = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );
  const upTo = newestFirst.find(({ from, readAt }) => from === peerId && !readAt)?.seq;

  useEffect(() => {
    if (upTo && isOnTop && isInForeground) send?.({ type: 'message.read', from: peerId, upTo });
  }, [send, peerId, upTo, isOnTop, isInForeground]);
}
