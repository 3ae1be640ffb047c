import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { serverUrl } from '@/lib/api';
import { useColors } from '@/theme';
import { Text } from './Text';

const GROUNDS = ['dive', 'site', 'course', 'event'] as const;

interface AvatarProps {
  name: string;
  imageUrl?: string | null;
  size?: number;
}

function initials(name: string): string {
  const words = name.match(/[\p{L}\p{N}]+/gu) ?? [];
  return words
    .slice(-2)
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();
}

export function Avatar({ name, imageUrl, size = 44 }: AvatarProps): ReactNode {
  const colors = useColors();
  const sum = [...name].reduce((total, letter) => total + letter.charCodeAt(0), 0);
  const backgroundColor = colors[GROUNDS[sum % GROUNDS.length] ?? 'dive'];
  const circle = { width: size, height: size, borderRadius: size / 2 };
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden"
      style={[circle, { backgroundColor }]}
    >
      {imageUrl ? (
        <Image
          source={serverUrl(imageUrl)}
          recyclingKey={imageUrl}
          accessibilityLabel=""
          style={circle}
        />
      ) : (
        <Text
          variant="strong"
          tone="onAccent"
          allowFontScaling={false}
          style={{ fontSize: size * 0.4, lineHeight: size * 0.5 }}
        >
          {initials(name)}
        </Text>
      )}
    </View>
  );
}
