import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useColors } from '@/theme';
import { roleKeys } from './keyboard/role-keys';
import { Text } from './Text';

interface CardProps {
  children: ReactNode;
  title?: string;
  /** Stands at the right of the title. */
  aside?: ReactNode;
  /** Makes the whole card a link. It must then hold no other control. */
  onPress?(): void;
  highlighted?: boolean;
  className?: string;
  testID?: string;
}

export function Card({
  children,
  title,
  aside,
  onPress,
  highlighted,
  className,
  testID,
}: CardProps): ReactNode {
  const shadow = { boxShadow: `0 8px 18px ${useColors().shadow}` };
  const look = clsx(
    'gap-3 rounded-3xl border bg-card p-4',
    highlighted ? 'border-accent' : 'border-line',
    className,
  );
  const heading = title && (
    <View className="flex-row flex-wrap items-center justify-between gap-2">
      <Text variant="card" role="heading" aria-level={2} className="min-w-0 shrink">
        {title}
      </Text>
      {aside}
    </View>
  );
  return onPress ? (
    <Pressable
      role="link"
      testID={testID}
      onPress={() => onPress()}
      {...roleKeys}
      className={`${look} active:opacity-80`}
      style={shadow}
    >
      {heading || null}
      {children}
    </Pressable>
  ) : (
    <View testID={testID} className={look} style={shadow}>
      {heading || null}
      {children}
    </View>
  );
}

/** The spaced capitals above a group of cards. */
export function SectionLabel({ children }: { children: string }): ReactNode {
  return (
    <Text variant="label" role="heading" aria-level={2} className="pt-1">
      {children}
    </Text>
  );
}
