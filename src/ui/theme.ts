import { createContext, use } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { colorsByScheme, type ColorScheme, type Colors } from './tokens';

/** Overrides the system scheme for a subtree, such as text on a dark picture. */
export const ColorSchemeOverride = createContext<ColorScheme | undefined>(undefined);

export function useActiveColorScheme(): ColorScheme {
  const systemScheme = useColorScheme();
  return use(ColorSchemeOverride) ?? (systemScheme === 'dark' ? 'dark' : 'light');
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
