import { useImperativeHandle, useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View, type TextInput } from 'react-native';

import { RowDivider, Text, TextField } from '../../../components';
import { createStyles, useTheme } from '../../../theme';
import { MacroText } from './MacroText';
import type { CharacterFormProps } from './useCharacterForm';

const PREVIEW_LINE_COUNT = 6;

interface MacroTextFieldProps extends CharacterFormProps {
  name: 'description' | 'personality' | 'scenario' | 'firstMes' | 'creatorNotes';
}

/**
 * A multiline field. Until it has focus, a preview with highlighted macros covers the input, so a
 * long text neither fills the screen nor captures its scrolling. Screen readers see only the input.
 */
export function MacroTextField({ control, name }: MacroTextFieldProps) {
  const { t } = useTranslation('characters');
  const { spacing } = useTheme();
  const styles = useStyles();
  const { field } = useController({ control, name });
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const showsPreview = !isFocused && field.value.trim() !== '';
  useImperativeHandle(field.ref, () => inputRef.current);

  return (
    <View>
      <View collapsable={false} style={showsPreview && styles.coveredField}>
        <TextField
          ref={inputRef}
          label={t(`fields.${name}.label`)}
          placeholder={t(`fields.${name}.placeholder`)}
          multiline
          value={field.value}
          onChangeText={field.onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
        />
      </View>
      {showsPreview && (
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={() => inputRef.current?.focus()}
          style={styles.preview}
        >
          <RowDivider inset={spacing.rowPadding} />
          <Text variant="caption" color="textTertiary">
            {t(`fields.${name}.label`)}
          </Text>
          <MacroText text={field.value} lineCount={PREVIEW_LINE_COUNT} />
        </Pressable>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  coveredField: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  preview: {
    gap: 2,
    paddingHorizontal: spacing.rowPadding,
    paddingTop: 10,
    paddingBottom: spacing.space8,
    backgroundColor: colors.surface,
  },
}));
