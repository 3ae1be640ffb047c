import { setTimeout as sleep } from 'node:timers/promises';

export interface Pump {
  /** Runs the work now, or once more after the run under way. */
  wake(): void;
  /** Lets the runs already asked for end, and starts no more. */
  stop(): Promise<void>;
}

/** Runs `work` one run at a time, so that a burst of events is handled in order and in batches. */
export function createPump(
  work: () => Promise<void>,
  onError: (error: unknown) => void,
  pauseMs = 0,
): Pump {
  let running: Promise<void> | undefined;
  let wanted = false;
  let stopped = false;

  async function run(): Promise<void> {
    while (wanted) {
      wanted = false;
      // Deferred, so that a wake from inside the work finds this run already under way.
      await Promise.resolve().then(work).catch(onError);
      if (pauseMs && !stopped) await sleep(pauseMs);
    }
    running = undefined;
  }

  return {
    wake() {
      if (stopped) return;
      wanted = true;
      running ??= run();
    },
    async stop() {
      stopped = true;
      await running;
    },
  };
}
