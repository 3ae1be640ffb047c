import type { Route, RouteInput } from '@dive/core/contract';
import { errorMessage } from '@/lib/api';
import { showToast } from '@/stores/toast';
import { fetchBytes } from './download';
import { handOver } from './hand-over';

/**
 * Downloads a route's file to the share sheet, or to the browser's downloads. It shows its own
 * failure: `saveAndShare(activityRoutes.calendar, { params: { id } }, 'dive.ics')`.
 */
export async function saveAndShare<R extends Route & { produces: string }>(
  route: R,
  input: RouteInput<R>,
  name: string,
  mime: string = route.produces.replace(/;.*/, ''),
): Promise<void> {
  try {
    await handOver({ name, mime, bytes: await fetchBytes(route, input) });
  } catch (error) {
    showToast(errorMessage(error));
  }
}
