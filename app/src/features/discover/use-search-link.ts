import {
  useFocusEffect,
  useLocalSearchParams,
  useNavigation,
  type UnknownOutputParams,
} from 'expo-router';
import { useCallback, useLayoutEffect, useRef } from 'react';
import { useMemory } from './memory';
import { useStoredSearch } from './search';
import { fromLink, toLink, type LinkParams } from './search-link';

const storedLink = (): LinkParams =>
  toLink(useStoredSearch.getState(), useMemory.getState().hasLocated);

/** The search's own parameters among those of an address, as JSON. */
function searchIn(params: UnknownOutputParams): string {
  const names = Object.keys(storedLink());
  return JSON.stringify(Object.fromEntries(names.map((name) => [name, params[name]?.toString()])));
}

export function takeOverLink(params: UnknownOutputParams): void {
  const shown = searchIn(params);
  // On a reload the two agree, and the stored search also has what a link leaves out.
  if (shown !== '{}' && shown !== JSON.stringify(storedLink()))
    useStoredSearch.setState(fromLink(JSON.parse(shown)));
}

/** Keeps the search in the page's address, and takes over the search of a link that is opened. */
export function useSearchLink(): void {
  const navigation = useNavigation<{ replaceParams(params: LinkParams): void }>();
  const params = useLocalSearchParams();
  const link = toLink(
    useStoredSearch(),
    useMemory((memory) => memory.hasLocated),
  );
  const shown = searchIn(params);
  const wanted = JSON.stringify(link);
  // Beneath a link that opens cold, the router gives this screen that link's `id` too.
  const hasStrays = Object.keys(params).some((name) => !(name in link));
  const lastShown = useRef('{}');
  const written = useRef('');

  useLayoutEffect(() => {
    const isOpened = shown !== lastShown.current && shown !== written.current;
    lastShown.current = shown;
    if (isOpened) takeOverLink(JSON.parse(shown));
  }, [shown]);

  useFocusEffect(
    useCallback(() => {
      const latest = storedLink();
      // A link was just taken over, and the next render brings it.
      if (JSON.stringify(latest) !== wanted) return;
      written.current = wanted;
      if (wanted !== shown || hasStrays) navigation.replaceParams(latest);
    }, [shown, wanted, hasStrays, navigation]),
  );
}
