import { text } from '@dive/core/contract';
import * as z from 'zod';
import { createDeviceStore } from '@/stores/device-store';
import { search, where } from './search';

const RECENTS_KEPT = 6;

const recent = z.object({ where: where.nullable(), text: text(100) });
type Recent = z.output<typeof recent>;

/** What Discover remembers beside the search itself. None of it leaves the device. */
export const useMemory = createDeviceStore(
  'discover.memory',
  z.object({
    recents: z.array(recent).catch([]),
    lastPlace: where.nullable().catch(null),
    lastLoaded: search.nullable().catch(null),
    /** The map has shown the device's position, so any view of it could give that away. */
    hasLocated: z.boolean().catch(false),
  }),
);

export const recentLabel = (entry: Recent): string => entry.where?.label ?? entry.text;

export function remember(entry: Recent): void {
  useMemory.setState(({ recents, lastPlace }) => ({
    lastPlace: entry.where ?? lastPlace,
    recents: [entry, ...recents.filter((other) => recentLabel(other) !== recentLabel(entry))].slice(
      0,
      RECENTS_KEPT,
    ),
  }));
}
