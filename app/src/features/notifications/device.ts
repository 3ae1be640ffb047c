import { DEVICE_PLATFORMS, notificationRoutes } from '@dive/core/notifications';
import { Platform } from 'react-native';
import * as z from 'zod';
import { call } from '@/lib/api';
import { randomId } from '@/lib/random-id';
import { createDeviceStore } from '@/stores/device-store';

// With no push vendor to issue a token, the app makes its own.
const useDevice = createDeviceStore('device', z.object({ token: z.string().catch('') }));

/** Runs whenever the socket signs in, so one that fails is made up for. */
export function registerDevice(): void {
  const token = useDevice.getState().token || randomId();
  const platform = DEVICE_PLATFORMS.find((known) => known === Platform.OS) ?? 'web';
  useDevice.setState({ token });
  call(notificationRoutes.registerDevice, { body: { token, platform } }).catch(() => undefined);
}

/** A failure is harmless: the server also drops a token with its session. */
export function unregisterDevice(): void {
  const { token } = useDevice.getState();
  if (!token) return;
  useDevice.setState({ token: '' });
  call(notificationRoutes.unregisterDevice, { params: { token } }).catch(() => undefined);
}
