import { existsSync, readdirSync } from 'node:fs';
import { eq } from 'drizzle-orm';
import { folderOf } from '../src/files/disk';
import { files } from '../src/files/tables';
import type { Diver, TestServer } from './server';

/** How many files a diver has in the database, and how many on the disk. */
export async function stored(server: TestServer, diver: Diver) {
  const folder = folderOf(server.context.config, diver.id);
  const rows = await server.db.$count(files, eq(files.ownerId, diver.id));
  return { rows, onDisk: existsSync(folder) ? readdirSync(folder).length : 0 };
}

export const NOTHING = { rows: 0, onDisk: 0 };
