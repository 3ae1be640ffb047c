import { activityPath } from '@dive/core/activities';
import { serverUrl } from '@/lib/api';
import { shareText } from '@/lib/share-text';
import { wordDates } from './dates';
import type { ShownActivity } from './use-activity';

export function shareActivity(activity: ShownActivity): void {
  const { id, title, placeName, publicUrl } = activity;
  const link = publicUrl ?? serverUrl(activityPath(id));
  void shareText(`${title}\n${wordDates(activity)} · ${placeName}\n${link}`);
}
