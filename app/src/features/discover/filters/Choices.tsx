import type { ReactNode } from 'react';
import { View } from 'react-native';

/** Chips that wrap. */
export function Choices({ children }: { children: ReactNode }): ReactNode {
  return <View className="flex-row flex-wrap gap-x-2">{children}</View>;
}
