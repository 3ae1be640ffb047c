import Feather from '@expo/vector-icons/Feather';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useColors, type ColorName } from '@/theme';

export type IconName = keyof typeof Feather.glyphMap;

/** A colour that has a tint to stand on. */
export type Tone = 'accent' | 'good' | 'amber' | 'red' | 'muted';

export const TINT: Record<Tone, string> = {
  accent: 'bg-soft',
  good: 'bg-goodTint',
  amber: 'bg-amberTint',
  red: 'bg-redTint',
  muted: 'bg-pageEnd',
};

export function Icon({
  name,
  size = 18,
  tone = 'title',
}: {
  name: IconName;
  size?: number;
  tone?: ColorName;
}): ReactNode {
  return <Feather aria-hidden name={name} size={size} color={useColors()[tone]} />;
}

export function IconTile({ name, tone = 'accent' }: { name: IconName; tone?: Tone }): ReactNode {
  return (
    <View className={`h-10 w-10 items-center justify-center rounded-[14px] ${TINT[tone]}`}>
      <Icon name={name} tone={tone} />
    </View>
  );
}
