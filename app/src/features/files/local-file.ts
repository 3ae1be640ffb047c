/** A file on this device that the diver chose. */
export interface LocalFile {
  uri: string;
  name: string;
  /** Width times height, where the picker knows them. */
  pixels?: number;
}

/** The longer side and the quality of a converted photo, which stay well inside the size limit. */
export const PHOTO_SIDE = 3000;
export const PHOTO_QUALITY = 0.85;
