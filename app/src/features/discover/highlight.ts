import type { ActivityCard } from '@dive/core/activities';
import type { Marker } from '@dive/core/discover';
import { contains } from '@dive/core/geo';
import { create } from 'zustand';

interface Highlight {
  /** The card and the marker that the pointer or the keyboard is on. */
  card: ActivityCard | null;
  marker: Marker | null;
  /** The pin or stack whose cards are open. */
  opened: Marker | null;
}

/** Apart from the screen's state, so that a moving pointer redraws only what it lights up. */
export const useHighlight = create<Highlight>(() => ({ card: null, marker: null, opened: null }));

export function standsFor(marker: Marker, activity: ActivityCard): boolean {
  return marker.kind === 'pin'
    ? marker.id === activity.id
    : marker.activityCount > 0 && contains(marker.bounds, activity);
}
