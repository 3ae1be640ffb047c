import { activityRoutes, type Activity } from '@dive/core/activities';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, QueryFallback, Screen, SignedInOnly } from '@/components';
import { useRouteQuery } from '@/lib/api';
import { goBack } from '@/lib/navigation';
import { Editor } from './Editor';

export function EditActivityScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRouteQuery(activityRoutes.get, { params: { id } }, { staleTime: 0 });
  // Held here, since signing in again empties the cache and must not take the form with it.
  const [saved, setSaved] = useState<Activity>();
  if (saved) return <Editor saved={saved} />;

  const activity = query.isFetching || query.error ? undefined : query.data;
  const isOpen = activity?.status === 'draft' || activity?.status === 'published';
  if (activity?.canManage && isOpen) setSaved(activity);
  return (
    <Screen title={t('editor.edit')}>
      <SignedInOnly icon="edit-2" title={t('editor.edit')} message={t('editor.signIn')}>
        {activity ? (
          <EmptyState
            icon="lock"
            title={t('editor.locked')}
            message={t(activity.canManage ? 'problems.activity_closed' : 'editor.notOrganizer')}
            action={{ label: t('common.notFound.action'), onPress: goBack }}
          />
        ) : (
          <QueryFallback query={query} />
        )}
      </SignedInOnly>
    </Screen>
  );
}
