import './global.css';
import { DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactNode } from 'react';
import { configureFonts, PaperProvider, type MD3Theme } from 'react-native-paper';
// Paper's Babel plugin does not know these two, and would bring in every component for them.
import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper/lib/module/styles/themes';
import { FONT, useChosenScheme, type Colors } from '.';
import { ThemeScope } from './ThemeScope';
import tokens from './tokens.json';

const fonts = configureFonts({
  config: { fontFamily: FONT.regular, fontWeight: '400', letterSpacing: 0 },
});

function paperTheme(colors: Colors, dark: boolean): MD3Theme {
  const base = dark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    fonts,
    colors: {
      ...base.colors,
      primary: colors.accent,
      onPrimary: colors.onAccent,
      background: colors.card,
      surface: colors.card,
      onSurface: colors.title,
      onSurfaceVariant: colors.muted,
      outline: colors.line,
      error: colors.red,
      inverseSurface: colors.title,
      inverseOnSurface: colors.card,
      inversePrimary: colors.soft,
    },
  };
}

/** Feeds the tokens to NativeWind, Paper and navigation. */
export function AppTheme({ children }: { children: ReactNode }): ReactNode {
  const scheme = useChosenScheme();
  const colors = tokens[scheme];
  const dark = scheme === 'dark';
  const themes = useMemo(
    () => ({
      paper: paperTheme(colors, dark),
      navigation: {
        ...DefaultTheme,
        dark,
        colors: {
          primary: colors.accent,
          background: colors.page,
          card: colors.card,
          text: colors.title,
          border: colors.line,
          notification: colors.red,
        },
      },
    }),
    [colors, dark],
  );
  return (
    <ThemeScope>
      <StatusBar style={dark ? 'light' : 'dark'} />
      <PaperProvider theme={themes.paper}>
        <ThemeProvider value={themes.navigation}>{children}</ThemeProvider>
      </PaperProvider>
    </ThemeScope>
  );
}
