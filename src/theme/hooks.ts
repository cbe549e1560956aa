import { createContext, useContext, useMemo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { createNavigationTheme } from './libraryThemes';
import { LARGE_FONT_SCALE, MAX_FONT_SCALE, NARROW_WINDOW_WIDTH } from './metrics';
import type { Theme } from './theme';
import type { TextVariant } from './typography';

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

/** Whether the window is narrow relative to the size of its text. */
export function useIsNarrowWindow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_WINDOW_WIDTH;
}

/** The factor by which the system enlarges text, for the views that must grow with it. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}

/** The height of one line of `variant` at the current font scale. */
export function useLineHeight(variant: TextVariant): number {
  return useTheme().typography[variant].lineHeight * useFontScale();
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
