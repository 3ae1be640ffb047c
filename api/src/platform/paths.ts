import { fileURLToPath } from 'node:url';

// The built server is dist/server/*.js; tests and scripts run the source in place.
const isBuilt = import.meta.url.endsWith('.js');
const root = new URL(isBuilt ? '../../' : '../../../', import.meta.url);

/** A path below the package's root, such as `api/migrations` or `dist/web`. */
export function packagePath(relative: string): string {
  return fileURLToPath(new URL(relative, root));
}

/** What a new embedded database starts from. */
export const EMPTY_CLUSTER = packagePath('dist/database/empty.tgz');

/** How to start the thread whose source is `api/src/<name>.worker.ts`. */
export function workerEntry(name: string): { filename: string; execArgv: string[] } {
  return isBuilt
    ? { filename: packagePath(`dist/server/${name.split('/').at(-1)}.worker.js`), execArgv: [] }
    : {
        filename: packagePath(`api/src/${name}.worker.ts`),
        execArgv: ['--import', new URL('scripts/register-typescript.mjs', root).href],
      };
}
