/** "Rescue · 42 dives", from those that are there. */
export function joinFacts(...facts: (string | false | null | undefined | 0)[]): string {
  return facts.filter(Boolean).join(' · ');
}
