import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

/** Sits on its parent's top right corner. The parent's label should say the number. */
export function CountBadge({ count }: { count: number | undefined }): ReactNode {
  if (!count) return null;
  return (
    <View className="absolute -right-1.5 -top-1 min-w-[18px] items-center rounded-full bg-red px-1 py-0.5">
      <Text variant="tab" tone="onAccent" maxFontSizeMultiplier={1.2}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}
