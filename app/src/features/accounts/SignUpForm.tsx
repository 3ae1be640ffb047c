import { accountRoutes, signUpInput } from '@dive/core/accounts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components';
import { call } from '@/lib/api';
import { useWriteForm } from '@/lib/use-write-form';
import { adoptSession } from './session';
import { SlowSubmit } from './SlowSubmit';

export function SignUpForm(): ReactNode {
  const { t } = useTranslation();
  const form = useWriteForm({
    schema: signUpInput,
    defaultValues: { displayName: '', username: '', email: '', password: '' },
    write: (body, signal) => call(accountRoutes.signUp, { body }, { signal }).then(adoptSession),
  });
  const verbatim = { control: form.control, autoCapitalize: 'none', autoCorrect: false } as const;
  return (
    <>
      <TextField
        control={form.control}
        name="displayName"
        label={t('accounts.displayName')}
        autoComplete="name"
      />
      <TextField
        {...verbatim}
        name="username"
        label={t('accounts.username')}
        hint={t('accounts.usernameHint')}
        autoComplete="username"
      />
      <TextField
        {...verbatim}
        name="email"
        label={t('accounts.email')}
        inputMode="email"
        autoComplete="email"
      />
      <TextField
        {...verbatim}
        name="password"
        label={t('accounts.password')}
        hint={t('accounts.passwordHint')}
        secureTextEntry
        autoComplete="new-password"
        onSubmitEditing={form.submit}
      />
      <SlowSubmit form={form} label={t('accounts.signUp')} />
    </>
  );
}
