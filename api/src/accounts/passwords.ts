import { availableParallelism } from 'node:os';
import { Piscina } from 'piscina';
import { workerEntry } from '../platform/paths';

// bcryptjs on the request thread would stall every other request.
const threads = new Piscina({
  ...workerEntry('accounts/passwords'),
  minThreads: 0,
  maxThreads: Math.min(4, Math.ceil(availableParallelism() / 2)),
  idleTimeout: 30_000,
});

export function hashPassword(password: string): Promise<string> {
  return threads.run(password, { name: 'hash' });
}

export function passwordMatches(password: string, stored: string | null): Promise<boolean> {
  return threads.run({ password, stored }, { name: 'matches' });
}
