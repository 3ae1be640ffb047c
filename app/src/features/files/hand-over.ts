import { shareAsync } from 'expo-sharing';
import type { Download } from './download';
import { lendCopy } from './temporary-copies';

export function handOver(download: Download): Promise<void> {
  return lendCopy(download, ({ uri }) => shareAsync(uri, { mimeType: download.mime }));
}
