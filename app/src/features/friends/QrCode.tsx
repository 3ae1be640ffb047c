import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { encode } from 'uqr';
import { Path, Svg } from '@/components/svg';
import tokens from '@/theme/tokens.json';

const SIDE = 224;
const QUIET_ZONE = 4;
// Dark on light in both themes: many scanners read nothing else.
const { card: PAPER, title: INK } = tokens.light;

export function QrCode({ value, label }: { value: string; label: string }): ReactNode {
  const { size, outline } = useMemo(() => {
    const code = encode(value, { ecc: 'M', border: QUIET_ZONE });
    const squares = code.data.flatMap((row, y) =>
      row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')),
    );
    return { size: code.size, outline: squares.join('') };
  }, [value]);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="self-center overflow-hidden rounded-3xl border border-line"
      style={{ backgroundColor: PAPER }}
    >
      <Svg width={SIDE} height={SIDE} viewBox={`0 0 ${size} ${size}`}>
        <Path d={outline} fill={INK} />
      </Svg>
    </View>
  );
}
