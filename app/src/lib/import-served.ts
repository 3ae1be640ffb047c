import { serverUrl } from './api';

const failures = new Map<string, number>();

/** For the web only: imports a library that the server holds as a file of its own. */
export async function importServed<Module>(path: string): Promise<Module> {
  // A browser remembers a failed import by its address.
  const tries = failures.get(path) ?? 0;
  try {
    return (await import(
      /* @metro-ignore */ serverUrl(tries ? `${path}?try=${tries}` : path)
    )) as Module;
  } catch (error) {
    failures.set(path, tries + 1);
    throw error;
  }
}
