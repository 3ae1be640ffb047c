import { router } from 'expo-router';
import { showToast } from '@/stores/toast';

/** Leaves a saved form. One that was opened by a link is replaced by the site's page. */
export function returnToSite(id: string, message: string): void {
  showToast(message);
  router.dismissTo(`/site/${id}`);
}
