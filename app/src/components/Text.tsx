import type { ReactNode } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { FONT, useColors, type ColorName } from '@/theme';

const style = (fontSize: number, lineHeight: number, fontFamily: string): TextStyle => ({
  fontSize,
  lineHeight,
  fontFamily,
});

const VARIANTS = {
  page: { tone: 'title', style: style(28, 34, FONT.heavy) },
  detail: { tone: 'title', style: style(22, 28, FONT.heavy) },
  card: { tone: 'title', style: style(17, 22, FONT.heavy) },
  header: { tone: 'title', style: style(16, 20, FONT.bold) },
  strong: { tone: 'title', style: style(14, 19, FONT.bold) },
  body: { tone: 'text', style: style(14, 21, FONT.regular) },
  control: { tone: 'text', style: style(13, 18, FONT.semibold) },
  pill: { tone: 'accent', style: style(12, 16, FONT.bold) },
  caption: { tone: 'muted', style: style(12, 17, FONT.regular) },
  tab: { tone: 'muted', style: style(11, 14, FONT.bold) },
  label: {
    tone: 'muted',
    style: { ...style(11, 15, FONT.bold), letterSpacing: 0.9, textTransform: 'uppercase' },
  },
} satisfies Record<string, { tone: ColorName; style: TextStyle }>;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  tone?: ColorName;
}

/** All text. `variant` and `tone` set type and colour; `className` is for layout. */
export function Text({ variant = 'body', tone, style: own, ...props }: TextProps): ReactNode {
  const colors = useColors();
  const look = VARIANTS[variant];
  return <NativeText {...props} style={[look.style, { color: colors[tone ?? look.tone] }, own]} />;
}
