import type { Organization } from '@dive/core/organizations';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, QueryFallback, Screen, SignedInOnly } from '@/components';
import { goBack } from '@/lib/navigation';
import { useOrganization } from './queries';

interface OwnersOnlyProps {
  title: string;
  /** Gives the whole screen, for an owner. */
  children(organization: Organization): ReactNode;
}

export function OwnersOnly({ title, children }: OwnersOnlyProps): ReactNode {
  const { t } = useTranslation();
  const { query, organization } = useOrganization();
  if (organization?.role === 'owner') return children(organization);
  const locked = { icon: 'lock', title, message: t('problems.owners_only') } as const;
  return (
    <Screen title={title}>
      <SignedInOnly {...locked}>
        {organization ? (
          <EmptyState
            {...locked}
            action={{ label: t('common.notFound.action'), onPress: goBack }}
          />
        ) : (
          <QueryFallback query={query} />
        )}
      </SignedInOnly>
    </Screen>
  );
}
