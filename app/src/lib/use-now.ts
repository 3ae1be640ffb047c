import { useEffect, useState } from 'react';

const TICK_MS = 10_000;

/** The current instant, which moves on, so that a deadline passes on an open screen, offline too. */
export function useNow(): string {
  const [now, setNow] = useState(() => new Date().toISOString());
  useEffect(() => {
    const tick = setInterval(() => setNow(new Date().toISOString()), TICK_MS);
    return () => clearInterval(tick);
  }, []);
  return now;
}
