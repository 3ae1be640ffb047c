import { organizationRoutes } from '@dive/core/organizations';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, QueryFallback } from '@/components';
import { usePagedQuery } from '@/lib/api';
import { afterSignIn } from '@/stores/session';
import { OrganizationGroup } from './OrganizationGroup';

export function OrganizationsSection(): ReactNode {
  const { t } = useTranslation();
  const mine = usePagedQuery(organizationRoutes.mine, { query: {} }, { offline: true });
  const all = usePagedQuery(organizationRoutes.search, { query: {} });
  const create = {
    label: t('organizations.create'),
    onPress: afterSignIn(() => router.push('/organization/new')),
  };
  if (all.query.data && all.items.length === 0) {
    return (
      <EmptyState
        icon="flag"
        title={t('organizations.none')}
        message={t('organizations.noneHint')}
        action={create}
      />
    );
  }
  return (
    <>
      <OrganizationGroup label={t('organizations.mine')} paged={mine} />
      <Button variant="outline" icon="plus" className="mt-1" {...create} />
      <OrganizationGroup label={t('organizations.all')} paged={all} />
      {!all.query.data && <QueryFallback query={all.query} />}
    </>
  );
}
