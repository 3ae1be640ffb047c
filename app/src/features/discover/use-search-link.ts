import { useFocusEffect, useLocalSearchParams, useNavigation } from 'expo-router';
import { useCallback, useLayoutEffect, useRef } from 'react';
import { useMemory } from './memory';
import { useStoredSearch } from './search';
import { fromLink, toLink, type LinkParams } from './search-link';

/** Keeps the search in the page's address, and takes over the search of a link that is opened. */
export function useSearchLink(): void {
  const navigation = useNavigation<{ replaceParams(params: LinkParams): void }>();
  const params = useLocalSearchParams();
  const link = toLink(
    useStoredSearch(),
    useMemory((memory) => memory.hasLocated),
  );
  const shown = JSON.stringify(
    Object.fromEntries(Object.keys(link).map((name) => [name, params[name]?.toString()])),
  );
  const wanted = JSON.stringify(link);
  // Beneath a link that opens cold, the router gives this screen that link's `id` too.
  const hasStrays = Object.keys(params).some((name) => !(name in link));
  const lastShown = useRef('{}');
  const written = useRef('');

  useLayoutEffect(() => {
    const isOpened = shown !== lastShown.current && shown !== written.current && shown !== '{}';
    lastShown.current = shown;
    // On a reload the two agree, and the stored search also has what a link leaves out.
    if (isOpened && shown !== wanted) useStoredSearch.setState(fromLink(JSON.parse(shown)));
  }, [shown, wanted]);

  useFocusEffect(
    useCallback(() => {
      const latest = toLink(useStoredSearch.getState(), useMemory.getState().hasLocated);
      // A link was just taken over, and the next render brings it.
      if (JSON.stringify(latest) !== wanted) return;
      written.current = wanted;
      if (wanted !== shown || hasStrays) navigation.replaceParams(latest);
    }, [shown, wanted, hasStrays, navigation]),
  );
}
