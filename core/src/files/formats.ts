export const MAX_FILE_MB = 10;
export const MAX_FILE_BYTES = MAX_FILE_MB * 1024 * 1024;
export const MAX_PHOTO_MEGAPIXELS = 64;

export const PDF = 'application/pdf';
export const FILE_TYPES = ['image/jpeg', 'image/png', PDF] as const;
export type FileType = (typeof FILE_TYPES)[number];

export const EXTENSIONS: Record<FileType, string> = {
  'image/jpeg': 'jpg',
  'image/png': 'png',
  [PDF]: 'pdf',
};

/** How many leading bytes `formatOf` reads. */
export const SIGNATURE_BYTES = 12;

const SIGNATURES: [FileType | 'image/heic', RegExp][] = [
  ['image/jpeg', /^\xff\xd8\xff/],
  ['image/png', /^\x89PNG\r\n/],
  [PDF, /^%PDF-/],
  ['image/heic', /^.{4}ftyp(hei[cxms]|hev[cx]|m[is]f1)/s],
];

/** What a file is, by its bytes. Its name and declared type prove nothing. */
export function formatOf(bytes: Uint8Array): FileType | 'image/heic' | undefined {
  const head = String.fromCharCode(...bytes.subarray(0, SIGNATURE_BYTES));
  return SIGNATURES.find(([, signature]) => signature.test(head))?.[0];
}
