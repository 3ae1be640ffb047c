import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components';

export function MessagesScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen tabRoot title={t('common.tabs.messages')}>
      {null}
    </Screen>
  );
}
