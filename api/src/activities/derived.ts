import { lastDayOf } from '@dive/core/activities';
import { dayIn } from '@dive/core/time';
import { eq } from 'drizzle-orm';
import { forgetWords } from '../discover/forget-words';
import { OFFSHORE_KM } from '../places/time-zone';
import { nearestPlace } from '../places/towns';
import type { Db } from '../platform/database';
import { searchText } from '../platform/search-text';
import { activities, type ActivityRow } from './tables';

// Discover keeps it in B-tree entries, which hold 2,704 bytes, and one emoji can spell out to 50 letters.
const MAX_SEARCH_TEXT = 2000;

type Source = Pick<
  ActivityRow,
  'title' | 'placeName' | 'startAt' | 'endAt' | 'timeZone' | 'lat' | 'lon'
>;

/** The columns that follow from others. Store them with every insert and edit. */
export function derivedColumns(
  source: Source,
): Pick<ActivityRow, 'startOn' | 'endOn' | 'searchText' | 'country'> {
  const { title, placeName, startAt, endAt, timeZone } = source;
  return {
    startOn: dayIn(startAt, timeZone),
    endOn: lastDayOf({ endAt, timeZone }),
    searchText: searchText(`${title} ${placeName}`).slice(0, MAX_SEARCH_TEXT),
    country: nearestPlace(source, OFFSHORE_KM)?.country ?? null,
  };
}

/** Writes a change with what follows from it, and lets searches forget words that it drops. */
export async function storeEdit(
  tx: Db,
  before: ActivityRow,
  changes: Partial<ActivityRow>,
): Promise<void> {
  const after = { ...before, ...changes };
  await tx
    .update(activities)
    .set({ ...changes, ...derivedColumns(after) })
    .where(eq(activities.id, before.id));
  if (after.title !== before.title || after.placeName !== before.placeName)
    await forgetWords(tx, before.searchText);
}
