function detect(agent: string): 'apple' | 'android' | 'browser' {
  if (/Android/.test(agent)) return 'android';
  return /iPhone|iPad|Macintosh/.test(agent) ? 'apple' : 'browser';
}

export const MAPS_APP = detect(navigator.userAgent);
