import type { Language } from '../core';
import { darkColors, lightColors } from './colors';
import { motion, opacity, radius, shadows, sizes, spacing } from './metrics';
import { createTypography, fonts } from './typography';

export type Theme = ReturnType<typeof createTheme>;

export function createTheme(isDark: boolean, language: Language) {
  return {
    isDark,
    colors: isDark ? darkColors : lightColors,
    typography: createTypography(language),
    fonts,
    spacing,
    radius,
    sizes,
    motion,
    opacity,
    shadows,
  };
}
