import { constants, existsSync } from 'node:fs';
import {
  copyFile,
  mkdir,
  mkdtemp,
  readdir,
  readFile,
  rename,
  rm,
  writeFile,
} from 'node:fs/promises';
import { dirname, join, relative } from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { sql } from 'drizzle-orm';
import { create, extract } from 'tar';
import * as z from 'zod';
import { UPLOADS } from '../files/disk';
import { OperatorError } from '../platform/config';
import type { Db } from '../platform/database';
import {
  latestSchemaVersion,
  migrateDatabase,
  refuseNewerSchema,
} from '../platform/database/migrate';
import { dumpTables, holdsData, loadTables } from './tables';

const MANIFEST = 'manifest.json';
const TABLES = 'tables';

const manifest = z.object({
  product: z.literal('dive-community'),
  schemaVersion: z.int().min(1),
  rows: z.record(z.string(), z.int()),
});
type Manifest = z.output<typeof manifest>;

interface Contents {
  rows: number;
  files: number;
}

const contentsOf = ({ rows }: Manifest, files: string[]): Contents => ({
  rows: Object.values(rows).reduce((total, count) => total + count, 0),
  files: files.length,
});

async function uploadsIn(folder: string): Promise<string[]> {
  if (!existsSync(join(folder, UPLOADS))) return [];
  const entries = await readdir(join(folder, UPLOADS), { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile())
    .map((entry) => relative(folder, join(entry.parentPath, entry.name)));
}

async function copyUploads(from: string, to: string): Promise<string[]> {
  for (const file of await uploadsIn(from)) {
    await mkdir(dirname(join(to, file)), { recursive: true });
    await copyFile(join(from, file), join(to, file), constants.COPYFILE_FICLONE).catch(
      (error: NodeJS.ErrnoException) => {
        const wasDeletedMeanwhile = error.code === 'ENOENT';
        if (!wasDeletedMeanwhile) throw error;
      },
    );
  }
  return uploadsIn(to);
}

async function inWorkFolder<T>(dataDir: string, work: (folder: string) => Promise<T>): Promise<T> {
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  const folder = await mkdtemp(join(dataDir, 'archive-'));
  return work(folder).finally(() => rm(folder, { recursive: true, force: true }));
}

export function backUp(db: Db, dataDir: string, file: string): Promise<Contents> {
  return inWorkFolder(dataDir, async (folder) => {
    await mkdir(join(folder, TABLES));
    const rows = await dumpTables(db, join(folder, TABLES));
    const described: Manifest = {
      product: 'dive-community',
      schemaVersion: latestSchemaVersion(),
      rows,
    };
    await writeFile(join(folder, MANIFEST), JSON.stringify(described));
    // After the rows, since a file is always stored before the row that names it.
    const files = await copyUploads(dataDir, folder);

    const unfinished = `${file}.partial`;
    try {
      await create(
        { file: unfinished, cwd: folder, gzip: true, portable: true, strict: true, mode: 0o600 },
        await readdir(folder),
      );
      await rename(unfinished, file);
    } catch (error) {
      await rm(unfinished, { force: true });
      throw new OperatorError(`${file} cannot be written: ${(error as Error).message}`);
    }
    return contentsOf(described, files);
  });
}

async function unpack(file: string, folder: string): Promise<Manifest> {
  try {
    await extract({
      file,
      cwd: folder,
      strict: true,
      preserveOwner: false,
      filter: (_, entry) => 'type' in entry && entry.type === 'File',
    });
    return manifest.parse(JSON.parse(await readFile(join(folder, MANIFEST), 'utf8')));
  } catch {
    throw new OperatorError(
      `${file} ${existsSync(file) ? 'is damaged, or is not a Dive Community backup' : 'does not exist'}. Nothing was changed.`,
    );
  }
}

/** All or nothing. A backup from an earlier release is loaded at its own version, then migrated. */
export function restore(
  db: Db,
  dataDir: string,
  file: string,
  { replace }: { replace: boolean },
): Promise<Contents> {
  return inWorkFolder(dataDir, async (folder) => {
    const described = await unpack(file, folder);
    refuseNewerSchema(described.schemaVersion, file);
    const earlierFiles = await uploadsIn(dataDir);
    if (!replace && (earlierFiles.length > 0 || (await holdsData(db)))) {
      throw new OperatorError(
        'This instance already holds data. To overwrite it with the backup, add --replace.',
      );
    }

    await db.transaction(async (tx) => {
      await tx.execute(sql`drop schema public cascade`);
      await tx.execute(sql`create schema public`);
      await migrateDatabase(tx, described.schemaVersion);
      if (!isDeepStrictEqual(await loadTables(tx, join(folder, TABLES)), described.rows)) {
        throw new OperatorError(`${file} is incomplete. Nothing was changed.`);
      }
      await migrateDatabase(tx);
      await copyUploads(folder, dataDir);
    });
    await db.execute(sql`analyze`);

    const restored = new Set(await uploadsIn(folder));
    for (const earlier of earlierFiles)
      if (!restored.has(earlier)) await rm(join(dataDir, earlier));
    return contentsOf(described, [...restored]);
  });
}
