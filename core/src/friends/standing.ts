/** How another diver stands to the viewer. `sent` and `received` are from the viewer's side. */
export const STANDINGS = [
  'self',
  'none',
  'sent',
  'received',
  'friend',
  'partner_sent',
  'partner_received',
  'partner',
] as const;
export type FriendStanding = (typeof STANDINGS)[number];

export const FRIEND_GROUPS = ['received', 'sent', 'partners', 'friends', 'accepted'] as const;
export type FriendGroup = (typeof FRIEND_GROUPS)[number];

/** Who is in each list. `friends` leaves out partners; `accepted` holds both. */
export const GROUP_STANDINGS: Record<FriendGroup, readonly FriendStanding[]> = {
  received: ['received', 'partner_received'],
  sent: ['sent'],
  partners: ['partner'],
  friends: ['friend', 'partner_sent', 'partner_received'],
  accepted: ['friend', 'partner_sent', 'partner_received', 'partner'],
};

export function isFriend(standing: FriendStanding): boolean {
  return GROUP_STANDINGS.accepted.includes(standing);
}

/** How long a declined diver's new requests go undelivered. */
export const DECLINE_DAYS = 30;
