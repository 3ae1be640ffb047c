import { diverRoutes } from '@dive/core/friends';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, EmptyState, PagedList } from '@/components';
import { usePagedQuery } from '@/lib/api';
import { useDebounced } from '@/lib/use-debounced';
import { StandingRow } from '../StandingRow';

export function SearchResults({ term }: { term: string }): ReactNode {
  const { t } = useTranslation();
  const q = useDebounced(term);
  const paged = usePagedQuery(diverRoutes.search, { query: { q } }, { keepPrevious: true });
  return (
    <PagedList
      paged={paged}
      render={(diver) => (
        <Card>
          <StandingRow mixed diver={diver} />
        </Card>
      )}
      empty={
        <EmptyState
          icon="search"
          title={t('friends.search.none', { q })}
          message={t('friends.search.hint')}
        />
      }
    />
  );
}
