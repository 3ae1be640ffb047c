import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { Chip } from '../Chip';
import { Row } from '../Row';
import type { Option } from '../Segmented';
import { Switch } from '../Switch';
import { Field, type Bound } from './Field';

interface Choices {
  options: readonly Option<string | number | null>[];
  /** The value is then an array. */
  multiple?: boolean;
}

export function ChoiceField<Values extends FieldValues, Valid>(
  props: Bound<Values, Valid> & Choices,
): ReactNode {
  const { control, name, options, multiple, ...labels } = props;
  const { field, fieldState } = useController({ control, name });
  const chosen: unknown[] = multiple ? (field.value ?? []) : [field.value];
  const toggled = (value: unknown): unknown[] =>
    chosen.includes(value) ? chosen.filter((other) => other !== value) : [...chosen, value];
  return (
    <Field {...labels} error={fieldState.error?.message}>
      <View
        role={multiple ? 'group' : 'radiogroup'}
        aria-label={labels.label}
        className="flex-row flex-wrap gap-x-2"
      >
        {options.map(({ value, label }) => (
          <Chip
            key={String(value)}
            role={multiple ? 'checkbox' : 'radio'}
            label={label}
            selected={chosen.includes(value)}
            icon={multiple && chosen.includes(value) ? 'check' : undefined}
            onPress={() => field.onChange(multiple ? toggled(value) : value)}
          />
        ))}
      </View>
    </Field>
  );
}

export function SwitchField<Values extends FieldValues, Valid>({
  control,
  name,
  label,
  hint,
}: Bound<Values, Valid>): ReactNode {
  const { field } = useController({ control, name });
  return (
    <Row
      title={label}
      caption={hint}
      trailing={<Switch label={label} value={Boolean(field.value)} onChange={field.onChange} />}
    />
  );
}
