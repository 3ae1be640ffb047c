/** Unique, not secret. `crypto.randomUUID` is missing on a page served over plain HTTP. */
export function randomId(): string {
  return [Date.now(), Math.random(), Math.random()].map((part) => part.toString(36)).join('');
}
