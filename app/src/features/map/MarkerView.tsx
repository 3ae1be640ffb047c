import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, Text } from '@/components';
import { TYPE_ICONS } from '@/features/activities/look';
import { currentLanguage } from '@/lib/i18n';
import { useColors, type ColorName } from '@/theme';
import type { MarkerLook } from './types';

const TARGET = 44;
const HALO = 14;

function shortCount(count: number): string {
  if (count < 1000) return String(count);
  const thousands = count < 10_000 ? Math.floor(count / 100) / 10 : Math.floor(count / 1000);
  return `${thousands.toLocaleString(currentLanguage())}k`;
}

function discOf(look: MarkerLook): { tone: ColorName; size: number } {
  switch (look.kind) {
    case 'activity':
      return { tone: look.type, size: 34 };
    case 'cluster':
      return look.sitesOnly
        ? { tone: 'site', size: look.count < 100 ? 28 : 36 }
        : { tone: 'accent', size: look.count < 100 ? 40 : 44 };
    case 'site':
      return { tone: 'site', size: 16 };
    case 'place':
      return { tone: 'accent', size: 34 };
  }
}

/** Activities lie over sites, and the selected marker over all. */
export function stackOrder(look: MarkerLook, selected: boolean): number {
  if (selected) return 3;
  return discOf(look).tone === 'site' ? 1 : 2;
}

function Emblem({ look, size }: { look: MarkerLook; size: number }): ReactNode {
  if (look.kind === 'site') return null;
  if (look.kind === 'cluster') {
    return (
      <Text variant={look.sitesOnly ? 'tab' : 'strong'} tone="onAccent" allowFontScaling={false}>
        {shortCount(look.count)}
      </Text>
    );
  }
  const name = look.kind === 'place' ? 'map-pin' : TYPE_ICONS[look.type];
  return <Icon name={name} size={Math.round(size * 0.44)} tone="onAccent" />;
}

/** A pin, a cluster or a site's dot, centred on its position in a square that a thumb can hit. */
export function MarkerView({ look, selected }: { look: MarkerLook; selected: boolean }): ReactNode {
  const colors = useColors();
  const { tone, size: resting } = discOf(look);
  const size = selected ? resting + 8 : resting;
  const circle = (width: number): object => ({ width, height: width, borderRadius: width / 2 });
  return (
    // Android draws a marker at the size of its first native view, which has to be this one.
    <View
      collapsable={false}
      className="items-center justify-center"
      style={circle(Math.max(TARGET, size + HALO))}
    >
      {selected && (
        <View
          className="absolute opacity-25"
          style={{ ...circle(size + HALO), backgroundColor: colors[tone] }}
        />
      )}
      <View
        className="items-center justify-center"
        style={{
          ...circle(size),
          backgroundColor: colors[tone],
          borderColor: colors.card,
          borderWidth: 3,
          boxShadow: `0 2px 5px -1px ${colors.backdrop}`,
        }}
      >
        <Emblem look={look} size={size} />
      </View>
    </View>
  );
}
