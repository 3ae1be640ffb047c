import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Field, Picker, Text } from '@/components';
import type { ClockName } from './form-values';
import type { ActivityForm } from './use-activity-form';

interface ClockFieldProps {
  control: ActivityForm['control'];
  name: ClockName;
  hint?: string;
  /** The date may stay empty, and the time is asked only once there is one. */
  optional?: boolean;
  onDayChange?(day: string | null): void;
}

/** A date and a time side by side, with one error for both. */
export function ClockField(props: ClockFieldProps): ReactNode {
  const { control, name, hint, optional, onDayChange } = props;
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  const { day, time } = value;
  const [dayLabel, timeLabel] = [t(`editor.${name}.day`), t(`editor.${name}.time`)];
  const note = fieldState.error?.message ?? hint;
  return (
    // Focusable, so that a browser scrolls to it when it is refused.
    <View ref={ref} tabIndex={-1} className="gap-1.5">
      <View className="flex-row flex-wrap items-end gap-2">
        <Field label={dayLabel} basis={160}>
          <Picker
            mode="date"
            label={dayLabel}
            value={day}
            optional={optional}
            invalid={fieldState.invalid}
            onChange={(chosen) => {
              onChange({ day: chosen, time });
              onDayChange?.(chosen);
            }}
          />
        </Field>
        {(day !== null || !optional) && (
          <Field label={timeLabel} basis={144}>
            <Picker
              mode="time"
              label={timeLabel}
              value={time}
              invalid={fieldState.invalid}
              onChange={(chosen) => onChange({ day, time: chosen })}
            />
          </Field>
        )}
      </View>
      {note !== undefined && (
        <Text variant="caption" {...(fieldState.invalid && { tone: 'red', role: 'alert' })}>
          {note}
        </Text>
      )}
    </View>
  );
}
