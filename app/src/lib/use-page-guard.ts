export interface PageGuard {
  /** Leaving now would lose what was typed. */
  isAtRisk(): boolean;
  /** Asks whether to leave all the same. */
  ask(): Promise<boolean>;
}

/** On a phone, every way out of a screen passes through the navigator. */
export function usePageGuard(_guard: PageGuard): void {}
