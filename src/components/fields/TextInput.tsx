import { useContext, useState, type Ref } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { createStyles, useTheme } from '../../theme';
import { MaxFontScaleContext } from '../primitives/Text';

export interface TextInputProps extends NativeTextInputProps {
  value: string;
  /** For URLs and identifiers: monospace, without autocorrection or capitalisation. */
  mono?: boolean;
  ref?: Ref<NativeTextInput>;
}

const verbatimInputProps = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
} as const;

/**
 * The themed input without a frame. Inside a sheet or dialog, Paper's `Portal` delivers a new
 * `value` one render late, which would move the caret and cancel IME composition. The input
 * therefore holds the typed text itself, and adopts `value` whenever that changes.
 */
export function TextInput({ value, onChangeText, mono, style, ...inputProps }: TextInputProps) {
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const maxFontScale = useContext(MaxFontScaleContext);
  const [text, setText] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    setText(value);
  }

  function handleChangeText(nextText: string) {
    setText(nextText);
    onChangeText?.(nextText);
  }

  return (
    <NativeTextInput
      value={text}
      onChangeText={handleChangeText}
      maxFontSizeMultiplier={maxFontScale}
      placeholderTextColor={colors.textTertiary}
      cursorColor={colors.accent}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      style={[styles.input, inputProps.multiline && styles.multiline, mono && styles.mono, style]}
      {...(mono && verbatimInputProps)}
      {...inputProps}
    />
  );
}

const useStyles = createStyles(({ colors, fonts, typography }) => {
  // On iOS, a line height moves the text of a single-line input off centre.
  const { lineHeight, ...font } = typography.bodyLarge;
  return {
    input: {
      ...font,
      minWidth: 0,
      padding: 0,
      color: colors.textPrimary,
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    mono: { ...fonts.mono, fontSize: typography.codeInline.fontSize },
    multiline: { lineHeight, textAlignVertical: 'top' },
  };
});
