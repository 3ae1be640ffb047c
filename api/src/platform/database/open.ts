import { existsSync, renameSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import type { Config } from '../config';
import type { Log } from '../log';
import { openEmbedded } from './embedded';
import { lockDataFolder } from './folder-lock';
import { migrateDatabase } from './migrate';
import { openPostgres } from './postgres';
import type { Database } from './types';

async function openMigrated(folder: string | null): Promise<Database> {
  const database = openEmbedded(folder);
  try {
    await migrateDatabase(database.db);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}

// A first start that is killed half way must not leave a folder that can never open.
async function createFolder(folder: string): Promise<void> {
  const unfinished = `${folder}.new`;
  rmSync(unfinished, { recursive: true, force: true });
  await (await openMigrated(unfinished)).close();
  renameSync(unfinished, folder);
}

async function openDataFolder(dataDir: string): Promise<Database> {
  const unlock = lockDataFolder(dataDir);
  const folder = join(dataDir, 'database');
  try {
    if (!existsSync(folder)) await createFolder(folder);
    const { db, close } = await openMigrated(folder);
    return { db, close: () => close().finally(unlock) };
  } catch (error) {
    unlock();
    throw error;
  }
}

/** Opens and migrates PostgreSQL when DATABASE_URL is set, and the embedded database otherwise. */
export function openDatabase(config: Config, log: Log, inMemory = false): Promise<Database> {
  if (config.DATABASE_URL) return openPostgres(config.DATABASE_URL, log);
  return inMemory ? openMigrated(null) : openDataFolder(config.DATA_DIR);
}
