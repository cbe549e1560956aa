export { logoColors, tones, type ColorName, type Tone } from './colors';
export {
  createStyles,
  useFontScale,
  useIsLargeText,
  useIsNarrowWindow,
  useLineHeight,
  useNavigationTheme,
  useTheme,
} from './hooks';
export { LARGE_FONT_SCALE, MAX_FONT_SCALE } from './metrics';
export type { Theme } from './theme';
export { ThemeProvider } from './ThemeProvider';
export type { FontName, TextVariant } from './typography';
