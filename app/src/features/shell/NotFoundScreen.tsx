import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NotFound, Screen } from '@/components';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.appName')}>
      <NotFound />
    </Screen>
  );
}
