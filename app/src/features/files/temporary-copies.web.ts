/** A browser holds files in memory only. */
export async function removeCopies(): Promise<void> {}
