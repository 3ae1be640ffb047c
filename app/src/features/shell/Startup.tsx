import { SplashScreen, useGlobalSearchParams, usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { prefetchResults } from '@/features/discover/results';
import { takeOverLink } from '@/features/discover/use-search-link';
import { removeCopies } from '@/features/files/temporary-copies';
import { restoreCache, runCache } from '@/lib/api/cache';
import { keepAppOnDevice } from '@/lib/app-shell';
import { restoreDeviceStores } from '@/stores/device-store';
import { restoreSession } from '@/stores/session';
import { loadFonts } from '@/theme/fonts';

/** Apart from `Startup`, which would otherwise render again for each new address. */
function Restore({ onDone }: { onDone(): void }): null {
  const opensDiscover = usePathname() === '/';
  const params = useGlobalSearchParams();

  const askAhead = useEffectEvent(() => {
    if (!opensDiscover) return;
    takeOverLink(params);
    prefetchResults();
  });
  const finish = useEffectEvent(onDone);

  useEffect(() => {
    const fonts = loadFonts();
    const data = Promise.allSettled([restoreDeviceStores(), restoreSession().then(restoreCache)]);
    void Promise.allSettled([fonts, removeCopies(), data.then(() => askAhead())]).then(() =>
      finish(),
    );
  }, []);

  return null;
}

/** Shows the app once the device's own data is read. Nothing here waits for the server, or stops a start. */
export function Startup({ children }: { children: ReactNode }): ReactNode {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (!isReady) return;
    SplashScreen.hide();
    keepAppOnDevice();
    return runCache();
  }, [isReady]);

  return isReady ? children : <Restore onDone={() => setIsReady(true)} />;
}
