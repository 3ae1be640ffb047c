import { activityRoutes } from '@dive/core/activities';
import { fillPath } from '@dive/core/contract';
import { Linking } from 'react-native';
import { errorMessage, serverUrl } from '@/lib/api';
import { showToast } from '@/stores/toast';

/** A phone's share sheet offers no calendar, so its browser opens the entry and hands it to one. */
export function addToCalendar(id: string): void {
  Linking.openURL(serverUrl(`/api${fillPath(activityRoutes.calendar.path, { id })}`)).catch(
    (error: unknown) => showToast(errorMessage(error)),
  );
}
