import { dayIn, MINUTE_MS, toWallClock } from '@dive/core/time';
import { format } from 'date-fns/format';
import { formatDistanceToNow } from 'date-fns/formatDistanceToNow';
import { formatDistanceToNowStrict } from 'date-fns/formatDistanceToNowStrict';
import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';
import { getCalendars } from 'expo-localization';
import { currentLanguage } from './i18n';

const LOCALES = { en: enGB, es };

/** date-fns patterns, by what they show. */
const PATTERNS = {
  weekday: { en: 'EEE', es: 'EEE' },
  dayOfMonth: { en: 'd', es: 'd' },
  shortMonth: { en: 'MMM', es: 'MMM' },
  month: { en: 'MMMM', es: 'MMMM' },
  dayShortMonth: { en: 'd MMM', es: 'd MMM' },
  dayMonth: { en: 'd MMMM', es: "d 'de' MMMM" },
  weekdayDayMonth: { en: 'EEE d MMMM', es: "EEE d 'de' MMMM" },
  date: { en: 'd MMMM yyyy', es: "d 'de' MMMM 'de' yyyy" },
  weekdayDate: { en: 'EEE d MMMM yyyy', es: "EEE d 'de' MMMM 'de' yyyy" },
};
type DayStyle = keyof typeof PATTERNS;

export function deviceZone(): string {
  return getCalendars()[0]?.timeZone ?? 'UTC';
}

export function today(zone = deviceZone()): string {
  return dayIn(new Date(), zone);
}

/** Words a calendar date, YYYY-MM-DD. */
export function formatDay(day: string, style: DayStyle = 'date'): string {
  const language = currentLanguage();
  return format(new Date(`${day}T12:00:00`), PATTERNS[style][language], {
    locale: LOCALES[language],
  });
}

/** "13 – 20 March", "28 March – 2 April", or one day alone. */
export function formatDayRange(from: string, to: string, style: DayStyle = 'dayMonth'): string {
  if (from === to) return formatDay(from, style);
  const inOneMonth = from.slice(0, 7) === to.slice(0, 7);
  return `${formatDay(from, inOneMonth ? 'dayOfMonth' : style)} – ${formatDay(to, style)}`;
}

/** "Sat 13 March, 07:30" in that zone, with the year when it is not this one. */
export function formatInstant(instant: string, zone = deviceZone()): string {
  const { day, time } = toWallClock(instant, zone);
  const isThisYear = day.slice(0, 4) === today(zone).slice(0, 4);
  return `${formatDay(day, isThisYear ? 'weekdayDayMonth' : 'weekdayDate')}, ${time}`;
}

/** "2 days ago" or "in 4 days". */
export function formatFromNow(instant: string | number): string {
  const date = new Date(instant);
  // Nothing redraws the text each second, so seconds are not counted.
  const isClose = Math.abs(date.getTime() - Date.now()) < MINUTE_MS;
  return (isClose ? formatDistanceToNow : formatDistanceToNowStrict)(date, {
    addSuffix: true,
    locale: LOCALES[currentLanguage()],
  });
}

/** A zone's name in words. The open sea's zones carry the opposite of their offset's sign. */
export function formatZone(zone: string): string {
  return zone.replace('Etc/GMT+', 'UTC−').replace('Etc/GMT-', 'UTC+').replaceAll('_', ' ');
}
