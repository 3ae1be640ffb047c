import { compareSync, hashSync } from 'bcryptjs';

const COST = 10;

export function hash(password: string): string {
  return hashSync(password, COST);
}

/** With no hash it does the same work, so that timing does not tell which accounts exist. */
export function matches({
  password,
  stored,
}: {
  password: string;
  stored: string | null;
}): boolean {
  if (stored !== null) return compareSync(password, stored);
  hash(password);
  return false;
}
