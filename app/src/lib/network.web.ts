// In Chromium NetInfo listens to navigator.connection only, and misses these two events.
export function watchNetwork(report: (connected: boolean) => void): () => void {
  const stop = new AbortController();
  const update = (): void => report(navigator.onLine);
  for (const event of ['online', 'offline'])
    window.addEventListener(event, update, { signal: stop.signal });
  update();
  return () => stop.abort();
}
