import { create } from 'zustand';

interface ConnectionState {
  /** The device has a network. Without one, writes are disabled. */
  connected: boolean;
  /** The last request was answered. Without that, a write may still be tried. */
  reachable: boolean;
}

export const useConnection = create<ConnectionState>(() => ({ connected: true, reachable: true }));

export const isOnline = ({ connected, reachable }: ConnectionState): boolean =>
  connected && reachable;

export function useIsOnline(): boolean {
  return useConnection(isOnline);
}
