import { Directory, File, Paths } from 'expo-file-system';
import type { Download } from './download';
import { writeCopy } from './temporary-copies';

// Not the cache, which the system may empty on the way to the harbour.
const folder = (): Directory => new Directory(Paths.document, 'materials');

/** The ids of the files that are kept for offline use. A personal document is never among them. */
export async function keptIds(): Promise<string[] | undefined> {
  return folder().exists
    ? folder()
        .list()
        .map(({ name }) => name)
    : [];
}

export async function keepFile(id: string, { bytes }: Download): Promise<void> {
  folder().create({ intermediates: true, idempotent: true });
  new File(folder(), id).write(bytes);
}

export async function readKept(id: string): Promise<Download['bytes'] | undefined> {
  const file = new File(folder(), id);
  return file.exists ? file.bytes() : undefined;
}

export async function dropKept(id: string): Promise<void> {
  const file = new File(folder(), id);
  if (file.exists) file.delete();
}

/** An address from which an image can show the download. */
export function addressFor(download: Download): { uri: string; remove(): void } {
  const { file, remove } = writeCopy(download);
  return { uri: file.uri, remove };
}
