import { parseDecimal } from '@dive/core/contract';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Field, type Bound } from './Field';
import { GrowingInput } from './GrowingInput';
import { Input, type InputProps } from './Input';

type Props<Values extends FieldValues, Valid> = Bound<Values, Valid> & Omit<InputProps, 'value'>;

export function TextField<Values extends FieldValues, Valid>(
  props: Props<Values, Valid> & { grows?: boolean },
): ReactNode {
  const { control, name, label, hint, className, grows, ...input } = props;
  const Box = grows ? GrowingInput : Input;
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message} className={className}>
      <Box
        ref={ref}
        label={label}
        value={value ?? ''}
        onChangeText={onChange}
        onBlur={onBlur}
        invalid={fieldState.invalid}
        {...input}
      />
    </Field>
  );
}

/** Gives the form a number, null when blank, or NaN for text that is not one. */
export function NumberField<Values extends FieldValues, Valid>(
  props: Props<Values, Valid>,
): ReactNode {
  const { control, name, label, hint, className, ...input } = props;
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  const [typed, setTyped] = useState('');
  const read = (text: string): number | null => (text.trim() === '' ? null : parseDecimal(text));
  // "1," must stay as typed, yet a value that the form sets must show.
  const shown = Object.is(read(typed), value ?? null) ? typed : String(value ?? '');
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message} className={className}>
      <Input
        ref={ref}
        label={label}
        inputMode="decimal"
        value={shown}
        onChangeText={(text) => {
          setTyped(text);
          onChange(read(text));
        }}
        onBlur={onBlur}
        invalid={fieldState.invalid}
        {...input}
      />
    </Field>
  );
}
