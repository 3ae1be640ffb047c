import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { roleKeys } from './keyboard/role-keys';
import { Text } from './Text';

interface ChipProps {
  label: string;
  onPress(): void;
  selected?: boolean;
  /** `radio` for one of several, `checkbox` for on and off, `button` for one that opens something. */
  role?: 'button' | 'radio' | 'checkbox';
  icon?: IconName;
  trailingIcon?: IconName;
  spokenLabel?: string;
}

export function Chip({
  label,
  onPress,
  selected = false,
  role = 'button',
  icon,
  trailingIcon,
  spokenLabel,
}: ChipProps): ReactNode {
  const tone = selected ? 'onAccent' : 'text';
  return (
    <Pressable
      role={role}
      aria-label={spokenLabel ?? label}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={() => onPress()}
      {...roleKeys}
      className="min-h-11 max-w-full justify-center rounded-[22px] py-1 active:opacity-70"
    >
      <View
        className={clsx(
          'min-h-9 flex-row items-center gap-1.5 rounded-[20px] border px-3.5 py-0.5',
          selected ? 'border-accent bg-accent' : 'border-line bg-card',
        )}
      >
        {icon && <Icon name={icon} size={14} tone={tone} />}
        <Text variant="control" tone={tone} className="min-w-0 shrink">
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={14} tone={tone} />}
      </View>
    </Pressable>
  );
}

/** One line of chips that scrolls sideways, out to the edges of a page's gutter. */
export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-5 shrink-0 grow-0"
      contentContainerClassName="gap-2 px-5"
    >
      {children}
    </ScrollView>
  );
}
