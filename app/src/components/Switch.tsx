import type { ReactNode } from 'react';
import { Switch as PaperSwitch } from 'react-native-paper';

interface SwitchProps {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

export function Switch({ label, value, onChange, disabled }: SwitchProps): ReactNode {
  return (
    <PaperSwitch
      aria-label={label}
      value={value}
      onValueChange={onChange}
      disabled={disabled}
      hitSlop={12}
    />
  );
}
