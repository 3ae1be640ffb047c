import { Refusal } from '@dive/core/contract';
import { latestDay } from '@dive/core/time';

export function requirePast(now: string, field: string, day: string | null | undefined): void {
  if (day && day > latestDay(now)) {
    throw new Refusal(422, 'profile_date_in_future', { field });
  }
}
