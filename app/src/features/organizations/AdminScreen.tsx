import { organizationPath, organizationRoutes } from '@dive/core/organizations';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Card, DeleteButton, Row, Screen } from '@/components';
import { call, useAction } from '@/lib/api';
import { showToast } from '@/stores/toast';
import { Invitations } from './Invitations';
import { OwnersOnly } from './OwnersOnly';
import { ORGANIZATION_READS, type OrganizationProps } from './queries';
import { Team } from './Team';

function DeleteOrganization({ organization: { id, name } }: OrganizationProps): ReactNode {
  const { t } = useTranslation();

  const remove = useAction({
    write: () => call(organizationRoutes.remove, { params: { id } }),
    refreshes: ORGANIZATION_READS,
    onDone() {
      showToast(t('organizations.delete.done', { name }));
      if (router.canDismiss()) router.dismissAll();
      else router.replace('/community');
    },
  });
  return (
    <DeleteButton
      label={t('organizations.delete.action')}
      title={t('organizations.delete.title', { name })}
      message={t('organizations.delete.message')}
      busy={remove.busy}
      onConfirmed={remove.run}
    />
  );
}

export function AdminScreen(): ReactNode {
  const { t } = useTranslation();
  const title = t('organizations.admin.title');
  return (
    <OwnersOnly title={title}>
      {(organization) => (
        <Screen title={title}>
          <Card>
            <Row
              leading={<Avatar name={organization.name} imageUrl={organization.logoUrl} />}
              title={organization.name}
              caption={t('organizations.form.edit')}
              onPress={() => router.push(`${organizationPath(organization.id)}/edit`)}
            />
          </Card>
          <Team organization={organization} />
          <Invitations organization={organization} />
          <DeleteOrganization organization={organization} />
        </Screen>
      )}
    </OwnersOnly>
  );
}
