import { cp } from 'node:fs/promises';
import { join } from 'node:path';

export const READERS_FOLDER = 'readers';

const COPIES = {
  'pdfjs-dist': {
    'legacy/build/pdf.min.mjs': 'pdf/pdf.mjs',
    'legacy/build/pdf.worker.min.mjs': 'pdf/worker.mjs',
    cmaps: 'pdf/cmaps',
    standard_fonts: 'pdf/fonts',
    wasm: 'pdf/wasm',
    LICENSE: 'pdf/LICENSE',
  },
  'libheif-js': {
    'libheif-wasm/libheif-bundle.mjs': 'heic/libheif.mjs',
    'libheif-wasm/LICENSE': 'heic/LICENSE',
  },
};

/** pdf.js and libheif, unchanged. The web app imports each only when a file needs it. */
export async function copyFileReaders(webFolder: string): Promise<void> {
  for (const [library, copies] of Object.entries(COPIES)) {
    const manifest = import.meta.resolve(`${library}/package.json`);
    for (const [from, to] of Object.entries(copies)) {
      await cp(new URL(from, manifest), join(webFolder, READERS_FOLDER, to), { recursive: true });
    }
  }
}
