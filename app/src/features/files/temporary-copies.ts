import { Directory, File, Paths } from 'expo-file-system';
import type { Download } from './download';

// Android hands back before the app that was chosen has read the file.
const HANDOVER_MS = 60_000;

let copyCount = 0;
const removalTimers: ReturnType<typeof setTimeout>[] = [];

const copiesFolder = (): Directory => new Directory(Paths.cache, 'handed-over');

function remove(folder: Directory): void {
  if (folder.exists) folder.delete();
}

/** Puts a download on the disk, for a viewer or share sheet that takes nothing else. */
export function writeCopy({ name, bytes }: Download): { file: File; remove(): void } {
  const folder = new Directory(copiesFolder(), String(++copyCount));
  folder.create({ intermediates: true, idempotent: true });
  const file = new File(folder, name.replace(/[\\/:*?"<>|%#]/g, '_'));
  file.write(bytes);
  return { file, remove: () => remove(folder) };
}

/** Lends a copy to another app, and deletes it afterwards. */
export async function lendCopy(
  download: Download,
  lend: (file: File) => Promise<unknown>,
): Promise<void> {
  const copy = writeCopy(download);
  await lend(copy.file).finally(() => removalTimers.push(setTimeout(copy.remove, HANDOVER_MS)));
}

/** At a start and at sign-out: deletes every copy that is left, the pickers' included. */
export async function removeCopies(): Promise<void> {
  removalTimers.splice(0).forEach((timer) => clearTimeout(timer));
  const pickerFolders = ['ImagePicker', 'ImageManipulator', 'DocumentPicker'];
  [copiesFolder(), ...pickerFolders.map((name) => new Directory(Paths.cache, name))].forEach(
    remove,
  );
}
