import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useColors } from '@/theme';
import { Icon } from './Icon';

export function Logo(): ReactNode {
  const { logoFrom, logoTo } = useColors();
  return (
    <LinearGradient
      colors={[logoFrom, logoTo]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={{
        width: 42,
        height: 42,
        borderRadius: 15,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon name="anchor" size={21} tone="onLogo" />
    </LinearGradient>
  );
}
