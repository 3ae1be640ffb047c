import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback, Screen } from '@/components';
import { SiteForm } from './SiteForm';
import { useSite } from './SiteRow';

export function EditSiteScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useSite(id);
  if (query.data) return <SiteForm site={query.data} />;
  return (
    <Screen title={t('sites.edit.title')}>
      <QueryFallback query={query} />
    </Screen>
  );
}
