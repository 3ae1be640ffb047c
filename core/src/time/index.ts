import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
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

// Intl and date-fns-tz, not @date-fns/tz: that one needs polyfills on Hermes.
const clocks = new Map<string, Intl.DateTimeFormat>();

function clockIn(zone: string): Intl.DateTimeFormat {
  const clock =
    clocks.get(zone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone: zone,
      hourCycle: 'h23',
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
  clocks.set(zone, clock);
  return clock;
}

export function toWallClock(instant: string | Date, zone: string): WallClock {
  const shown = clockIn(zone).format(new Date(instant));
  const [month, date, year, hours, minutes] = shown.match(/\d+/g) ?? [];
  return { day: `${year}-${month}-${date}`, time: `${hours}:${minutes}` };
}

export function fromWallClock({ day, time }: WallClock, zone: string): string {
  return fromZonedTime(`${day}T${time}:00`, zone).toISOString();
}

/** The calendar date at that instant in that zone. */
export function dayIn(instant: string | Date, zone: string): string {
  return toWallClock(instant, zone).day;
}

export function shiftDay(day: string, days: number): string {
  return addMs(day, days * DAY_MS).slice(0, 10);
}

export function daysBetween(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

function engineName(zone: string): string {
  try {
    return new Intl.DateTimeFormat('en', { timeZone: zone }).resolvedOptions().timeZone;
  } catch {
    return '';
  }
}

/** Mends the letter case only: an engine may swap a zone's name for an older one. */
function inProperCase(zone: string): string {
  const known = engineName(zone);
  return known.toLowerCase() === zone.toLowerCase() ? known : zone;
}

export const timeZone = z
  .string()
  .trim()
  .max(64)
  .overwrite(inProperCase)
  // Newer engines also take bare offsets, which know nothing of summer time.
  .refine((zone) => /^[A-Za-z]/.test(engineName(zone)), problem('unknown_time_zone'));

/** The latest date that it is anywhere: "today" for a diver whose zone is not known. */
export const latestDay = (now: string): string => dayIn(now, 'Pacific/Kiritimati');

export function addMs(instant: string, ms: number): string {
  return new Date(Date.parse(instant) + ms).toISOString();
}
