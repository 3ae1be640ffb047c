import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, TINT, type IconName, type Tone } from './Icon';
import { Text } from './Text';

const ICONS: Record<Tone, IconName> = {
  accent: 'info',
  muted: 'info',
  good: 'check',
  amber: 'alert-triangle',
  red: 'alert-octagon',
};

/** A tinted sentence with an icon, so that its meaning never rests on colour alone. */
export function Notice({
  message,
  tone = 'accent',
  icon,
}: {
  message: string;
  tone?: Tone;
  icon?: IconName;
}): ReactNode {
  return (
    <View
      accessible
      role={tone === 'red' ? 'alert' : 'status'}
      className={`flex-row items-center gap-2.5 rounded-2xl px-3.5 py-3 ${TINT[tone]}`}
    >
      <Icon name={icon ?? ICONS[tone]} tone={tone} />
      <Text variant="control" tone={tone} className="min-w-0 flex-1">
        {message}
      </Text>
    </View>
  );
}
