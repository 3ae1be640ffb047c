import { Refusal } from '@dive/core/contract';
import { MAX_PHOTO_MEGAPIXELS } from '@dive/core/files';
import { Semaphore } from 'async-mutex';

const THUMBNAIL_PIXELS = 480;
// Decoding shares Node's four I/O threads with the disk, so it may take only two.
const decoders = new Semaphore(2);

function damaged(): never {
  throw new Refusal(422, 'file_damaged', { field: 'file' });
}

/** The photo upright and with no metadata, and a small copy of it. */
export async function cleanPhoto(bytes: Buffer): Promise<{ original: Buffer; thumbnail: Buffer }> {
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  // Phones write JPEGs that draw warnings yet look fine.
  const photo = sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const { width, height, format } = await photo.metadata().catch(damaged);
  if (width * height > MAX_PHOTO_MEGAPIXELS * 1e6) {
    const values = { max: MAX_PHOTO_MEGAPIXELS };
    throw new Refusal(422, 'file_too_many_pixels', { field: 'file', values });
  }
  const full = format === 'png' ? photo.clone().png() : photo.clone().jpeg({ quality: 88 });
  const small = photo
    .clone()
    .resize(THUMBNAIL_PIXELS, THUMBNAIL_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .webp({ effort: 2 });
  return decoders
    .runExclusive(async () => ({
      original: await full.toBuffer(),
      thumbnail: await small.toBuffer(),
    }))
    .catch(damaged);
}
