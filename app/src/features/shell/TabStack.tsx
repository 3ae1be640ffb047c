import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

export function TabStack(): ReactNode {
  return <Stack screenOptions={{ headerShown: false }} />;
}

/** The screen beneath a link that opens cold, for each tab. */
export const tabRoots = {
  anchor: 'index',
  calculators: { anchor: 'calculators' },
  messages: { anchor: 'messages' },
  community: { anchor: 'community' },
  profile: { anchor: 'profile' },
};
