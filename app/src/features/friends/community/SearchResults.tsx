import { diverRoutes } from '@dive/core/friends';
import { organizationRoutes } from '@dive/core/organizations';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, EmptyState, PagedList, SectionLabel } from '@/components';
import { usePagedQuery } from '@/lib/api';
import { useDebounced } from '@/lib/use-debounced';
import { OrganizationGroup } from '../../organizations/OrganizationGroup';
import { StandingRow } from '../StandingRow';

export function SearchResults({ term }: { term: string }): ReactNode {
  const { t } = useTranslation();
  const q = useDebounced(term);
  const paged = usePagedQuery(diverRoutes.search, { query: { q } }, { keepPrevious: true });
  const organizations = usePagedQuery(
    organizationRoutes.search,
    { query: { q, limit: 3 } },
    { keepPrevious: true },
  );
  const hasOrganizations = organizations.items.length > 0;
  return (
    <PagedList
      paged={paged}
      header={
        hasOrganizations && (
          <>
            <OrganizationGroup label={t('organizations.title')} paged={organizations} />
            {paged.items.length > 0 && <SectionLabel>{t('organizations.divers')}</SectionLabel>}
          </>
        )
      }
      render={(diver) => (
        <Card>
          <StandingRow mixed diver={diver} />
        </Card>
      )}
      empty={
        !hasOrganizations &&
        !organizations.query.isLoading && (
          <EmptyState
            icon="search"
            title={t('friends.search.none', { q })}
            message={t('friends.search.hint')}
          />
        )
      }
    />
  );
}
