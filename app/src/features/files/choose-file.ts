import { formatOf, MAX_FILE_BYTES, MAX_FILE_MB, MAX_PHOTO_MEGAPIXELS, PDF } from '@dive/core/files';
import type { ProblemCode } from '@dive/core/locales';
import { getDocumentAsync } from 'expo-document-picker';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';
import { ApiError } from '@/lib/api';
import { i18n, wordProblem } from '@/lib/i18n';
import { discard, inspect, toJpeg } from './device-files';
import type { LocalFile } from './local-file';

export type FileSource = 'library' | 'camera' | 'pdf';

export const PERMISSION_DENIED = 'permission_denied';

function refusal(code: ProblemCode): ApiError {
  return new ApiError(422, code, wordProblem(code, { max: MAX_FILE_MB }));
}

/** Opens the system's picker. Gives nothing when the diver backs out. */
export async function chooseFile(source: FileSource): Promise<LocalFile | undefined> {
  if (source === 'pdf') {
    const document = (await getDocumentAsync({ type: PDF, base64: false })).assets?.[0];
    return document && { uri: document.uri, name: document.name };
  }
  const [ask, launch] =
    source === 'camera'
      ? [requestCameraPermissionsAsync, launchCameraAsync]
      : [requestMediaLibraryPermissionsAsync, launchImageLibraryAsync];
  if (!(await ask()).granted) {
    throw new ApiError(403, PERMISSION_DENIED, i18n.t(`files.denied.${source}`));
  }
  const picked = await launch({ mediaTypes: 'images' }).catch(() => {
    throw new ApiError(422, 'no_photo', i18n.t('files.noPhoto'));
  });
  const photo = picked.assets?.[0];
  return (
    photo && { uri: photo.uri, name: photo.fileName ?? 'photo', pixels: photo.width * photo.height }
  );
}

async function acceptable(file: LocalFile, photoOnly: boolean): Promise<LocalFile> {
  const { size, head } = await inspect(file.uri);
  const format = formatOf(head);
  const fits = size <= MAX_FILE_BYTES && (file.pixels ?? 0) <= MAX_PHOTO_MEGAPIXELS * 1e6;
  if (size === 0) throw refusal('file_empty');
  if (format === PDF && photoOnly) throw refusal('file_not_photo');
  if (format === PDF && !fits) throw refusal('file_too_large');
  if (fits && format && format !== 'image/heic') return file;
  try {
    return { uri: await toJpeg(file.uri), name: file.name.replace(/(\.\w+)?$/, '.jpg') };
  } catch {
    throw refusal(format ? 'file_damaged' : 'file_type_refused');
  }
}

/** The file as the server will take it: a HEIC or oversized photo becomes a smaller JPEG. */
export async function prepareFile(file: LocalFile, photoOnly: boolean): Promise<LocalFile> {
  let prepared: LocalFile | undefined;
  try {
    return (prepared = await acceptable(file, photoOnly));
  } finally {
    if (prepared !== file) discard(file.uri);
  }
}
