import { vars } from 'nativewind';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { SchemeContext, useChosenScheme } from '.';
import tokens from './tokens.json';

/** Gives the colour classes their values. A modal, drawn outside the app's tree, needs its own. */
export function ThemeScope({ children }: { children: ReactNode }): ReactNode {
  const scheme = useChosenScheme();
  const colors = tokens[scheme];
  const variables = useMemo(
    () =>
      vars(Object.fromEntries(Object.entries(colors).map(([name, value]) => [`--${name}`, value]))),
    [colors],
  );
  return (
    <View className="flex-1" style={variables}>
      <SchemeContext value={scheme}>{children}</SchemeContext>
    </View>
  );
}
