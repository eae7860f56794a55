import type { Colors } from '@hubmile/core/brand/colors';
import { mapValues } from 'es-toolkit';
import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { THEMES, type Theme } from './tokens';

export const ThemeContext = createContext(THEMES.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Builds a style sheet for each colour scheme, and returns a hook that selects the current one. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const sheets = mapValues(THEMES, ({ colors }) => StyleSheet.create(buildStyles(colors)));
  return function useStyles() {
    return sheets[useTheme().scheme];
  };
}
