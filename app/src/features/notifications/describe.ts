import { PREF_OF_KIND, type Notification, type NotificationPref } from '@dive/core/notifications';
import type { IconName } from '@/components';
import { formatDay, today } from '@/lib/dates';
import { i18n } from '@/lib/i18n';

export const PREF_ICONS: Record<NotificationPref, IconName> = {
  changeToActivity: 'calendar',
  registrationUpdates: 'clipboard',
  messages: 'message-circle',
  friendRequests: 'users',
  discussionReplies: 'message-square',
  serviceReminders: 'tool',
};

export const iconOf = ({ kind }: Notification): IconName => PREF_ICONS[PREF_OF_KIND[kind]];

export function sentenceOf({ kind, actor, activity, organization, details }: Notification): string {
  const day = details.dueOn ?? details.startOn;
  const replace = {
    name: actor?.displayName ?? i18n.t('notifications.someone'),
    subject: activity?.title ?? organization?.name ?? details.equipmentName ?? '',
    place: details.placeName,
    date: day && formatDay(day),
  };
  const [changed, alsoChanged] = details.changed ?? [];
  if (kind === 'activity_changed' && changed)
    return i18n.t(`notifications.changed.${alsoChanged ? 'both' : changed}`, { replace });
  if (kind === 'service_due' && details.dueOn && details.dueOn < today())
    return i18n.t('notifications.serviceWasDue', { replace });
  if (kind === 'trip_overlap' && replace.place)
    return i18n.t('notifications.overlapAt', { replace });
  return i18n.t(`notifications.kinds.${kind}`, { replace });
}

/** The address of the screen that a notification is about. */
export function addressOf({ kind, actor, activity, organization, details }: Notification): string {
  if (kind === 'message' && actor) return `/chat/${actor.username}`;
  if (kind === 'activity_hidden') return '/my-activities';
  if (kind === 'service_due')
    return details.equipmentId ? `/equipment/${details.equipmentId}` : '/profile';
  if (kind === 'trip_overlap') return `/community?section=partners&trip=${details.tripId ?? ''}`;
  if (kind === 'registration_received' && activity) return `/activity/${activity.id}/manage`;
  const page = kind === 'discussion_reply' ? `/discussion?post=${details.postId ?? ''}` : '';
  if (activity) return `/activity/${activity.id}${page}`;
  if (organization) return `/organization/${organization.id}${page}`;
  return actor ? `/diver/${actor.username}` : '/community';
}
