import { StatusBar } from 'expo-status-bar';
import { type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { useSettings } from '@/state/hooks';

import { ColorSchemeContext } from './theme-context';

/** Resolves the appearance setting to a colour scheme. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const { appearance: preference } = useSettings();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = preference === 'system' ? systemScheme : preference;

  return (
    <ColorSchemeContext value={colorScheme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ColorSchemeContext>
  );
}
