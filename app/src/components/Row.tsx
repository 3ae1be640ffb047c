import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon, IconTile, type IconName, type Tone } from './Icon';
import { Text } from './Text';

interface RowProps {
  title: string;
  caption?: string;
  icon?: IconName;
  tone?: Tone;
  /** Stands in place of the icon tile, as an avatar does. */
  leading?: ReactNode;
  /** A switch, a value or buttons. With none, a row that can be pressed gets a chevron. */
  trailing?: ReactNode;
  onPress?(): void;
  /** Goes under the caption. */
  children?: ReactNode;
}

const BODY = 'min-h-11 flex-1 flex-row items-center gap-3';

export function Row({
  title,
  caption,
  icon,
  tone,
  leading,
  trailing,
  onPress,
  children,
}: RowProps): ReactNode {
  const body = (
    <>
      {icon ? <IconTile name={icon} tone={tone} /> : leading}
      <View className="flex-1 gap-px">
        <Text variant="strong">{title}</Text>
        {caption ? <Text variant="caption">{caption}</Text> : null}
        {children}
      </View>
      {onPress && !trailing && <Icon name="chevron-right" tone="text" />}
    </>
  );
  return (
    <View className="flex-row items-center gap-2">
      {onPress ? (
        <Pressable role="button" onPress={() => onPress()} className={`${BODY} active:opacity-70`}>
          {body}
        </Pressable>
      ) : (
        <View className={BODY}>{body}</View>
      )}
      {trailing}
    </View>
  );
}
