import type { Position } from '@dive/core/geo';
import { placeRoutes } from '@dive/core/places';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { call } from '@/lib/api';
import { beforeSubmit } from '@/lib/use-write-form';
import type { ActivityForm } from './use-activity-form';

export const AS_EDIT = { shouldDirty: true, shouldValidate: true };

const isSameSpot = (one: Position | null, other: Position | null): boolean =>
  one?.lat === other?.lat && one?.lon === other?.lon;

/**
 * Has the time zone, and an empty name, follow the meeting point. A zone that the organizer chose
 * stands until the point moves into another. `savedAt` is where a saved activity's zone belongs.
 */
export function usePlaceDetails(form: ActivityForm, savedAt: Position | null): void {
  const { control, getValues, setValue } = form;
  const position = useWatch({ control, name: 'position' });
  const settledAt = useRef(savedAt);

  const settle = useEffectEvent(async function lookUp(): Promise<void> {
    const [from, to] = [settledAt.current, getValues('position')];
    if (!to || isSameSpot(from, to)) return;
    const [before, after] = await Promise.all([
      from && call(placeRoutes.locate, { query: from }),
      call(placeRoutes.locate, { query: to }),
    ]);
    if (from !== settledAt.current || !isSameSpot(to, getValues('position'))) return lookUp();
    settledAt.current = to;
    if (after.timeZone !== before?.timeZone) setValue('timeZone', after.timeZone);
    if (after.placeName && !getValues('placeName')) setValue('placeName', after.placeName, AS_EDIT);
  });

  // A look-up that fails here is made again before saving, which then shows why.
  useEffect(() => void settle().catch(() => {}), [position]);
  useEffect(() => beforeSubmit(control, () => settle()), [control]);
}
