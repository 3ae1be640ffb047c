/** Browsers offer service workers over HTTPS and on localhost only. */
export function keepAppOnDevice(): void {
  if (!__DEV__) navigator.serviceWorker?.register('/service-worker.js').catch(console.warn);
}
