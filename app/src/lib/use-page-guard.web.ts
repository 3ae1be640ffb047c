import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import type { PageGuard } from './use-page-guard';

/** Asks before the browser's Back, a reload or closing the tab, none of which the navigator stops. */
export function usePageGuard({ isAtRisk, ask }: PageGuard): void {
  const screen = useNavigation();

  const holdPage = useEffectEvent((event: Event) => {
    if (isAtRisk()) event.preventDefault();
  });

  const holdBack = useEffectEvent((event: NavigateEvent) => {
    const { navigationType, userInitiated, cancelable, destination } = event;
    const isBack =
      navigationType === 'traverse' && destination.index < (navigation.currentEntry?.index ?? 0);
    if (!isBack || !userInitiated || !cancelable || !screen.isFocused() || !isAtRisk()) return;
    event.preventDefault();
    void ask().then((yes) => yes && navigation.traverseTo(destination.key));
  });

  useEffect(() => {
    const stop = new AbortController();
    const { signal } = stop;
    window.addEventListener('beforeunload', (event) => holdPage(event), { signal });
    // An older browser has no Navigation API, and its Back cannot be stopped.
    window.navigation?.addEventListener('navigate', (event) => holdBack(event), { signal });
    return () => stop.abort();
  }, []);
}
