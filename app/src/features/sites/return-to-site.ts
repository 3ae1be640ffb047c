import { router } from 'expo-router';
import { showToast } from '@/stores/toast';

/** Leaves a saved form. One that was opened by a link has no site page beneath it. */
export function returnToSite(id: string, message: string): void {
  showToast(message);
  if (router.canGoBack()) router.back();
  else router.replace(`/site/${id}`);
}
