import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Row, Screen, Text } from '@/components';
import { Bell } from '@/features/notifications/Bell';

const CALCULATORS = [
  { name: 'bestMix', path: 'best-mix', icon: 'target' },
  { name: 'gasCheck', path: 'gas-check', icon: 'check-circle' },
  { name: 'rockBottom', path: 'rock-bottom', icon: 'arrow-up-circle' },
] as const;

export function CalculatorsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen tabRoot title={t('common.tabs.calculators')} actions={<Bell />}>
      {CALCULATORS.map(({ name, path, icon }) => (
        <Card key={name}>
          <Row
            icon={icon}
            title={t(`gas.${name}.title`)}
            caption={t(`gas.${name}.caption`)}
            onPress={() => router.push(`/calculators/${path}`)}
          />
        </Card>
      ))}
      <Text variant="caption">{t('gas.worksOffline')}</Text>
      <Text variant="caption">{t('gas.disclaimer')}</Text>
    </Screen>
  );
}
