import { accountRoutes, signInInput } from '@dive/core/accounts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components';
import { call } from '@/lib/api';
import { useWriteForm } from '@/lib/use-write-form';
import { PasswordField } from './fields';
import { adoptSession } from './session';
import { SlowSubmit } from './SlowSubmit';
import { useKeepTyped, useTyped } from './typed';

export function PasswordForm(): ReactNode {
  const { t } = useTranslation();
  const { email, password } = useTyped.getState();
  const form = useWriteForm({
    schema: signInInput,
    defaultValues: { email, password },
    write: (body, signal) => call(accountRoutes.signIn, { body }, { signal }).then(adoptSession),
  });
  useKeepTyped(form);
  return (
    <>
      <TextField
        control={form.control}
        name="email"
        label={t('accounts.emailOrUsername')}
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('accounts.password')}
        onSubmitEditing={form.submit}
      />
      <SlowSubmit form={form} label={t('common.signIn')} />
    </>
  );
}
