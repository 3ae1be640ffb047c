import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components';

export function NotShown({ onRetry }: { onRetry(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-triangle"
      tone="amber"
      title={t('common.errors.notLoaded')}
      message={t('files.notShown')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
