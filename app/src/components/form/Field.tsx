import type { ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { withFontScale } from '../font-scale';
import { Text } from '../Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  className?: string;
}

/** Ties a field to a form. */
export interface Bound<Values extends FieldValues, Valid> extends Omit<FieldProps, 'error'> {
  control: Control<Values, unknown, Valid>;
  name: FieldPath<Values>;
}

/**
 * The label above a control, and its error or hint below. Fields with a `basis` share a wrapping row
 * while each has that width, which grows with the text.
 */
export function Field({
  label,
  hint,
  error,
  className = '',
  basis,
  children,
}: FieldProps & { basis?: number; children: ReactNode }): ReactNode {
  return (
    <View
      className={`gap-1.5 ${className}`}
      style={basis ? { flexGrow: 1, flexShrink: 1, flexBasis: withFontScale(basis) } : undefined}
    >
      <Text variant="control" tone="title">
        {label}
      </Text>
      {children}
      {error ? (
        <Text variant="caption" tone="red" role="alert">
          {error}
        </Text>
      ) : (
        hint !== undefined && <Text variant="caption">{hint}</Text>
      )}
    </View>
  );
}
