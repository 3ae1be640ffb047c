import type { Config } from '../config';
import type { Log } from '../log';
import { openDataFolder } from './data-folder';
import { openEmbedded } from './embedded';
import { FolderInUseError } from './folder-lock';
import { openPostgres } from './postgres';
import { joinConnection } from './sharing';
import type { Database } from './types';

/** How the embedded database is used. PostgreSQL is the same for all. */
export type Use = 'serve' | 'in-memory' | 'alone' | 'beside-server';

/** Opens and migrates PostgreSQL when DATABASE_URL is set, and the embedded database otherwise. */
export async function openDatabase(
  { DATABASE_URL, DATA_DIR }: Config,
  log: Log,
  use: Use = 'beside-server',
): Promise<Database> {
  if (DATABASE_URL) return openPostgres(DATABASE_URL, log);
  if (use === 'in-memory') return openEmbedded(null);
  try {
    return await openDataFolder(DATA_DIR, { shared: use === 'serve' });
  } catch (error) {
    if (use !== 'beside-server' || !(error instanceof FolderInUseError)) throw error;
    return joinConnection(DATA_DIR).catch(() => Promise.reject(error));
  }
}
