import { dayIn } from '../time';
import type { ActivityCard } from './schemas';
import type { Plan } from './standing';

/** Registration is possible only while `open`. */
export type Phase = 'draft' | 'open' | 'closed' | 'inProgress' | 'cancelled' | 'finished';

export function phaseOf(
  activity: Pick<ActivityCard, 'status' | 'startAt' | 'endAt' | 'regDeadline'>,
  now: string,
): Phase {
  const { status, startAt, endAt, regDeadline } = activity;
  if (status !== 'published') return status;
  if (now >= endAt) return 'finished';
  if (now >= startAt) return 'inProgress';
  return regDeadline && now > regDeadline ? 'closed' : 'open';
}

/** Whether its registrations and pairs can no longer change. */
export const isOver = (phase: Phase): boolean => phase === 'cancelled' || phase === 'finished';

/** The last calendar day at the place. One that ends at midnight does not reach into the next. */
export function lastDayOf({ endAt, timeZone }: Pick<Plan, 'endAt' | 'timeZone'>): string {
  return dayIn(new Date(Date.parse(endAt) - 1), timeZone);
}

type PlanChange = 'dates' | 'place';

const FIELDS_OF_CHANGE: Record<PlanChange, (keyof Plan)[]> = {
  dates: ['startAt', 'endAt', 'timeZone'],
  place: ['placeName', 'lat', 'lon', 'siteId', 'meetingNote'],
};

export function planChanges(before: Plan, after: Plan): PlanChange[] {
  return (['dates', 'place'] as const).filter((change) =>
    FIELDS_OF_CHANGE[change].some((field) => before[field] !== after[field]),
  );
}
