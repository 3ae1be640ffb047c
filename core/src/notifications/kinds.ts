export const NOTIFICATION_PREFS = [
  'changeToActivity',
  'registrationUpdates',
  'messages',
  'friendRequests',
  'discussionReplies',
  'serviceReminders',
] as const;
export type NotificationPref = (typeof NOTIFICATION_PREFS)[number];

/** Each kind of notification, with the switch that stops its push. */
export const PREF_OF_KIND = {
  activity_changed: 'changeToActivity',
  activity_cancelled: 'changeToActivity',
  activity_hidden: 'changeToActivity',
  activity_restored: 'changeToActivity',
  material_added: 'changeToActivity',
  registration_received: 'registrationUpdates',
  registration_withdrawn: 'registrationUpdates',
  registration_confirmed: 'registrationUpdates',
  registration_pending: 'registrationUpdates',
  registration_waitlisted: 'registrationUpdates',
  registration_rejected: 'registrationUpdates',
  registration_released: 'registrationUpdates',
  message: 'messages',
  friend_request: 'friendRequests',
  friend_accepted: 'friendRequests',
  partner_proposed: 'friendRequests',
  partner_accepted: 'friendRequests',
  trip_overlap: 'friendRequests',
  activity_invitation: 'friendRequests',
  pair_proposed: 'friendRequests',
  pair_accepted: 'friendRequests',
  pair_ended: 'friendRequests',
  organization_invitation: 'friendRequests',
  discussion_reply: 'discussionReplies',
  service_due: 'serviceReminders',
} as const satisfies Record<string, NotificationPref>;
export type NotificationKind = keyof typeof PREF_OF_KIND;

export const NOTIFICATION_KINDS = Object.keys(PREF_OF_KIND) as NotificationKind[];

export function kindsUnder(...prefs: NotificationPref[]): NotificationKind[] {
  return NOTIFICATION_KINDS.filter((kind) => prefs.includes(PREF_OF_KIND[kind]));
}
