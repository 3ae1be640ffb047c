import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, Field, Input, type Bound } from '@/components';

interface Choices {
  names: string[];
  /** The label of the text box that "Other" opens. */
  typedLabel: string;
  onChosen?(): void;
}

/** One of a list of names, or any other that the diver types. */
export function ListedOrTypedField<Values extends FieldValues, Valid>(
  props: Bound<Values, Valid> & Choices,
): ReactNode {
  const { control, name, names, typedLabel, onChosen, ...labels } = props;
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const [wantsOther, setWantsOther] = useState(false);
  const isTyped = wantsOther || (field.value !== '' && !names.includes(field.value));

  function choose(listed: string): void {
    if (listed ? listed === field.value && !isTyped : isTyped) return;
    setWantsOther(listed === '');
    field.onChange(listed);
    onChosen?.();
  }

  return (
    <Field {...labels} error={fieldState.error?.message}>
      <View role="radiogroup" aria-label={labels.label} className="flex-row flex-wrap gap-x-2">
        {names.map((listed) => (
          <Chip
            key={listed}
            role="radio"
            label={listed}
            selected={!isTyped && listed === field.value}
            onPress={() => choose(listed)}
          />
        ))}
        <Chip
          role="radio"
          label={t('profile.certifications.other')}
          selected={isTyped}
          onPress={() => choose('')}
        />
      </View>
      {isTyped && (
        <Input
          label={typedLabel}
          placeholder={typedLabel}
          value={field.value}
          invalid={fieldState.invalid}
          onChangeText={(text) => {
            setWantsOther(true);
            field.onChange(text);
          }}
        />
      )}
    </Field>
  );
}
