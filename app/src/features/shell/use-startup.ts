import { SplashScreen } from 'expo-router';
import { useEffect, useState } from 'react';
import { removeCopies } from '@/features/files/temporary-copies';
import { restoreCache, runCache } from '@/lib/api/cache';
import { keepAppOnDevice } from '@/lib/app-shell';
import { restoreDeviceStores } from '@/stores/device-store';
import { restoreSession } from '@/stores/session';
import { loadFonts } from '@/theme/fonts';

/** True once the device's own data is read. Nothing here waits for the server, or stops a start. */
export function useStartup(): boolean {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    void Promise.allSettled([
      loadFonts(),
      restoreDeviceStores(),
      removeCopies(),
      restoreSession().then(restoreCache),
    ]).then(() => setIsReady(true));
  }, []);

  useEffect(() => {
    if (!isReady) return;
    SplashScreen.hide();
    keepAppOnDevice();
    return runCache();
  }, [isReady]);

  return isReady;
}
