import { accountRoutes, signUpInput } from '@dive/core/accounts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components';
import { call } from '@/lib/api';
import { useWriteForm } from '@/lib/use-write-form';
import { NameFields, PasswordField, VERBATIM } from './fields';
import { adoptSession } from './session';
import { SlowSubmit } from './SlowSubmit';
import { useKeepTyped, useTyped } from './typed';

export function SignUpForm(): ReactNode {
  const { t } = useTranslation();
  const { displayName, username, email, password } = useTyped.getState();
  const form = useWriteForm({
    schema: signUpInput,
    defaultValues: { displayName, username, email, password },
    write: (body, signal) => call(accountRoutes.signUp, { body }, { signal }).then(adoptSession),
  });
  useKeepTyped(form);
  const verbatim = { ...VERBATIM, control: form.control };
  return (
    <>
      <NameFields control={form.control} />
      <TextField
        {...verbatim}
        name="email"
        label={t('accounts.email')}
        inputMode="email"
        autoComplete="email"
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('accounts.password')}
        hint={t('accounts.passwordHint')}
        autoComplete="new-password"
        onSubmitEditing={form.submit}
      />
      <SlowSubmit form={form} label={t('accounts.signUp')} />
    </>
  );
}
