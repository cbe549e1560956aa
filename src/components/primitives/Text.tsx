import { createContext, useContext } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import {
  MAX_FONT_SCALE,
  useTheme,
  type ColorName,
  type FontName,
  type TextVariant,
} from '../../theme';

export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Replaces the variant's font. */
  font?: FontName;
  align?: 'left' | 'center' | 'right';
  /** Gives all digits the same width. */
  tabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  font,
  align,
  tabular,
  style,
  ...textProps
}: TextProps) {
  const { colors, fonts, typography } = useTheme();
  const maxFontScale = useContext(MaxFontScaleContext);
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      style={[
        typography[variant],
        { color: colors[color] },
        font && fonts[font],
        align && { textAlign: align },
        tabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...textProps}
    />
  );
}
