import { day } from '@dive/core/contract';
import { shiftDay } from '@dive/core/time';
import * as z from 'zod';
import { formatDay, formatDayRange, today } from '@/lib/dates';
import { i18n } from '@/lib/i18n';

/** Kept by name, so that "Next 7 days" still means that after a restart. */
export const DATE_PRESETS = ['weekend', 'next7', 'next30'] as const;

const dayRange = z.object({ from: day, to: day }).refine(({ from, to }) => from <= to);
export type DayRange = z.output<typeof dayRange>;

export const dateChoice = z.union([z.enum(DATE_PRESETS), dayRange]);
export type DateChoice = z.output<typeof dateChoice>;

/** The days that a choice covers, both ends included. */
export function daysOf(choice: DateChoice, now = today()): DayRange {
  if (typeof choice !== 'string') return choice;
  if (choice !== 'weekend') return { from: now, to: shiftDay(now, choice === 'next7' ? 6 : 29) };
  const toSunday = (7 - new Date(now).getUTCDay()) % 7;
  return { from: shiftDay(now, Math.max(0, toSunday - 1)), to: shiftDay(now, toSunday) };
}

/** The whole month that lies so many months after that day's. */
export function monthAfter(now: string, months: number): DayRange {
  const start = new Date(now);
  const dayOf = (month: number, date: number): string =>
    new Date(Date.UTC(start.getUTCFullYear(), start.getUTCMonth() + month, date))
      .toISOString()
      .slice(0, 10);
  return { from: dayOf(months, 1), to: dayOf(months + 1, 0) };
}

/** 1–7, 8–14, 15–21, and the rest of the month. */
export function weeksOf(month: DayRange): DayRange[] {
  return [0, 7, 14, 21].map((offset) => ({
    from: shiftDay(month.from, offset),
    to: offset === 21 ? month.to : shiftDay(month.from, offset + 6),
  }));
}

export function wordDates(choice: DateChoice): string {
  if (typeof choice === 'string') return i18n.t(`discover.dates.${choice}`);
  const { from, to } = choice;
  const [firstYear, lastYear] = [from.slice(0, 4), to.slice(0, 4)];
  if (firstYear !== lastYear)
    return `${formatDay(from, 'dayShortMonth')} ${firstYear} – ${formatDay(to, 'dayShortMonth')} ${lastYear}`;
  const days = formatDayRange(from, to, 'dayShortMonth');
  return today().startsWith(lastYear) ? days : `${days} ${lastYear}`;
}
