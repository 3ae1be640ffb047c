import { fileUrl, thumbnailUrl } from '@dive/core/files';
import { Image, type ImageProps } from 'expo-image';
import { useMemo, type ReactNode } from 'react';
import { authorization, serverUrl } from '@/lib/api';

interface FileImageProps extends Omit<ImageProps, 'source'> {
  fileId: string;
  /** Empty where the text beside the photo says what it is. */
  alt: string;
  /** The whole photo in place of its thumbnail. */
  full?: boolean;
  /** An avatar, a logo or a site's photo. Any other is never kept on the device. */
  isPublic?: boolean;
}

export function FileImage({ fileId, alt, full, isPublic, ...image }: FileImageProps): ReactNode {
  const uri = serverUrl(full ? fileUrl(fileId) : thumbnailUrl(fileId));
  // On the web, expo-image fetches again for each new source object.
  const source = useMemo(
    () => (isPublic ? { uri } : { uri, headers: authorization() }),
    [uri, isPublic],
  );
  return (
    <Image
      source={source}
      // On the web, expo-image drops `alt`.
      accessibilityLabel={alt}
      recyclingKey={uri}
      cachePolicy={isPublic ? 'memory-disk' : 'none'}
      {...image}
    />
  );
}
