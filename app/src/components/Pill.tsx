import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, TINT, type IconName, type Tone } from './Icon';
import { Text } from './Text';

export interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Pill({ label, tone = 'accent', icon }: PillProps): ReactNode {
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 rounded-[20px] px-2.5 py-1 ${TINT[tone]}`}
    >
      {icon && <Icon name={icon} size={12} tone={tone} />}
      <Text variant="pill" tone={tone} className="min-w-0 shrink">
        {label}
      </Text>
    </View>
  );
}

export function PillRow({ children }: { children: ReactNode }): ReactNode {
  return <View className="flex-row flex-wrap items-center gap-1.5">{children}</View>;
}
