import { accountRoutes, type Session, type User } from '@dive/core/accounts';
import type { UseQueryResult } from '@tanstack/react-query';
import { unregisterDevice } from '@/features/notifications/device';
import { removeCopies } from '@/features/files/temporary-copies';
import { call, queryClient, routeKey, useRouteQuery } from '@/lib/api';
import { clearCache } from '@/lib/api/cache';
import { keepCredentials, useSession } from '@/stores/session';

/** The signed-in user's own record; no data for a guest. */
export function useMe(): UseQueryResult<User> {
  return useRouteQuery(accountRoutes.me, {}, { offline: true });
}

/** Starts using a session, and hands back to whatever asked for the sign-in. */
export async function adoptSession({ token, user }: Session): Promise<void> {
  const { credentials: previous, prompt } = useSession.getState();
  await keepCredentials({ token, userId: user.id });
  // What a guest saw stays on show while it reloads, so that no open form is unmounted.
  if (previous && previous.userId !== user.id) await clearCache();
  else void queryClient.cancelQueries().then(() => queryClient.invalidateQueries());
  queryClient.setQueryData(routeKey(accountRoutes.me, {}), user);
  prompt?.settle(true);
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
