import { organizationRoutes, type Member } from '@dive/core/organizations';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, IconButton, PagedList, Screen, SignedInOnly } from '@/components';
import { DiverRow } from '@/features/friends/DiverRow';
import { call, useAction, usePagedQuery } from '@/lib/api';
import { joinFacts } from '@/lib/join-facts';
import { confirm } from '@/stores/confirmation';
import { showToast } from '@/stores/toast';
import { ORGANIZATION_READS, useOrganization } from './queries';

function RemoveButton({ orgId, member }: { orgId: string; member: Member }): ReactNode {
  const { t } = useTranslation();
  const remove = useAction({
    write: ({ id }: Member) =>
      call(organizationRoutes.removeMember, { params: { id: orgId, userId: id } }),
    refreshes: ORGANIZATION_READS,
    // The row may show another member by now.
    onDone: (_, removed) =>
      showToast(t('organizations.removeMember.done', { name: removed.displayName })),
  });
  const name = member.displayName;
  const action = t('organizations.removeMember.action');

  async function askToRemove(): Promise<void> {
    const question = {
      title: t('organizations.removeMember.title', { name }),
      message: t('organizations.removeMember.message'),
      confirmLabel: action,
    };
    if (await confirm(question)) remove.run(member);
  }

  return <IconButton icon="user-minus" label={`${action}: ${name}`} onPress={askToRemove} />;
}

export function MembersScreen(): ReactNode {
  const { t } = useTranslation();
  const { id, organization } = useOrganization();
  const isOwner = organization?.role === 'owner';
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
                trailing={
                  isOwner && member.role === 'member' && <RemoveButton orgId={id} member={member} />
                }
              />
            </Card>
          )}
          empty={null}
        />
      </SignedInOnly>
    </Screen>
  );
}
