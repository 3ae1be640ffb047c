import {
  activityChanges,
  scheduleRules,
  type Activity,
  type ActivityChanges,
} from '@dive/core/activities';
import { day, problem } from '@dive/core/contract';
import type { Position } from '@dive/core/geo';
import type { Site } from '@dive/core/sites';
import { fromWallClock, toWallClock, type WallClock } from '@dive/core/time';
import * as z from 'zod';
import { changedValues } from '@/lib/changed-values';
import { deviceZone } from '@/lib/dates';

/** A date and a time as the pickers hold them: either may be empty. */
export type Clock = { [Part in keyof WallClock]: string | null };

const CLOCK_FIELDS = ['startAt', 'endAt', 'regDeadline'] as const;
export type ClockName = (typeof CLOCK_FIELDS)[number];

export const isDay = (entered: string | null): entered is string => day.safeParse(entered).success;

export function isComplete(clock: Clock): clock is WallClock {
  return isDay(clock.day) && clock.time !== null;
}

const isSame = (one: unknown, other: unknown): boolean =>
  JSON.stringify(one) === JSON.stringify(other);

const dayAndTime = problem('day_and_time_required');
const clock = z.custom<Clock>((value) => isComplete(value as Clock), dayAndTime);

const entries = activityChanges
  .required()
  .omit({ lat: true, lon: true, cancelReason: true })
  .extend({
    status: z.enum(['draft', 'published']),
    position: z.custom<Position | null>().refine(Boolean, problem('place_required')),
    startAt: clock,
    endAt: clock,
    regDeadline: z.custom<Clock>().refine((given) => !given.day || isComplete(given), dayAndTime),
  });

export type FormValues = z.input<typeof entries>;
export type ActivityInput = Omit<z.output<typeof entries>, ClockName | 'position'> &
  Position & { startAt: string; endAt: string; regDeadline: string | null };

/** Turns the form's entries into what the server takes. `saved` is the activity being edited. */
export function activityForm(saved?: Activity): z.ZodType<ActivityInput, FormValues> {
  return entries
    .transform(({ position, ...values }, context) => {
      function instantOf(name: ClockName): string | null {
        const entered = values[name];
        if (!isComplete(entered)) return null;
        // An untouched time keeps its instant: its seconds, and its side of a repeated hour.
        const candidates = [saved?.[name], fromWallClock(entered, values.timeZone)];
        const instant = candidates.find(
          (one) => one && isSame(toWallClock(one, values.timeZone), entered),
        );
        if (!instant) {
          const skipped = problem('time_skipped', { field: name, values: { time: entered.time } });
          context.issues.push({ code: 'custom', input: entered, ...skipped });
        }
        return instant ?? null;
      }
      const [startAt, endAt, regDeadline] = CLOCK_FIELDS.map(instantOf);
      return { ...values, ...position, startAt, endAt, regDeadline } as ActivityInput;
    })
    .pipe(z.custom<ActivityInput>().check(...scheduleRules));
}

/** Only what was edited is sent, so that a co-organizer's other changes stand. */
export function changesTo(saved: Activity, input: ActivityInput): ActivityChanges {
  const changes = changedValues(input, saved);
  const hasMoved = 'lat' in changes || 'lon' in changes;
  // Without a zone, the server would take the new position's, whatever the form showed.
  return hasMoved
    ? { ...changes, lat: input.lat, lon: input.lon, timeZone: input.timeZone }
    : changes;
}

const NO_DEADLINE: Clock = { day: null, time: '18:00' };

/** What a new activity's address already says. */
export interface Start {
  site?: Site;
  orgId?: string;
}

export function blankValues({ site, orgId }: Start = {}): Partial<FormValues> {
  return {
    status: 'draft',
    type: 'dive',
    orgId: orgId || null,
    title: '',
    description: '',
    plannedDepthM: null,
    siteId: site?.id ?? null,
    position: site ? { lat: site.lat, lon: site.lon } : null,
    placeName: site?.name ?? '',
    meetingNote: '',
    timeZone: deviceZone(),
    startAt: { day: null, time: '09:00' },
    endAt: { day: null, time: '13:00' },
    capacity: undefined,
    priceText: '',
    regMode: 'auto',
    regDeadline: NO_DEADLINE,
    minCertRank: null,
    minDives: null,
    requiredDocKinds: [],
  };
}

export function valuesOf(activity: Activity): FormValues {
  const { lat, lon, startAt, endAt, regDeadline, timeZone } = activity;
  return {
    ...activity,
    status: activity.status === 'draft' ? 'draft' : 'published',
    position: { lat, lon },
    startAt: toWallClock(startAt, timeZone),
    endAt: toWallClock(endAt, timeZone),
    regDeadline: regDeadline ? toWallClock(regDeadline, timeZone) : NO_DEADLINE,
  };
}
