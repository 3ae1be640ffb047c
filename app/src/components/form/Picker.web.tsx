import type { ReactNode } from 'react';
import { FONT, useScheme } from '@/theme';
import type { PickerProps } from './picker-props';

export function Picker({ mode, label, value, onChange, invalid }: PickerProps): ReactNode {
  return (
    <input
      type={mode}
      aria-label={label}
      aria-invalid={invalid}
      max={mode === 'date' ? '2200-12-31' : undefined}
      value={value ?? ''}
      onChange={(event) => onChange(event.target.value || null)}
      className={`h-12 w-full min-w-0 rounded-2xl border bg-card px-3.5 text-base text-title ${invalid ? 'border-red' : 'border-line'}`}
      style={{ fontFamily: FONT.regular, colorScheme: useScheme() }}
    />
  );
}
