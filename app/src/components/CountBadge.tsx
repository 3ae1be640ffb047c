import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

export interface CountBadgeProps {
  count: number | undefined;
  /** Red is for what is unread. */
  tone?: 'red' | 'accent';
}

/** Sits on its parent's top right corner. The parent's label should say the number. */
export function CountBadge({ count, tone = 'red' }: CountBadgeProps): ReactNode {
  if (!count) return null;
  return (
    <View
      className={`absolute -right-1.5 -top-1 min-w-[18px] items-center rounded-full px-1 py-0.5 ${tone === 'red' ? 'bg-red' : 'bg-accent'}`}
    >
      <Text variant="tab" tone="onAccent" maxFontSizeMultiplier={1.2}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}
