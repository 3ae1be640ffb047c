import { organizationRoutes } from '@dive/core/organizations';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, PagedList, Screen, SignedInOnly } from '@/components';
import { DiverRow } from '@/features/friends/DiverRow';
import { usePagedQuery } from '@/lib/api';
import { joinFacts } from '@/lib/join-facts';

export function MembersScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const paged = usePagedQuery(organizationRoutes.members, { params: { id }, query: { limit: 50 } });
  const title = t('organizations.members');
  return (
    <Screen scroll={false} title={title}>
      <SignedInOnly icon="users" title={title} message={t('problems.members_only')}>
        <PagedList
          paged={paged}
          render={(member) => (
            <Card>
              <DiverRow
                diver={member}
                caption={joinFacts(`@${member.username}`, t(`organizations.roles.${member.role}`))}
              />
            </Card>
          )}
          empty={null}
        />
      </SignedInOnly>
    </Screen>
  );
}
