import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Field, Input } from '@/components';
import { useEntries } from './entries';
import type { InputState } from './use-inputs';

export function InputGrid({ fields }: { fields: InputState[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-3">
      {fields.map(({ name, entry, text, error, optional }) => {
        const label = t(`gas.inputs.${name}`);
        return (
          <Field key={name} label={label} error={error} basis={130}>
            <Input
              label={label}
              inputMode="decimal"
              maxLength={8}
              selectTextOnFocus
              placeholder={optional ? t('gas.optional') : undefined}
              value={text}
              invalid={Boolean(error)}
              onChangeText={(typed) => useEntries.setState({ [entry]: typed })}
            />
          </Field>
        );
      })}
    </View>
  );
}
