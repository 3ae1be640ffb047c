import { activityRoutes } from '@dive/core/activities';
import { saveAndShare } from '@/features/files/save-and-share';

export function addToCalendar(id: string): void {
  void saveAndShare(activityRoutes.calendar, { params: { id } }, 'activity.ics');
}
