/** A browser holds files in memory only. */
export function removeCopies(): void {}
