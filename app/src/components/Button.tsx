import { cva } from 'class-variance-authority';
import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';
import { useColors } from '@/theme';
import { CountBadge, type CountBadgeProps } from './CountBadge';
import { withFontScale } from './font-scale';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const look = cva('flex-row items-center justify-center gap-2 rounded-2xl active:opacity-70', {
  variants: {
    variant: {
      primary: 'bg-accent px-4',
      outline: 'border border-line bg-card px-4',
      danger: 'border border-red bg-redTint px-4',
      link: 'min-w-11',
    },
    compact: { true: 'min-h-11', false: 'min-h-12' },
    disabled: { true: 'opacity-50' },
  },
});

const TONES = { primary: 'onAccent', outline: 'title', danger: 'red', link: 'accent' } as const;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof TONES;
  icon?: IconName;
  compact?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** Read out in place of the label, where that alone would be unclear. */
  spokenLabel?: string;
  className?: string;
}

export function Button(props: ButtonProps): ReactNode {
  const {
    label,
    onPress,
    variant = 'primary',
    icon,
    busy = false,
    disabled = false,
    spokenLabel,
    className,
  } = props;
  const compact = props.compact ?? variant === 'link';
  const tone = TONES[variant];
  const colors = useColors();
  return (
    <Pressable
      role="button"
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={look({ variant, compact, disabled, className })}
      // With large text, buttons in a row then stack instead of breaking their words.
      style={variant === 'link' ? undefined : { minWidth: withFontScale(80) }}
    >
      {busy && <ActivityIndicator aria-hidden size="small" color={colors[tone]} />}
      {icon && !busy && <Icon name={icon} size={16} tone={tone} />}
      <Text variant="strong" tone={tone} className="min-w-0 shrink py-1 text-center">
        {label}
      </Text>
    </Pressable>
  );
}

const iconLook = cva('items-center justify-center border active:opacity-70', {
  variants: {
    filled: { true: 'border-accent bg-accent', false: 'border-line bg-card' },
    square: { true: 'h-12 w-12 rounded-2xl', false: 'h-11 w-11 rounded-full' },
    disabled: { true: 'opacity-50' },
  },
});

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  filled?: boolean;
  /** The size and shape of a field, to stand beside one. */
  square?: boolean;
  disabled?: boolean;
  badge?: number;
  badgeTone?: CountBadgeProps['tone'];
}

export function IconButton({
  icon,
  label,
  onPress,
  filled = false,
  square = false,
  disabled,
  badge,
  badgeTone,
}: IconButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={iconLook({ filled, square, disabled })}
    >
      <Icon name={icon} size={20} tone={filled ? 'onAccent' : 'title'} />
      <CountBadge count={badge} tone={badgeTone} />
    </Pressable>
  );
}
