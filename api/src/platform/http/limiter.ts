import { Refusal } from '@dive/core/contract';
import { MINUTE_MS } from '@dive/core/time';
import type { Request } from 'express';
import { ipKeyGenerator, MemoryStore, type Options } from 'express-rate-limit';

interface Limiter {
  /** Counts one attempt, and refuses with 429 past the limit. */
  take(key: string): Promise<void>;
  /** Uncounts an attempt that turned out well. */
  giveBack(key: string): Promise<void>;
}

/** Counts in this process's memory, so several processes each allow the full number. */
export function createLimiter({
  attempts,
  minutes,
}: {
  attempts: number;
  minutes: number;
}): Limiter {
  const store = new MemoryStore();
  store.init({ windowMs: minutes * MINUTE_MS } as Options);
  return {
    async take(key) {
      const { totalHits, resetTime } = await store.increment(key);
      if (totalHits <= attempts) return;
      const wait = Math.ceil((Number(resetTime) - Date.now()) / MINUTE_MS);
      throw new Refusal(429, 'too_many_requests', { values: { minutes: wait } });
    },
    giveBack: (key) => store.decrement(key),
  };
}

/** The caller's address; for IPv6, its network. */
export function callerAddress(request: Request): string {
  return ipKeyGenerator(request.ip ?? '');
}
