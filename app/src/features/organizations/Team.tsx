import {
  organizationRoutes as routes,
  ROLES,
  type Member,
  type Role,
} from '@dive/core/organizations';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  IconButton,
  QueryFallback,
  Row,
  Sheet,
  ShowMore,
  Text,
  type IconName,
} from '@/components';
import { DiverRow } from '@/features/friends/DiverRow';
import { call, useAction } from '@/lib/api';
import { goBack } from '@/lib/navigation';
import { confirm } from '@/stores/confirmation';
import { useUserId } from '@/stores/session';
import { showToast } from '@/stores/toast';
import { ORGANIZATION_READS, useTeamList, type OrganizationProps } from './queries';

const ICONS: Record<Role, IconName> = { owner: 'key', editor: 'edit-2', member: 'user-minus' };

/** A representative who is removed stays a member. */
function RoleMenu({ orgId, diver }: { orgId: string; diver: Member }): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const isMe = useUserId() === diver.id;
  const name = diver.displayName;
  const setRole = useAction({
    write: (role: Role) =>
      call(routes.setRole, { params: { id: orgId, userId: diver.id }, body: { role } }),
    refreshes: ORGANIZATION_READS,
    onDone(_, role) {
      showToast(t(`organizations.admin.made.${role}`, { name }));
      // This screen is for owners.
      if (isMe) goBack();
    },
  });

  async function choose(role: Role): Promise<void> {
    setOpen(false);
    const question = {
      title: isMe
        ? t('organizations.admin.stepDown')
        : t(`organizations.admin.make.${role}`, { name }),
      message: t(isMe ? 'organizations.admin.stepDownMessage' : `organizations.rights.${role}`),
      confirmLabel: t(`organizations.admin.actions.${role}`),
    };
    if (await confirm(question)) setRole.run(role);
  }

  return (
    <>
      <IconButton
        icon="more-horizontal"
        label={`${t('organizations.admin.changeRole')}: ${name}`}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} onClose={() => setOpen(false)} title={name}>
        {ROLES.filter((role) => role !== diver.role).map((role) => (
          <Row
            key={role}
            icon={ICONS[role]}
            tone={role === 'member' ? 'red' : 'accent'}
            title={t(`organizations.admin.actions.${role}`)}
            caption={t(`organizations.rights.${role}`)}
            onPress={() => choose(role)}
          />
        ))}
      </Sheet>
    </>
  );
}

export function Team({ organization: { id } }: OrganizationProps): ReactNode {
  const { t } = useTranslation();
  const team = useTeamList('representatives', id);
  const owners = team.items.filter(({ role }) => role === 'owner');
  const soleOwner = owners.length === 1 && !team.query.hasNextPage ? owners[0] : undefined;
  return (
    <Card title={t('organizations.representatives')}>
      {!team.query.data && <QueryFallback query={team.query} />}
      {team.items.map((diver) => (
        <DiverRow
          key={diver.id}
          diver={diver}
          caption={t(`organizations.roles.${diver.role}`)}
          trailing={diver !== soleOwner && <RoleMenu orgId={id} diver={diver} />}
        />
      ))}
      <ShowMore query={team.query} />
      {soleOwner && <Text variant="caption">{t('organizations.admin.handOver')}</Text>}
    </Card>
  );
}
