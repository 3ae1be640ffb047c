import {
  newInvitation,
  organizationRoutes as routes,
  REPRESENTATIVE_ROLES,
} from '@dive/core/organizations';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, ChoiceField, IconButton, ShowMore, SubmitButton, TextField } from '@/components';
import { DiverRow } from '@/features/friends/DiverRow';
import { call, useAction } from '@/lib/api';
import { useWriteForm } from '@/lib/use-write-form';
import { showToast } from '@/stores/toast';
import { useTeamList, type OrganizationProps } from './queries';

export function Invitations({ organization: { id } }: OrganizationProps): ReactNode {
  const { t } = useTranslation();
  const open = useTeamList('invitations', id);
  const refreshes = [routes.invitations];
  const form = useWriteForm({
    schema: newInvitation,
    defaultValues: { username: '', role: 'editor' },
    write: (body, signal) => call(routes.invite, { params: { id }, body }, { signal }),
    refreshes,
    onDone(): void {
      form.reset();
      showToast(t('organizations.admin.sent'));
    },
  });
  const role = useWatch({ control: form.control, name: 'role' }) ?? 'editor';
  const withdraw = useAction({
    write: (userId: string) => call(routes.removeInvitation, { params: { id, userId } }),
    refreshes,
  });
  return (
    <Card title={t('organizations.admin.invite')}>
      <TextField
        control={form.control}
        name="username"
        label={t('organizations.admin.username')}
        hint={t('organizations.admin.usernameHint')}
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={form.submit}
      />
      <ChoiceField
        control={form.control}
        name="role"
        label={t('organizations.admin.role')}
        hint={t(`organizations.rights.${role}`)}
        options={REPRESENTATIVE_ROLES.map((value) => ({
          value,
          label: t(`organizations.roles.${value}`),
        }))}
      />
      <SubmitButton form={form} label={t('organizations.admin.send')} />
      {open.items.map((diver) => (
        <DiverRow
          key={diver.id}
          diver={diver}
          caption={t('organizations.admin.awaiting', {
            role: t(`organizations.roles.${diver.role}`),
          })}
          trailing={
            <IconButton
              icon="x"
              label={t('organizations.admin.withdraw', { name: diver.displayName })}
              onPress={() => withdraw.run(diver.id)}
            />
          }
        />
      ))}
      <ShowMore query={open.query} />
    </Card>
  );
}
