import { SIGNATURE_BYTES } from '@dive/core/files';
import tokens from '@/theme/tokens.json';
import { readHeic } from './heic';
import { PHOTO_QUALITY, PHOTO_SIDE, type LocalFile } from './local-file';

const blobAt = async (uri: string): Promise<Blob> => (await fetch(uri)).blob();

export async function inspect(uri: string): Promise<{ size: number; head: Uint8Array }> {
  const blob = await blobAt(uri);
  const head = new Uint8Array(await blob.slice(0, SIGNATURE_BYTES).arrayBuffer());
  return { size: blob.size, head };
}

export async function toJpeg(uri: string): Promise<string> {
  const blob = await blobAt(uri);
  const photo = await createImageBitmap(blob).catch(async () =>
    createImageBitmap(await readHeic(blob)),
  );
  const scale = Math.min(1, PHOTO_SIDE / Math.max(photo.width, photo.height));
  const canvas = new OffscreenCanvas(
    Math.ceil(photo.width * scale),
    Math.ceil(photo.height * scale),
  );
  const pen = canvas.getContext('2d');
  if (!pen) throw new Error('No canvas to draw on');
  // JPEG has no transparency, and dark print on a clear ground would turn black on black.
  pen.fillStyle = tokens.light.card;
  pen.fillRect(0, 0, canvas.width, canvas.height);
  pen.imageSmoothingQuality = 'high';
  pen.drawImage(photo, 0, 0, canvas.width, canvas.height);
  photo.close();
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: PHOTO_QUALITY });
  return URL.createObjectURL(jpeg);
}

export async function toForm({ uri, name }: LocalFile): Promise<FormData> {
  const form = new FormData();
  form.append('file', await blobAt(uri), name);
  return form;
}

export function discard(uri: string): void {
  URL.revokeObjectURL(uri);
}
