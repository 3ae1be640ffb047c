import type { IconName } from '@/components';

/**
 * The filters that are on or off. Each is named after its parameter of the list and the map, and
 * worded in `discover.flags`. A personal one needs a signed-in diver.
 */
export const FLAGS = {
  spots: { icon: 'users', personal: false },
  qualify: { icon: 'award', personal: true },
  friendsGoing: { icon: 'user-check', personal: true },
} as const satisfies Record<string, { icon: IconName; personal: boolean }>;

export type Flag = keyof typeof FLAGS;
export const FLAG_NAMES = Object.keys(FLAGS) as Flag[];
