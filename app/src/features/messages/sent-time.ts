import { toWallClock } from '@dive/core/time';
import { deviceZone, formatDay, today } from '@/lib/dates';

/** "07:30" for today; "13 Mar, 07:30" before that, with the year when it is not this one. */
export function formatSentAt(instant: string, { withTime = true } = {}): string {
  const { day, time } = toWallClock(instant, deviceZone());
  if (day === today()) return time;
  const date = formatDay(day, day.slice(0, 4) === today().slice(0, 4) ? 'dayShortMonth' : 'date');
  return withTime ? `${date}, ${time}` : date;
}
