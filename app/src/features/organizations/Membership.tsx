import { organizationRoutes as routes } from '@dive/core/organizations';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, Row } from '@/components';
import { call, useAction } from '@/lib/api';
import { confirm } from '@/stores/confirmation';
import { useUserId } from '@/stores/session';
import { ORGANIZATION_READS as refreshes, type OrganizationProps } from './queries';

export function JoinButton({ organization: { id, invitedAs } }: OrganizationProps): ReactNode {
  const { t } = useTranslation();
  const join = useAction({ write: () => call(routes.join, { params: { id } }), refreshes });
  // Accepting the invitation joins too.
  if (invitedAs) return null;
  return <Button compact label={t('organizations.join')} busy={join.busy} onPress={join.run} />;
}

export function LeaveRow({ organization: { id, name, role } }: OrganizationProps): ReactNode {
  const { t } = useTranslation();
  const userId = useUserId() ?? '';
  const leave = useAction({
    write: () => call(routes.removeMember, { params: { id, userId } }),
    refreshes,
  });

  async function askToLeave(): Promise<void> {
    const question = {
      title: t('organizations.leave.title', { name }),
      message: t(`organizations.leave.${role === 'member' ? 'member' : 'representative'}`),
      confirmLabel: t('organizations.leave.action'),
    };
    if (await confirm(question)) leave.run();
  }

  return (
    <Row icon="log-out" tone="muted" title={t('organizations.leave.action')} onPress={askToLeave} />
  );
}

export function InvitationCard({ organization: { id, invitedAs } }: OrganizationProps): ReactNode {
  const { t } = useTranslation();
  const userId = useUserId() ?? '';
  const accept = useAction({ write: () => call(routes.accept, { params: { id } }), refreshes });
  const decline = useAction({
    write: () => call(routes.removeInvitation, { params: { id, userId } }),
    refreshes,
  });
  if (!invitedAs) return null;
  return (
    <Card highlighted>
      <Row
        icon="mail"
        title={t(`organizations.invitedAs.${invitedAs}`)}
        caption={t(`organizations.rights.${invitedAs}`)}
      />
      <View className="flex-row flex-wrap gap-2">
        <Button
          compact
          className="grow"
          variant="outline"
          label={t('organizations.decline')}
          busy={decline.busy}
          onPress={decline.run}
        />
        <Button
          compact
          className="grow"
          label={t('organizations.accept')}
          busy={accept.busy}
          onPress={accept.run}
        />
      </View>
    </Card>
  );
}
