import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, Icon, Text, type ButtonProps } from '@/components';

/** Stands where a map cannot be drawn, and says why. */
export function MapMessage({ text, action }: { text: string; action?: ButtonProps }): ReactNode {
  return (
    <View className="flex-1 items-center justify-center gap-1 bg-soft px-5 py-2">
      <Icon name="map" tone="accent" />
      <Text variant="control" role="status" className="max-w-sm text-center">
        {text}
      </Text>
      {action && <Button variant="link" {...action} />}
    </View>
  );
}
