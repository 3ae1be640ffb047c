import { formatOf } from '@dive/core/files';
import { importServed } from '@/lib/import-served';

interface HeifImage {
  get_width(): number;
  get_height(): number;
  display(into: ImageData, done: (filled: ImageData | null) => void): void;
}

interface LibHeif {
  HeifDecoder: new () => { decode(bytes: Uint8Array): HeifImage[] };
}

/** Of the browsers, only Safari reads HEIC itself. */
export async function readHeic(blob: Blob): Promise<ImageData> {
  const bytes = new Uint8Array(await blob.arrayBuffer());
  if (formatOf(bytes) !== 'image/heic') throw new Error('Not a photo');
  const library = await importServed<{ default(): LibHeif }>('/readers/heic/libheif.mjs');
  const [image] = new (library.default().HeifDecoder)().decode(bytes);
  if (!image) throw new Error('No photo in the file');
  return new Promise((resolve, reject) =>
    image.display(new ImageData(image.get_width(), image.get_height()), (filled) =>
      filled ? resolve(filled) : reject(new Error('The photo is damaged')),
    ),
  );
}
