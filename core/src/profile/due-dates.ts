import { shiftDay } from '../time';

export const REMINDER_DAYS = 30;

type DueState = 'fine' | 'soon' | 'past';

interface Serviced {
  lastServiceOn?: string | null;
  serviceIntervalMonths?: number | null;
}

/** The same day of another month, or that month's last day where it is shorter. */
export function shiftMonths(day: string, months: number): string {
  const date = new Date(day);
  const [year, month] = [date.getUTCFullYear(), date.getUTCMonth() + months];
  const shifted = Math.min(Date.UTC(year, month, date.getUTCDate()), Date.UTC(year, month + 1, 0));
  return new Date(shifted).toISOString().slice(0, 10);
}

export function nextServiceOn({ lastServiceOn, serviceIntervalMonths }: Serviced): string | null {
  return lastServiceOn && serviceIntervalMonths
    ? shiftMonths(lastServiceOn, serviceIntervalMonths)
    : null;
}

export function reminderOn(dueOn: string): string {
  return shiftDay(dueOn, -REMINDER_DAYS);
}

/** Soon starts 30 days or one calendar month before the date, whichever is earlier. */
export function dueState(dueOn: string, today: string): DueState {
  if (today > dueOn) return 'past';
  return today >= reminderOn(dueOn) || today >= shiftMonths(dueOn, -1) ? 'soon' : 'fine';
}
