import { useColorScheme, useWindowDimensions } from 'react-native';
import { useSettings } from '@/stores/settings';
import tokens from './tokens.json';

export type Colors = typeof tokens.light;
export type ColorName = keyof Colors;
export type Scheme = keyof typeof tokens;

export { FONT } from './font-names';

export function useScheme(): Scheme {
  const chosen = useSettings((settings) => settings.theme);
  const system = useColorScheme();
  if (chosen !== 'system') return chosen;
  return system === 'dark' ? 'dark' : 'light';
}

/** For props that take a colour. Views use classes, such as `bg-card`. */
export function useColors(): Colors {
  return tokens[useScheme()];
}

/** From this width the tabs become a side rail, and Discover shows list and map together. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= 900;
}
