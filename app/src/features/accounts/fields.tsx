import type { ReactNode } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components';

/** For text that a keyboard must not improve. */
export const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

export function NameFields<Values extends FieldValues, Valid>({
  control,
}: {
  control: Control<Values, unknown, Valid>;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        control={control}
        name={'displayName' as Path<Values>}
        label={t('accounts.displayName')}
        autoComplete="name"
      />
      <TextField
        {...VERBATIM}
        control={control}
        name={'username' as Path<Values>}
        label={t('accounts.username')}
        hint={t('accounts.usernameHint')}
        autoComplete="username"
      />
    </>
  );
}
