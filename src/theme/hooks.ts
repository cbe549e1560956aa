import { createContext, useContext, useMemo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { createNavigationTheme } from './libraryThemes';
import { LARGE_FONT_SCALE } from './metrics';
import type { Theme } from './theme';

export const ThemeContext = createContext<Theme | null>(null);

export function useTheme(): Theme {
  const theme = useContext(ThemeContext);
  if (!theme) throw new Error('useTheme was called outside ThemeProvider');
  return theme;
}

export function useNavigationTheme() {
  const theme = useTheme();
  return useMemo(() => createNavigationTheme(theme), [theme]);
}

export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > LARGE_FONT_SCALE;
}

/** Returns a `useStyles` hook. Its style sheet is built once per theme, not once per component. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>
): () => Styles {
  const stylesByTheme = new WeakMap<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    let styles = stylesByTheme.get(theme);
    if (!styles) {
      styles = StyleSheet.create<Styles>(buildStyles(theme));
      stylesByTheme.set(theme, styles);
    }
    return styles;
  };
}
