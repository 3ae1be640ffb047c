import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components';

export function CalculatorsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen tabRoot title={t('common.tabs.calculators')}>
      {null}
    </Screen>
  );
}
