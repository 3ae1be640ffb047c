export async function copyMapWorker(_webFolder: string): Promise<void> {}
