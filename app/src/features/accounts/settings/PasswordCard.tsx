import { accountRoutes, passwordChange, type AccountStatus } from '@dive/core/accounts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, SubmitButton } from '@/components';
import { call, refresh } from '@/lib/api';
import { useWriteForm } from '@/lib/use-write-form';
import { showToast } from '@/stores/toast';
import { PasswordField } from '../fields';

export function PasswordCard({ status }: { status: AccountStatus }): ReactNode {
  const { t } = useTranslation();
  const form = useWriteForm({
    schema: passwordChange,
    defaultValues: { currentPassword: '', password: '' },
    // Also after a refusal: the time in which no current password is needed may have run out.
    write: (body) =>
      call(accountRoutes.changePassword, { body }).finally(
        () => void refresh(accountRoutes.status),
      ),
    onDone() {
      form.reset();
      showToast(t('accounts.change.done'));
    },
  });
  return (
    <Card title={t('accounts.password')}>
      {status.needsCurrentPassword && (
        <PasswordField
          control={form.control}
          name="currentPassword"
          label={t('accounts.change.current')}
          onSubmitEditing={() => form.setFocus('password')}
        />
      )}
      <PasswordField
        control={form.control}
        name="password"
        label={t('accounts.change.new')}
        hint={t('accounts.change.hint')}
        autoComplete="new-password"
        onSubmitEditing={form.submit}
      />
      <SubmitButton
        form={form}
        label={t(status.hasPassword ? 'accounts.change.submit' : 'accounts.change.set')}
      />
    </Card>
  );
}
