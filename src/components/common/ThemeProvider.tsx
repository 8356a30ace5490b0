import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { useServices } from '@/services/services-context';
import { useSettings } from '@/state/hooks';

import { ColorSchemeContext } from './theme-context';

/** Resolves the appearance setting to a colour scheme, for the app's own views and for native controls. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const { appearance: preference } = useSettings();
  const { appearance } = useServices();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = preference === 'system' ? systemScheme : preference;

  useEffect(() => appearance.setPreference(preference), [appearance, preference]);

  return (
    <ColorSchemeContext value={colorScheme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ColorSchemeContext>
  );
}
