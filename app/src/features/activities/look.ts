import type { ActivityType } from '@dive/core/activities';
import type { IconName } from '@/components';

/** A type's colour is the token of the same name. */
export const TYPE_ICONS: Record<ActivityType, IconName> = {
  dive: 'anchor',
  course: 'book-open',
  event: 'flag',
};
