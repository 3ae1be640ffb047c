import DateTimePicker from '@react-native-community/datetimepicker';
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

  const picker = (
    <DateTimePicker
      testID="system-picker"
      mode={mode}
      display={Platform.select({ ios: isDate ? 'inline' : 'spinner', default: 'default' } as const)}
      timeZoneName="UTC"
      themeVariant={useScheme()}
      value={new Date(isDate ? `${current}T12:00:00Z` : `2000-01-01T${current}:00Z`)}
      onDismiss={close}
      onValueChange={(_, chosen) => {
        if (Platform.OS === 'android') close();
        onChange(isDate ? chosen.toISOString().slice(0, 10) : chosen.toISOString().slice(11, 16));
      }}
    />
  );
  const shown = value && isDate ? formatDay(value) : value;
  return (
    <View className="flex-row items-center gap-2">
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={shown ?? undefined}
        onPress={() => setOpen(true)}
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
      {Platform.OS === 'android' ? (
        open && picker
      ) : (
        <Sheet open={open} onClose={close} title={label}>
          <View className="items-center">{picker}</View>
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
