import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { withFontScale } from './font-scale';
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
const ICON_WIDTH = 52;
/** With less room than this for the text, what trails it moves underneath. */
const LEAST_TEXT_WIDTH = 88;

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
  const room = trailing ? { minWidth: ICON_WIDTH + withFontScale(LEAST_TEXT_WIDTH) } : undefined;
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-2 gap-y-1">
      {onPress ? (
        <Pressable
          role="button"
          onPress={() => onPress()}
          className={`${BODY} active:opacity-70`}
          style={room}
        >
          {body}
        </Pressable>
      ) : (
        <View className={BODY} style={room}>
          {body}
        </View>
      )}
      {trailing}
    </View>
  );
}
