import { mkdir, open, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Config } from '../platform/config';

/** The folder in DATA_DIR. */
export const UPLOADS = 'uploads';

interface FileKey {
  id: string;
  ownerId: string;
}

export type Variant = 'original' | 'thumbnail';

export function folderOf(config: Config, ownerId: string): string {
  return join(config.DATA_DIR, UPLOADS, ownerId);
}

export function nameOf(file: FileKey, variant: Variant): string {
  return variant === 'original' ? file.id : `${file.id}.thumbnail`;
}

async function syncFolder(path: string): Promise<void> {
  // Windows cannot open a folder, and journals its entries anyway.
  if (process.platform === 'win32') return;
  const folder = await open(path, 'r');
  await folder.sync().finally(() => folder.close());
}

/** Resolves once the bytes, and the folder entries that lead to them, would survive a power cut. */
export async function writeBytes(
  config: Config,
  file: FileKey,
  contents: { original: Buffer; thumbnail?: Buffer },
): Promise<void> {
  const folder = folderOf(config, file.ownerId);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  for (const [variant, bytes] of Object.entries(contents)) {
    await writeFile(join(folder, nameOf(file, variant as Variant)), bytes, { flush: true });
  }
  await Promise.all([folder, dirname(folder), config.DATA_DIR].map(syncFolder));
}

export async function removeBytes(config: Config, file: FileKey): Promise<void> {
  for (const variant of ['original', 'thumbnail'] as const) {
    await rm(join(folderOf(config, file.ownerId), nameOf(file, variant)), { force: true });
  }
}
