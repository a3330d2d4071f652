import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { colorsByScheme, type ColorScheme, type Colors } from './tokens';

/** `App` provides the system's scheme. A subtree may override it, such as text on a dark picture. */
export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useActiveColorScheme(): ColorScheme {
  return use(ColorSchemeContext);
}

export function useColors(): Colors {
  return colorsByScheme[useActiveColorScheme()];
}

/** Builds one style sheet per scheme, and returns a hook that selects the active one. */
export function createThemedStyles<T extends StyleSheet.NamedStyles<T>>(
  createStyles: (colors: Colors) => T,
): () => T {
  const stylesByScheme = {
    light: StyleSheet.create(createStyles(colorsByScheme.light)),
    dark: StyleSheet.create(createStyles(colorsByScheme.dark)),
  };
  return function useStyles(): T {
    return stylesByScheme[useActiveColorScheme()];
  };
}
