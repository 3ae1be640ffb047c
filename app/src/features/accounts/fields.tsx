import { useState, type ReactNode } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Field, Icon, Input, TextField, type Bound, type InputProps } from '@/components';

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

/** A password is typed once, so it can be shown to check it. */
export function PasswordField<Values extends FieldValues, Valid>(
  props: Bound<Values, Valid> & Pick<InputProps, 'autoComplete' | 'onSubmitEditing'>,
): ReactNode {
  const { control, name, label, hint, autoComplete = 'current-password', onSubmitEditing } = props;
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  const [isShown, setIsShown] = useState(false);
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <View>
        <Input
          {...VERBATIM}
          ref={ref}
          label={label}
          value={value}
          onChangeText={onChange}
          onBlur={onBlur}
          invalid={fieldState.invalid}
          secureTextEntry={!isShown}
          autoComplete={autoComplete}
          onSubmitEditing={onSubmitEditing}
          contentStyle={{ paddingRight: 48 }}
        />
        <Pressable
          role="button"
          aria-label={t(isShown ? 'accounts.hideTyped' : 'accounts.showTyped')}
          onPress={() => setIsShown(!isShown)}
          className="absolute inset-y-0 right-0 w-12 items-center justify-center rounded-2xl active:opacity-70"
        >
          <Icon name={isShown ? 'eye-off' : 'eye'} tone="muted" />
        </Pressable>
      </View>
    </Field>
  );
}
