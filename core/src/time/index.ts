import { TZDate } from '@date-fns/tz';
import * as z from 'zod';
import { problem } from '../contract';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** What a clock on the wall shows: YYYY-MM-DD and HH:mm. */
export interface WallClock {
  day: string;
  time: string;
}

export function toWallClock(instant: string | Date, zone: string): WallClock {
  const local = new TZDate(new Date(instant), zone).toISOString();
  return { day: local.slice(0, 10), time: local.slice(11, 16) };
}

export function fromWallClock({ day, time }: WallClock, zone: string): string {
  const [year = NaN, month = NaN, date = NaN] = day.split('-').map(Number);
  const [hours = NaN, minutes = NaN] = time.split(':').map(Number);
  return new Date(+new TZDate(year, month - 1, date, hours, minutes, zone)).toISOString();
}

/** The calendar date at that instant in that zone. */
export function dayIn(instant: string | Date, zone: string): string {
  return toWallClock(instant, zone).day;
}

export function shiftDay(day: string, days: number): string {
  return new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);
}

export function daysBetween(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

function isTimeZone(name: string): boolean {
  try {
    // Newer engines also take bare offsets, which know nothing of summer time.
    return /^[A-Za-z]/.test(
      new Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions().timeZone,
    );
  } catch {
    return false;
  }
}

export const timeZone = z.string().trim().max(64).refine(isTimeZone, problem('unknown_time_zone'));
