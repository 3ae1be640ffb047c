import { SIGNATURE_BYTES } from '@dive/core/files';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { PHOTO_QUALITY, PHOTO_SIDE, type LocalFile } from './local-file';

export async function inspect(uri: string): Promise<{ size: number; head: Uint8Array }> {
  const file = new File(uri);
  const handle = file.open();
  try {
    return { size: file.size, head: handle.readBytes(Math.min(SIGNATURE_BYTES, file.size)) };
  } finally {
    handle.close();
  }
}

/** Gives the address of a JPEG copy, no larger than `PHOTO_SIDE`. */
export async function toJpeg(uri: string): Promise<string> {
  const editor = ImageManipulator.manipulate(uri);
  const { width, height } = await editor.renderAsync();
  if (Math.max(width, height) > PHOTO_SIDE) {
    editor.resize(width > height ? { width: PHOTO_SIDE } : { height: PHOTO_SIDE });
  }
  const image = await editor.renderAsync();
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_QUALITY })).uri;
}

export async function toForm({ uri, name }: LocalFile): Promise<FormData> {
  const form = new FormData();
  // React Native streams such a part from the disk.
  form.append('file', { uri, name, type: 'application/octet-stream' } as unknown as Blob);
  return form;
}

/** Deletes the app's own copy of a file. The diver's original lies outside the cache. */
export function discard(uri: string): void {
  const file = new File(uri);
  if (uri.startsWith(Paths.cache.uri) && file.exists) file.delete();
}
