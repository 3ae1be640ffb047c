import { Refusal } from '@dive/core/contract';
import { EXTENSIONS, formatOf, PDF, type FileType, type StoredFile } from '@dive/core/files';
import { eq } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { found } from '../platform/database';
import { removeBytes, writeBytes } from './disk';
import { cleanPhoto } from './photos';
import { files } from './tables';

export interface Upload {
  name: string;
  bytes: Buffer;
}

const MAX_NAME_LETTERS = 50;
const NO_ROOM = ['ENOSPC', 'EDQUOT', 'EFBIG'];

function judge(bytes: Buffer): FileType {
  if (bytes.length === 0) throw new Refusal(422, 'file_empty', { field: 'file' });
  const format = formatOf(bytes);
  if (format && format !== 'image/heic') return format;
  throw new Refusal(415, format ? 'file_is_heic' : 'file_type_refused', { field: 'file' });
}

/** A name that is safe in a header and on any disk, with the extension that the bytes deserve. */
function safeName(given: string, mime: FileType): string {
  const stem = given.replace(/\.[a-z]\w{0,4}$/i, '').replace(/[\p{C}\\/:*?"<>|%#]/gu, '_');
  const short = [...stem].slice(0, MAX_NAME_LETTERS).join('');
  return `${short.trim().replace(/^\.+/, '') || 'file'}.${EXTENSIONS[mime]}`;
}

export async function storeFile(
  { db, config, log, now }: Context,
  ownerId: string,
  upload: Upload,
): Promise<StoredFile> {
  const mime = judge(upload.bytes);
  const contents = mime === PDF ? { original: upload.bytes } : await cleanPhoto(upload.bytes);
  const name = safeName(upload.name, mime);
  // The row comes first. Nobody knows its id yet, and after a crash it leads the sweep to the bytes.
  const file = found(
    await db
      .insert(files)
      .values({ ownerId, name, mime, bytes: contents.original.length, createdAt: now() })
      .returning(),
  );
  try {
    await writeBytes(config, file, contents);
  } catch (error) {
    await removeBytes(config, file);
    await db.delete(files).where(eq(files.id, file.id));
    if (!NO_ROOM.includes((error as NodeJS.ErrnoException).code ?? '')) throw error;
    log.error({ error }, 'no room for uploads');
    throw new Refusal(507, 'file_store_full');
  }
  return file;
}
