import type { IconName } from '@/components';

/** In the order shown. Each is a route group with a stack of its own; `browse` is Discover. */
export const TABS = [
  { name: 'browse', icon: 'compass' },
  { name: 'calculators', icon: 'sliders' },
  { name: 'messages', icon: 'message-circle' },
  { name: 'community', icon: 'users' },
  { name: 'profile', icon: 'user' },
] as const satisfies { name: string; icon: IconName }[];

export type TabName = (typeof TABS)[number]['name'];
