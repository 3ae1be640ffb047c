import { lastDayOf, type Plan } from '@dive/core/activities';
import { DAY_MS, dayIn, daysBetween, toWallClock } from '@dive/core/time';
import type { TFunction } from 'i18next';
import { deviceZone, formatDay, formatInstant, formatZone } from '@/lib/dates';
import { joinFacts } from '@/lib/join-facts';

type Dates = Pick<Plan, 'startAt' | 'endAt' | 'timeZone'>;

const isWithinADay = ({ startAt, endAt }: Dates): boolean =>
  Date.parse(endAt) - Date.parse(startAt) < DAY_MS;

/** "Sat 13 March, 07:30 – 14:00", in the place's zone. The end names its day when that differs. */
export function wordDates(dates: Dates, beforeEndDay = ' '): string {
  const { startAt, endAt, timeZone } = dates;
  const start = formatInstant(startAt, timeZone);
  if (!isWithinADay(dates)) return `${start} –${beforeEndDay}${formatInstant(endAt, timeZone)}`;
  const end = toWallClock(endAt, timeZone);
  const isOvernight = end.day !== dayIn(startAt, timeZone);
  return `${start} – ${isOvernight ? `${formatDay(end.day, 'weekday')} ` : ''}${end.time}`;
}

/** The viewer's own clock at that instant, or nothing where it agrees with the place's. */
function viewerClock(instant: string, timeZone: string): string | undefined {
  const [there, here] = [toWallClock(instant, timeZone), toWallClock(instant, deviceZone())];
  if (here.day !== there.day) return formatInstant(instant);
  return here.time === there.time ? undefined : here.time;
}

export function wordZone(t: TFunction, timeZone: string): string {
  return t('registrations.when.zone', { zone: formatZone(timeZone).replace(/.*\//, '') });
}

/** "8 days · Cairo time · starts 06:30 your time". */
export function wordDatesCaption(t: TFunction, dates: Dates): string {
  const days = daysBetween(dayIn(dates.startAt, dates.timeZone), lastDayOf(dates)) + 1;
  const time = viewerClock(dates.startAt, dates.timeZone);
  return joinFacts(
    !isWithinADay(dates) && t('activities.days', { count: days }),
    wordZone(t, dates.timeZone),
    time && t('registrations.when.yours', { time }),
  );
}
