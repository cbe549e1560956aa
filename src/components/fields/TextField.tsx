import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { createStyles, useTheme } from '../../theme';
import { IconButton } from '../buttons/IconButton';
import { RowDivider } from '../lists/ListGroup';
import { Text } from '../primitives/Text';
import { FieldMessage } from './FieldMessage';
import { maskSecret } from './maskSecret';
import { TextInput, type TextInputProps } from './TextInput';
import { useFocusState } from './useFocusState';

export interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string;
  /** Marks the field when its error is explained elsewhere. */
  invalid?: boolean;
  hint?: string;
  /** Masks the value and adds a reveal button. A `key` still shows its last 4 characters. */
  secret?: 'key' | 'passphrase';
  trailing?: ReactNode;
  /** Makes the return key "Next", which calls this and keeps the keyboard open. */
  onNext?: () => void;
}

/** A labelled input, as a row of a `ListGroup`. */
export function TextField({
  label,
  error,
  invalid,
  hint,
  secret,
  trailing,
  onNext,
  style,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const { colors, spacing } = useTheme();
  const styles = useStyles();
  const { isFocused, focusHandlers } = useFocusState(inputProps);
  const [isRevealed, setIsRevealed] = useState(false);
  const isInvalid = invalid || !!error;
  const isHighlighted = isInvalid || isFocused;
  const highlightColor = isInvalid ? 'error' : 'accent';
  const showsKeySuffix = secret === 'key' && !isRevealed && !isFocused && inputProps.value !== '';
  const nextKeyProps =
    onNext &&
    ({ enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: onNext } as const);

  return (
    <View>
      <RowDivider inset={spacing.rowPadding} />
      <View style={styles.row}>
        <View style={[styles.column, !!trailing && styles.columnBeforeTrailing]}>
          <View style={styles.label}>
            <Text
              aria-hidden
              variant="caption"
              color={isHighlighted ? highlightColor : 'textTertiary'}
            >
              {label}
            </Text>
          </View>
          <View style={inputProps.multiline ? styles.multilineInputArea : styles.inputArea}>
            <TextInput
              aria-label={label}
              accessibilityHint={error ?? hint}
              secureTextEntry={!!secret && !isRevealed}
              style={[inputProps.multiline ? styles.multilineInput : styles.input, style]}
              mono={!!secret}
              {...nextKeyProps}
              {...inputProps}
              {...focusHandlers}
            />
            {showsKeySuffix && (
              <View aria-hidden style={styles.mask}>
                <Text variant="codeInline" numberOfLines={1} ellipsizeMode="head">
                  {maskSecret(inputProps.value)}
                </Text>
              </View>
            )}
          </View>
        </View>
        {trailing}
        {secret && (
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            label={t(isRevealed ? 'secret.hide' : 'secret.show', { label })}
            size={20}
            color="textTertiary"
            onPress={() => setIsRevealed(!isRevealed)}
            style={styles.revealButton}
          />
        )}
      </View>
      <FieldMessage error={error} hint={hint} />
      {isHighlighted && (
        <View style={[styles.underline, { backgroundColor: colors[highlightColor] }]} />
      )}
    </View>
  );
}

/** A single-line input extends this far up over its label, so that the whole row focuses it. */
const LABEL_OVERLAP = 28;
/** A multiline input extends only behind the opaque label, which hides the text that scrolls up. */
const MULTILINE_LABEL_OVERLAP = 18;

const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.rowPadding },
  column: { flex: 1 },
  columnBeforeTrailing: { marginRight: spacing.space8 },
  label: {
    zIndex: 1,
    marginTop: 10,
    paddingBottom: 2,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  inputArea: { marginTop: -LABEL_OVERLAP },
  input: { minHeight: sizes.twoLineRow, paddingTop: LABEL_OVERLAP, paddingBottom: spacing.space8 },
  multilineInputArea: { marginTop: -MULTILINE_LABEL_OVERLAP },
  multilineInput: {
    maxHeight: 266,
    paddingTop: MULTILINE_LABEL_OVERLAP,
    paddingBottom: spacing.space8,
  },
  mask: {
    ...StyleSheet.absoluteFill,
    top: LABEL_OVERLAP,
    bottom: spacing.space8,
    justifyContent: 'center',
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  revealButton: { marginRight: -spacing.space12 },
  underline: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 2 },
}));
