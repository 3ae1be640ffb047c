import { daysBetween } from '@dive/core/time';
import { formatDay, today } from '@/lib/dates';

/** A past day's month. Beyond eleven months that would read as a recent one, so it is the year. */
export function monthOrYear(day: string, style: 'month' | 'shortMonth'): string {
  return daysBetween(day, today()) < 330 ? formatDay(day, style) : day.slice(0, 4);
}
