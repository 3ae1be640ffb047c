import { unescape } from 'node:querystring';
import { promisify } from 'node:util';
import { Refusal } from '@dive/core/contract';
import { MAX_FILE_BYTES, MAX_FILE_MB } from '@dive/core/files';
import type { Request, Response } from 'express';
import multer, { MulterError } from 'multer';
import type { Upload } from './store';

// Held in memory until it is whole, so a broken-off upload leaves nothing behind.
const readForm = promisify(
  multer({
    defParamCharset: 'utf8',
    // With nesting, a field named a[999999999] stalls the whole server for half a minute.
    limits: {
      fileSize: MAX_FILE_BYTES,
      files: 1,
      fields: 10,
      fieldSize: 1024,
      fieldNestingDepth: 0,
    },
  }).single('file'),
);

export async function receiveUpload(request: Request, response: Response): Promise<Upload> {
  const missing = (): Refusal => new Refusal(422, 'file_missing', { field: 'file' });
  await readForm(request, response).catch((error: unknown) => {
    throw error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE'
      ? new Refusal(413, 'file_too_large', { field: 'file', values: { max: MAX_FILE_MB } })
      : missing();
  });
  if (!request.file) throw missing();
  // React Native percent-encodes the name.
  return { name: unescape(request.file.originalname), bytes: request.file.buffer };
}
