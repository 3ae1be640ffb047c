import { dayIn } from '@dive/core/time';
import { searchText } from '../platform/search-text';
import type { ActivityRow } from './tables';

type Source = Pick<ActivityRow, 'title' | 'placeName' | 'startAt' | 'endAt' | 'timeZone'>;

/** The columns that follow from others. Store them with every insert and edit. */
export function derivedColumns(
  source: Source,
): Pick<ActivityRow, 'startOn' | 'endOn' | 'searchText'> {
  const { title, placeName, startAt, endAt, timeZone } = source;
  return {
    startOn: dayIn(startAt, timeZone),
    // One that ends at midnight does not reach into the next day.
    endOn: dayIn(new Date(Date.parse(endAt) - 1), timeZone),
    searchText: searchText(`${title} ${placeName}`),
  };
}
