import { accountRoutes, type Session, type User } from '@dive/core/accounts';
import type { UseQueryResult } from '@tanstack/react-query';
import { Platform } from 'react-native';
import { unregisterDevice } from '@/features/notifications/device';
import { removeCopies } from '@/features/files/temporary-copies';
import { call, needsSignIn, queryClient, routeKey, useRouteQuery } from '@/lib/api';
import { clearCache } from '@/lib/api/cache';
import {
  expireSession,
  keepCredentials,
  SECRET_NAME,
  storedCredentials,
  useSession,
  type Credentials,
} from '@/stores/session';

/** The signed-in user's own record; no data for a guest. */
export function useMe(): UseQueryResult<User> {
  return useRouteQuery(accountRoutes.me, {}, { offline: true });
}

/** Starts using a session, and hands back to whatever asked for the sign-in. */
async function switchTo(credentials: Credentials, user?: User): Promise<void> {
  const { credentials: previous, prompt } = useSession.getState();
  await keepCredentials(credentials);
  // What a guest saw stays on show while it reloads, so that no open form is unmounted.
  if (previous && previous.userId !== credentials.userId) await clearCache();
  else void queryClient.cancelQueries().then(() => queryClient.invalidateQueries());
  queryClient.setQueryData(routeKey(accountRoutes.me, {}), user);
  prompt?.settle(true);
}

export function adoptSession({ token, user }: Session): Promise<void> {
  return switchTo({ token, userId: user.id }, user);
}

/** Forgets the account on this device. */
export async function forgetSession(): Promise<void> {
  await keepCredentials(null);
  await clearCache();
}

/** Signing out of the device must work offline too, so the server's answer is not awaited. */
export async function signOut(): Promise<void> {
  unregisterDevice();
  call(accountRoutes.signOut, {}).catch(() => undefined);
  await forgetSession();
  await removeCopies();
}

/** For a request that ends this session on the server. If it fails, the diver stays signed in. */
export async function endingSession(request: () => Promise<void>): Promise<void> {
  useSession.setState({ ending: true });
  try {
    await request();
    await forgetSession();
    await removeCopies();
  } catch (error) {
    if (needsSignIn(error)) expireSession();
    throw error;
  } finally {
    useSession.setState({ ending: false });
  }
}

/** An e-mail link opens in another tab, and the tab with the open form takes its session from there. */
export function followOtherTabs(): (() => void) | undefined {
  if (Platform.OS !== 'web') return undefined;
  async function follow({ key }: StorageEvent): Promise<void> {
    if (key !== SECRET_NAME) return;
    const stored = await storedCredentials();
    if (stored?.token === useSession.getState().credentials?.token) return;
    await (stored ? switchTo(stored) : forgetSession());
  }
  window.addEventListener('storage', follow);
  return () => window.removeEventListener('storage', follow);
}
