import {
  organizationRoutes as routes,
  ROLES,
  type Member,
  type Role,
} from '@dive/core/organizations';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Chip, QueryFallback } from '@/components';
import { DiverRow } from '@/features/friends/DiverRow';
import { ShowMore } from '@/features/friends/ShowMore';
import { call, useAction, usePagedQuery } from '@/lib/api';
import { confirm } from '@/stores/confirmation';
import { ORGANIZATION_READS, type OrganizationProps } from './queries';

/** The representatives, each with a choice of role. Choosing Member removes them from the team. */
export function Team({ organization: { id } }: OrganizationProps): ReactNode {
  const { t } = useTranslation();
  const team = usePagedQuery(
    routes.representatives,
    { params: { id }, query: {} },
    { staleTime: 0 },
  );
  const setRole = useAction({
    write: ({ userId, role }: { userId: string; role: Role }) =>
      call(routes.setRole, { params: { id, userId }, body: { role } }),
    refreshes: ORGANIZATION_READS,
  });

  async function choose(diver: Member, role: Role): Promise<void> {
    if (role === diver.role) return;
    const question = {
      title: t(`organizations.admin.make.${role}`, { name: diver.displayName }),
      message: t(`organizations.rights.${role}`),
      confirmLabel: t('organizations.admin.changeRole'),
    };
    if (await confirm(question)) setRole.run({ userId: diver.id, role });
  }

  return (
    <Card title={t('organizations.representatives')}>
      {!team.query.data && <QueryFallback query={team.query} />}
      {team.items.map((diver) => (
        <View key={diver.id} className="gap-1">
          <DiverRow diver={diver} />
          <View
            role="radiogroup"
            aria-label={diver.displayName}
            className="flex-row flex-wrap gap-x-2"
          >
            {ROLES.map((role) => (
              <Chip
                key={role}
                role="radio"
                label={t(`organizations.roles.${role}`)}
                spokenLabel={`${t(`organizations.roles.${role}`)}: ${diver.displayName}`}
                selected={role === diver.role}
                onPress={() => choose(diver, role)}
              />
            ))}
          </View>
        </View>
      ))}
      <ShowMore query={team.query} />
    </Card>
  );
}
