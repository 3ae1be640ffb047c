export async function writeServiceWorker(_webFolder: string): Promise<void> {}
