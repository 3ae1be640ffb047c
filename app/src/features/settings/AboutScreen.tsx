import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Card, Row, Screen, Text } from '@/components';
import { Logo } from '@/components/Logo';

const CREDITS = [
  { id: 'geonames', name: 'GeoNames', url: 'https://www.geonames.org/about.html' },
  { id: 'osm', name: 'OpenStreetMap', url: 'https://www.openstreetmap.org/copyright' },
  {
    id: 'naturalEarth',
    name: 'Natural Earth',
    url: 'https://www.naturalearthdata.com/about/terms-of-use/',
  },
  { id: 'countries', name: 'mledoze/countries', url: 'https://github.com/mledoze/countries' },
  { id: 'libheif', name: 'libheif', url: 'https://github.com/strukturag/libheif' },
  { id: 'pdfjs', name: 'PDF.js', url: 'https://github.com/mozilla/pdf.js' },
] as const;

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  const version = Constants.expoConfig?.version;
  return (
    <Screen title={t('settings.about.title')}>
      <Card>
        <Row
          leading={<Logo />}
          title={t('common.appName')}
          caption={version && t('settings.about.version', { version })}
        />
      </Card>
      <Card title={t('settings.about.safety')}>
        <Text>{t('settings.about.toolsOnly')}</Text>
        <Text>{t('settings.about.guidanceOnly')}</Text>
        <Text>{t('settings.about.ranks')}</Text>
      </Card>
      <Card title={t('settings.about.credits')}>
        {CREDITS.map(({ id, name, url }) => (
          <Row
            key={id}
            icon="external-link"
            title={name}
            caption={t(`settings.about.${id}`)}
            onPress={() => Linking.openURL(url)}
          />
        ))}
        <Text variant="caption">{t('settings.translated')}</Text>
      </Card>
    </Screen>
  );
}
