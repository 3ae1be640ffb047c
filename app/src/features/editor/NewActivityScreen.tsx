import { siteRoutes, type Site } from '@dive/core/sites';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, Skeleton } from '@/components';
import { useRouteQuery } from '@/lib/api';
import { Editor } from './Editor';

export function NewActivityScreen(): ReactNode {
  const { t } = useTranslation();
  const { siteId: id = '', orgId } = useLocalSearchParams<{ siteId?: string; orgId?: string }>();
  const query = useRouteQuery(siteRoutes.get, { params: { id } }, { enabled: id !== '' });
  // Held here, since signing in empties the cache and must not take the form with it.
  const [start, setStart] = useState<{ site?: Site }>();
  if (start) return <Editor site={start.site} orgId={orgId} />;
  if (!query.isLoading) setStart({ site: query.data });
  return (
    <Screen title={t('editor.new')}>
      <Skeleton />
    </Screen>
  );
}
