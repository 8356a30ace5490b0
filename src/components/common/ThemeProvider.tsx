import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { useSettings } from '@/state/hooks';
import { darkColors, lightColors } from '@/theme';

import { ColorSchemeContext } from './theme-context';

// The navigators paint this background behind their screens, where it shows during transitions and rotation.
const NAVIGATION_THEMES = {
  light: { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: lightColors.surface } },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: darkColors.surface } },
};

/** Resolves the appearance setting to a colour scheme. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const { appearance: preference } = useSettings();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = preference === 'system' ? systemScheme : preference;

  return (
    <ColorSchemeContext value={colorScheme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <NavigationThemeProvider value={NAVIGATION_THEMES[colorScheme]}>{children}</NavigationThemeProvider>
    </ColorSchemeContext>
  );
}
