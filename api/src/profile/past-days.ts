import { Refusal } from '@dive/core/contract';
import { dayIn } from '@dive/core/time';

// The diver's zone is not known, so today is the latest date that it is anywhere.
const EARLIEST_ZONE = 'Pacific/Kiritimati';

export function requirePast(now: string, field: string, day: string | null | undefined): void {
  if (day && day > dayIn(now, EARLIEST_ZONE)) {
    throw new Refusal(422, 'profile_date_in_future', { field });
  }
}
