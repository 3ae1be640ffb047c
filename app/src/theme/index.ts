import { createContext, use } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { useSettings } from '@/stores/settings';
import tokens from './tokens.json';

export type Colors = typeof tokens.light;
export type ColorName = keyof Colors;
type Scheme = keyof typeof tokens;

export { FONT } from './font-names';

/** Follows the setting and the system. It subscribes to both, so views call `useScheme` instead. */
export function useChosenScheme(): Scheme {
  const chosen = useSettings((settings) => settings.theme);
  const system = useColorScheme();
  if (chosen !== 'system') return chosen;
  return system === 'dark' ? 'dark' : 'light';
}

export const SchemeContext = createContext<Scheme>('light');

export function useScheme(): Scheme {
  return use(SchemeContext);
}

/** For props that take a colour. Views use classes, such as `bg-card`. */
export function useColors(): Colors {
  return tokens[useScheme()];
}

/** From this width the tabs become a side rail, and Discover shows list and map together. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= 900;
}
