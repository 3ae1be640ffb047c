import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components';

export function NobodyYet(): ReactNode {
  const { t } = useTranslation();
  return <EmptyState icon="users" title={t('manage.nobody')} message={t('manage.nobodyHint')} />;
}
