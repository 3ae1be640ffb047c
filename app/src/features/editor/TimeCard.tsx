import { daysBetween, fromWallClock, shiftDay } from '@dive/core/time';
import { useRef, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components';
import { formatInstant, formatZone } from '@/lib/dates';
import { joinFacts } from '@/lib/join-facts';
import { SearchPicker } from '../places/SearchPicker';
import { ClockField } from './ClockField';
import { isComplete, isDay, type Clock } from './form-values';
import type { ActivityForm } from './use-activity-form';

/** What the organizer's own clock shows then, where that differs. */
function ownTime(clock: Clock, zone: string): string | null {
  if (!isComplete(clock)) return null;
  const instant = fromWallClock(clock, zone);
  const own = formatInstant(instant);
  return own === formatInstant(instant, zone) ? null : own;
}

export function TimeCard({ form }: { form: ActivityForm }): ReactNode {
  const { control, getValues, setValue, formState } = form;
  const { t } = useTranslation();
  const { field: zone, fieldState } = useController({ control, name: 'timeZone' });
  const time = ownTime(useWatch({ control, name: 'startAt' }), zone.value);
  const lastStart = useRef(getValues('startAt').day);

  /** The end follows the start, so that a postponed weekend is still two days long. */
  function moveEnd(start: string | null): void {
    // A browser's field passes through years such as 0002 while it is typed in.
    if (!isDay(start)) return;
    const end = getValues('endAt');
    const before = lastStart.current;
    lastStart.current = start;
    const days = isDay(end.day) ? Math.max(daysBetween(before ?? start, end.day), 0) : 0;
    setValue(
      'endAt',
      { ...end, day: shiftDay(start, days) },
      { shouldValidate: formState.isSubmitted },
    );
  }

  return (
    <Card title={t('editor.when')}>
      <ClockField
        control={control}
        name="startAt"
        hint={time ? t('editor.yourTime', { time }) : undefined}
        onDayChange={moveEnd}
      />
      <ClockField control={control} name="endAt" />
      <SearchPicker
        label={t('editor.timeZone')}
        hint={t('editor.timeZoneHint')}
        error={fieldState.error?.message}
        value={formatZone(zone.value)}
        prompt={t('editor.zoneSearch')}
        finds={['places']}
        captionOf={({ area, timeZone }) => joinFacts(formatZone(timeZone), area)}
        onChoose={({ place }) => place && zone.onChange(place.timeZone)}
      />
    </Card>
  );
}
