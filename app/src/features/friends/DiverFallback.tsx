import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, QueryFallback } from '@/components';
import { hasStatus } from '@/lib/api';
import { goBack } from '@/lib/navigation';

/** Stands in for a diver. A block, a suspension and a wrong name all read the same. */
export function DiverFallback({ query }: { query: UseQueryResult }): ReactNode {
  const { t } = useTranslation();
  if (!hasStatus(query.error, 404)) return <QueryFallback query={query} />;
  return (
    <EmptyState
      icon="user-x"
      title={t('friends.unreachable.title')}
      message={t('friends.unreachable.message')}
      action={{ label: t('common.notFound.action'), onPress: goBack }}
    />
  );
}
