import { Platform, type TextStyle } from 'react-native';

import type { Language } from '../core';

// Given weight 700 or the italic style, Android looks for "<fontFamily>_bold.ttf" or "_italic.ttf"
// and otherwise uses the system font. iOS needs both values to select the face.
const boldWeight = Platform.OS === 'android' ? '600' : '700';
const italicStyle = Platform.OS === 'android' ? 'normal' : 'italic';

/** `fontFamily` selects the bundled file. `fontWeight` also applies to the system's CJK glyphs. */
export const fonts = {
  regular: { fontFamily: 'Inter-Regular', fontWeight: '400' },
  medium: { fontFamily: 'Inter-Medium', fontWeight: '500' },
  semiBold: { fontFamily: 'Inter-SemiBold', fontWeight: '600' },
  bold: { fontFamily: 'Inter-Bold', fontWeight: boldWeight },
  italic: { fontFamily: 'Inter-Italic', fontWeight: '400', fontStyle: italicStyle },
  semiBoldItalic: { fontFamily: 'Inter-SemiBoldItalic', fontWeight: '600', fontStyle: italicStyle },
  mono: { fontFamily: 'JetBrainsMono-Regular', fontWeight: '400' },
  monoMedium: { fontFamily: 'JetBrainsMono-Medium', fontWeight: '500' },
} satisfies Record<string, TextStyle>;

export type FontName = keyof typeof fonts;
export type TextVariant = keyof ReturnType<typeof createTypography>;

export function createTypography(language: Language) {
  const isChinese = language === 'zh-Hans';

  function createVariant(font: FontName, fontSize: number, lineHeight: number, letterSpacing = 0) {
    return { ...fonts[font], fontSize, lineHeight, letterSpacing: isChinese ? 0 : letterSpacing };
  }

  return {
    display: createVariant('bold', 28, 34, -0.6),
    title: createVariant('bold', 20, 26, -0.3),
    headline: createVariant('semiBold', 17, 22, -0.2),
    bodyLarge: createVariant('regular', 16, 24, -0.1),
    body: createVariant('regular', 15, 20),
    bodySmall: createVariant('regular', 14, 20),
    footnote: createVariant('regular', 13, 18),
    caption: createVariant('regular', 12, 16),
    tabLabel: createVariant('semiBold', 11, 14),
    overline: {
      ...(isChinese ? createVariant('bold', 13, 18) : createVariant('bold', 11, 14, 0.8)),
      textTransform: 'uppercase',
    },
    code: createVariant('mono', 13, 20),
    codeInline: createVariant('mono', 14, 22),
  } satisfies Record<string, TextStyle>;
}
