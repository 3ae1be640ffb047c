import { SPOKEN_LANGUAGE_NAMES } from '@dive/core/profile';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Row, Screen, Segmented, Text } from '@/components';
import { useUserId } from '@/stores/session';
import { useSettings } from '@/stores/settings';
import { chooseTheme } from './account-theme';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { theme, language } = useSettings();
  const isSignedIn = useUserId() !== undefined;
  const themes = (['system', 'light', 'dark'] as const).map((value) => ({
    value,
    label: t(`settings.themes.${value}`),
  }));
  const languages = [
    { value: 'system', label: t('settings.deviceLanguage') },
    { value: 'en', label: SPOKEN_LANGUAGE_NAMES.en },
    { value: 'es', label: SPOKEN_LANGUAGE_NAMES.es },
  ] as const;
  return (
    <Screen title={t('settings.title')}>
      <Card title={t('settings.theme')}>
        <Segmented options={themes} value={theme} onChange={chooseTheme} />
      </Card>
      <Card title={t('settings.language')}>
        <Segmented
          options={languages}
          value={language}
          onChange={(chosen) => useSettings.setState({ language: chosen })}
        />
        <Text variant="caption">{t('settings.translated')}</Text>
      </Card>
      <Card>
        {isSignedIn && (
          <>
            <Row
              icon="user"
              title={t('accounts.account')}
              onPress={() => router.push('/settings/account')}
            />
            <Row
              icon="bell"
              title={t('settings.notifications')}
              onPress={() => router.push('/settings/notifications')}
            />
            <Row
              icon="slash"
              title={t('settings.blocked')}
              onPress={() => router.push('/settings/blocked')}
            />
          </>
        )}
        <Row
          icon="info"
          title={t('settings.about.title')}
          onPress={() => router.push('/settings/about')}
        />
      </Card>
    </Screen>
  );
}
