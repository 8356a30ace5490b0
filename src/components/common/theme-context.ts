import { createContext, useContext } from 'react';

import type { ColorScheme } from '@/services/types';
import { darkColors, lightColors, type Colors } from '@/theme';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useAppColorScheme(): ColorScheme {
  return useContext(ColorSchemeContext);
}

export function useColors(): Colors {
  return useAppColorScheme() === 'dark' ? darkColors : lightColors;
}

/** Returns a hook that gives the style sheet for the current colour scheme. Both sheets are built once. */
export function createThemedStyles<Styles>(createStyles: (colors: Colors) => Styles): () => Styles {
  const stylesByScheme = { light: createStyles(lightColors), dark: createStyles(darkColors) };
  return function useStyles() {
    return stylesByScheme[useAppColorScheme()];
  };
}
