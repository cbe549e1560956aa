import { Platform } from 'react-native';

export const spacing = {
  space4: 4,
  space8: 8,
  space12: 12,
  space16: 16,
  space20: 20,
  space24: 24,
  space32: 32,
  screenMargin: 16,
  rowPadding: 14,
};

export const radius = { small: 6, control: 10, card: 12, panel: 14, sheet: 20, full: 999 };

export const sizes = {
  touchTarget: Platform.OS === 'android' ? 48 : 44,
  appBar: 52,
  tabBar: 50,
  button: 48,
  oneLineRow: 48,
  twoLineRow: 60,
  /** The bottom padding of a list that has a `FloatingActionButton` over it. */
  floatingButtonInset: 72,
};

export const motion = { durationShort: 120, durationMedium: 200 };

export const opacity = { pressed: 0.8, disabled: 0.45 };

export const shadows = { floating: '0 6px 20px rgba(0, 0, 0, 0.24)' };

export const MAX_FONT_SCALE = 2;

/** Bar labels stop growing at this font scale. Above it, side-by-side content stacks. */
export const LARGE_FONT_SCALE = 1.3;

/** A window is narrow below this width, at a font scale of 1. */
export const NARROW_WINDOW_WIDTH = 350;
