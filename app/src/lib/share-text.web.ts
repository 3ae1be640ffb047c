import { copyText } from './copy-text';

/** A browser with no share sheet copies the text and says so. */
export async function shareText(message: string): Promise<void> {
  if (!navigator.share) return copyText(message);
  await navigator.share({ text: message }).catch((error: Error) => {
    if (error.name !== 'AbortError') return copyText(message);
  });
}
