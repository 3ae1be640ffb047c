import { accountRoutes, THEMES, type Theme, type User } from '@dive/core/accounts';
import { profileRoutes } from '@dive/core/profile';
import * as z from 'zod';
import { call, refresh } from '@/lib/api';
import { i18n } from '@/lib/i18n';
import { createDeviceStore } from '@/stores/device-store';
import { useSession } from '@/stores/session';
import { useSettings } from '@/stores/settings';
import { showToast } from '@/stores/toast';

/** The account's theme as this device last saw it, which tells a change made elsewhere. */
const lastSeen = createDeviceStore(
  'account-theme',
  z.object({ userId: z.string().catch(''), theme: z.enum(THEMES).catch('system') }),
);

let saving: Promise<unknown> = Promise.resolve();

/** Takes effect at once, offline and for a guest too. */
export function chooseTheme(theme: Theme): void {
  useSettings.setState({ theme });
  if (!useSession.getState().credentials) return;
  saving = saving
    .then(() => call(profileRoutes.update, { body: { theme } }))
    .then(() => {
      lastSeen.setState({ theme });
      return refresh(accountRoutes.me);
    })
    .catch(() => showToast(i18n.t('settings.themeOnDevice')));
}

/** An account's theme wins, but one that never had a theme takes the guest's choice. */
export function followAccountTheme({ id, theme }: Pick<User, 'id' | 'theme'>): void {
  const seen = lastSeen.getState();
  const onDevice = useSettings.getState().theme;
  if (seen.userId === id && seen.theme === theme) return;
  lastSeen.setState({ userId: id, theme });
  if (seen.userId !== id && theme === 'system' && onDevice !== seen.theme) chooseTheme(onDevice);
  else useSettings.setState({ theme });
}
