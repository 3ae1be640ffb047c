import { clsx } from 'clsx';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Button, Chip, Field, Picker, Text } from '@/components';
import { formatDay, formatDayRange, today } from '@/lib/dates';
import {
  DATE_PRESETS,
  dateChoice,
  daysOf,
  monthAfter,
  weeksOf,
  type DateChoice,
  type DayRange,
} from '../date-choice';
import { Choices } from './Choices';

const MONTHS_AT_FIRST = 5;
const MONTHS_AT_MOST = 15;

interface DateFilterProps {
  dates: DateChoice | null;
  onChange(dates: DateChoice | null): void;
}

export function DatePresets({ dates, onChange }: DateFilterProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Choices>
      {[null, ...DATE_PRESETS].map((preset) => (
        <Chip
          key={preset}
          role="radio"
          label={t(`discover.dates.${preset ?? 'any'}`)}
          selected={dates === preset}
          onPress={() => onChange(preset)}
        />
      ))}
    </Choices>
  );
}

/** A row for each month, so that any week of the season is one tap. */
export function WeekGrid({ onChange }: Pick<DateFilterProps, 'onChange'>): ReactNode {
  const { t } = useTranslation();
  const [months, setMonths] = useState(MONTHS_AT_FIRST);
  const now = today();

  function cell(range: DayRange, isMonth: boolean): ReactNode {
    const isPast = range.to < now;
    const spoken = isMonth ? formatDay(range.from, 'month') : formatDayRange(range.from, range.to);
    return (
      <Pressable
        key={range.from + range.to}
        role="button"
        aria-label={spoken}
        disabled={isPast}
        onPress={() => onChange(range)}
        className={clsx(
          'min-h-11 flex-1 items-center justify-center rounded-xl active:opacity-70',
          isMonth ? 'bg-soft' : 'border border-line',
          isPast && 'opacity-40',
        )}
      >
        <Text
          variant={isMonth ? 'strong' : 'control'}
          tone={isMonth ? 'accent' : 'text'}
          maxFontSizeMultiplier={1.4}
        >
          {isMonth
            ? formatDay(range.from, 'shortMonth')
            : `${Number(range.from.slice(8))}–${Number(range.to.slice(8))}`}
        </Text>
      </Pressable>
    );
  }

  return (
    <View className="gap-1.5">
      {Array.from({ length: months }, (_, ahead) => monthAfter(now, ahead)).map((month) => (
        <View key={month.from} className="flex-row gap-1.5">
          {cell(month, true)}
          {weeksOf(month).map((week) => cell(week, false))}
        </View>
      ))}
      {months < MONTHS_AT_MOST && (
        <Button
          variant="link"
          label={t('discover.dates.later')}
          onPress={() => setMonths(MONTHS_AT_MOST)}
        />
      )}
    </View>
  );
}

/** One end alone means that day, and an end that crosses the other takes it along. */
export function ExactDates({ dates, onChange }: DateFilterProps): ReactNode {
  const { t } = useTranslation();
  // A browser's field passes through years such as 0002 while it is typed in.
  const [typing, setTyping] = useState<{ end: keyof DayRange; day: string | null }>();
  const range = dates ? daysOf(dates) : undefined;

  function change(end: keyof DayRange, day: string | null): void {
    const wanted = { from: day, to: day, ...range, [end]: day };
    const next =
      dateChoice.safeParse(wanted).data ?? dateChoice.safeParse({ from: day, to: day }).data;
    setTyping(next ? undefined : { end, day });
    if (next) onChange(next);
  }

  return (
    <View className="flex-row flex-wrap gap-3">
      {(['from', 'to'] as const).map((end) => (
        <Field key={end} label={t(`discover.dates.${end}`)} basis={144}>
          <Picker
            mode="date"
            label={t(`discover.dates.${end}`)}
            value={typing?.end === end ? typing.day : (range?.[end] ?? null)}
            onChange={(day) => change(end, day)}
          />
        </Field>
      ))}
    </View>
  );
}
