import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable, View } from 'react-native';
import { formatDay, today } from '@/lib/dates';
import { useScheme } from '@/theme';
import { Button, IconButton } from '../Button';
import { Icon } from '../Icon';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import type { PickerProps } from './picker-props';

/** The system's own picker, run in UTC so that the device's zone never shifts what was chosen. */
export function Picker({
  mode,
  label,
  value,
  onChange,
  invalid,
  optional,
}: PickerProps): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const isDate = mode === 'date';
  const current = value ?? (isDate ? today() : '09:00');
  const close = (): void => setOpen(false);

  const scheme = useScheme();
  const picker = {
    mode,
    timeZoneName: 'UTC',
    value: new Date(isDate ? `${current}T12:00:00Z` : `2000-01-01T${current}:00Z`),
    onValueChange: (_: unknown, chosen: Date) =>
      onChange(isDate ? chosen.toISOString().slice(0, 10) : chosen.toISOString().slice(11, 16)),
  };
  // As a component, Android's dialog falls back to `value` whenever the screen is redrawn.
  const show = (): void =>
    Platform.OS === 'android' ? DateTimePickerAndroid.open(picker) : setOpen(true);

  const shown = value && isDate ? formatDay(value) : value;
  return (
    <View className="flex-row items-center gap-2">
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={shown ?? undefined}
        onPress={show}
        className={`min-h-12 flex-1 flex-row items-center gap-2 rounded-2xl border bg-card px-4 active:opacity-70 ${invalid ? 'border-red' : 'border-line'}`}
      >
        <Text tone={shown ? 'title' : 'muted'} className="flex-1">
          {shown ?? t('common.form.choose')}
        </Text>
        <Icon name={isDate ? 'calendar' : 'clock'} tone="muted" />
      </Pressable>
      {optional && value ? (
        <IconButton
          icon="x"
          label={t('common.form.clear', { label })}
          onPress={() => onChange(null)}
        />
      ) : null}
      {Platform.OS !== 'android' && (
        <Sheet open={open} onClose={close} title={label}>
          <View className="items-center">
            <DateTimePicker
              {...picker}
              testID="system-picker"
              display={isDate ? 'inline' : 'spinner'}
              themeVariant={scheme}
            />
          </View>
          <Button
            label={t('common.done')}
            onPress={() => {
              onChange(current);
              close();
            }}
          />
        </Sheet>
      )}
    </View>
  );
}
