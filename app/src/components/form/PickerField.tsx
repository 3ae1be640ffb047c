import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Field, type Bound } from './Field';
import { Picker } from './Picker';
import type { PickerProps } from './picker-props';

/** A date or a time of day. The form gets YYYY-MM-DD, HH:mm or null. */
export function PickerField<Values extends FieldValues, Valid>(
  props: Bound<Values, Valid> & Pick<PickerProps, 'mode' | 'optional'>,
): ReactNode {
  const { control, name, mode, optional, ...labels } = props;
  const { field, fieldState } = useController({ control, name });
  return (
    <Field {...labels} error={fieldState.error?.message}>
      <Picker
        mode={mode}
        label={labels.label}
        optional={optional}
        value={field.value ?? null}
        onChange={field.onChange}
        invalid={fieldState.invalid}
      />
    </Field>
  );
}
