import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Log } from './log';

/** Recurring work. Every server process runs it, so running twice at once must be harmless. */
export interface Job {
  name: string;
  everyMs: number;
  run(): Promise<unknown>;
}

// Long enough to stay out of the way of a start, short enough for a server that is often restarted.
const FIRST_RUN_MS = 10_000;

/** Returns the function that stops the jobs, once those under way have ended. */
export function startJobs(jobs: Job[], log: Log): () => Promise<void> {
  const stop = new AbortController();
  setMaxListeners(jobs.length, stop.signal);
  const wait = (ms: number): Promise<boolean> =>
    sleep(ms, true, { signal: stop.signal }).catch(() => false);

  async function repeat(job: Job): Promise<void> {
    for (let pause = Math.min(job.everyMs, FIRST_RUN_MS); await wait(pause); pause = job.everyMs) {
      await job.run().catch((error: unknown) => log.error({ error, job: job.name }, 'job failed'));
    }
  }

  const running = jobs.map(repeat);
  return async () => {
    stop.abort();
    await Promise.all(running);
  };
}
