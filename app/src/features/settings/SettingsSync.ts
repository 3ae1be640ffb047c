import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useMe } from '@/features/accounts/session';
import { followAccountTheme } from './account-theme';

/** Brings the account's theme to this device, and tells a browser the page's language. */
export function SettingsSync(): null {
  const { id, theme } = useMe().data ?? {};
  const { language } = useTranslation().i18n;

  useEffect(() => {
    if (id && theme) followAccountTheme({ id, theme });
  }, [id, theme]);

  useEffect(() => {
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);

  return null;
}
