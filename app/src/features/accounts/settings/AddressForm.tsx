import { accountRoutes, addressChange, type AccountStatus } from '@dive/core/accounts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, SubmitButton, TextField } from '@/components';
import { call, refresh } from '@/lib/api';
import { useWriteForm } from '@/lib/use-write-form';
import { PasswordField, VERBATIM } from '../fields';

export function AddressForm({
  status,
  onClose,
}: {
  status: AccountStatus;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const form = useWriteForm({
    schema: addressChange,
    defaultValues: { email: status.email ?? '', currentPassword: '' },
    write: (body) =>
      call(accountRoutes.changeAddress, { body }).finally(() => refresh(accountRoutes.status)),
    refreshes: [accountRoutes.me],
    onDone: onClose,
  });
  const field = { ...VERBATIM, control: form.control, onSubmitEditing: form.submit };
  return (
    <>
      <TextField
        {...field}
        name="email"
        label={t('accounts.address.new')}
        inputMode="email"
        autoComplete="email"
        autoFocus
      />
      {status.needsCurrentPassword && (
        <PasswordField {...field} name="currentPassword" label={t('accounts.address.password')} />
      )}
      <SubmitButton form={form} label={t('accounts.address.save')} />
      <Button variant="link" label={t('common.cancel')} onPress={onClose} />
    </>
  );
}
