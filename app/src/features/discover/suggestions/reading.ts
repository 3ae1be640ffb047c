import { discoverRoutes, type Suggestions } from '@dive/core/discover';
import type { Place } from '@dive/core/places';
import { queryClient, routeQuery, useRouteQuery } from '@/lib/api';
import { useDebounced } from '@/lib/use-debounced';
import { isOnline, useConnection } from '@/stores/connection';
import { changeSearch, searchPlace, searchWords, whereOf } from '../changes';
import type { DateChoice } from '../date-choice';
import { splitDates } from '../date-phrase';
import { useStoredSearch } from '../search';

/** What typed text means: words, the dates at their end, and what has those words as its name. */
export interface Reading {
  text: string;
  dates?: DateChoice;
  found?: Suggestions;
}

const asking = (q: string): { query: { q: string } } => ({ query: { q } });
const plain = (name: string): string =>
  name
    .normalize('NFD')
    .replace(/[\u0300-\u036f\s,-]/g, '')
    .toLowerCase();
const isNamed = (place: Place | undefined, text: string): boolean =>
  place !== undefined && [place.name, place.label].some((name) => plain(name) === plain(text));

/** "Cape May" is a town, not a cape in May. */
function meaningOf(typed: string, asTyped: Suggestions | undefined): Reading {
  const dated = splitDates(typed);
  return dated && !(dated.text && isNamed(asTyped?.places[0], typed)) ? dated : { text: typed };
}

export function useReading(typed: string): Reading & { error: unknown; isSettled: boolean } {
  const settled = useDebounced(typed);
  const useFound = (q: string) =>
    useRouteQuery(discoverRoutes.suggest, asking(q), { enabled: q !== '', keepPrevious: true });
  const meaning = meaningOf(settled, useFound(settled).data);
  const { data, error, isFetching } = useFound(meaning.text);
  return {
    ...meaning,
    found: meaning.text ? data : undefined,
    error,
    isSettled: settled === typed && !isFetching,
  };
}

async function find(q: string): Promise<Suggestions | undefined> {
  if (q === '' || !isOnline(useConnection.getState())) return undefined;
  const options = routeQuery(discoverRoutes.suggest, asking(q));
  return queryClient
    .fetchQuery({ ...options, retry: false, networkMode: 'always' })
    .catch(() => undefined);
}

/** The Search key: the best place, unless the words fit an activity and name no place exactly. */
export async function submit(typed: string): Promise<void> {
  const before = useStoredSearch.getState();
  const { text, dates } = meaningOf(typed, await find(typed));
  const found = await find(text);
  // A suggestion that was tapped during the wait stands.
  if (useStoredSearch.getState() !== before) return;
  const place = found?.places[0];
  if (dates) changeSearch({ dates });
  if (place && (isNamed(place, text) || found.activities.length === 0)) searchPlace(whereOf(place));
  else searchWords(text);
}
