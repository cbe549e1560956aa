import Undo2 from 'lucide-react-native/icons/undo-2';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable, View } from 'react-native';

import { useFormatters } from '../../i18n';
import { CJK_RANGES } from '../../text';
import { createStyles, useFontScale, useTheme } from '../../theme';
import { Badge } from '../feedback/Badge';
import { RowDivider } from '../lists/ListGroup';
import { Text } from '../primitives/Text';
import { FieldMessage } from './FieldMessage';
import { parseNumberInput } from './parseNumberInput';
import { TextInput } from './TextInput';
import { useFocusState } from './useFocusState';

export interface NumberFieldProps {
  label: string;
  /** Follows the label, such as "characters". */
  detail?: string;
  value: number | null;
  /** Reports every edit, valid or not: `null` for blank text and `NaN` for unreadable text. */
  onChange: (value: number | null) => void;
  /** Reports a valid value once an edit ends, for settings that have no Save button. */
  onCommit?: (value: number | null) => void;
  min: number;
  max?: number;
  /** The minimum number of decimal places shown. With 0, only whole numbers are valid. */
  fractionDigits?: number;
  /** Makes `null` valid. It reads as `placeholder`. */
  optional?: boolean;
  /** Defaults to "Auto" for an optional field. */
  placeholder?: string;
  prefix?: string;
  suffix?: string;
  /** While `value` differs from it, a badge offers to restore it. */
  defaultValue?: number | null;
  /** Shown unless `value` is out of range, which has its own message. */
  error?: string;
}

const DIGIT_WIDTH = 9;
const CJK_CHARACTER_PATTERN = new RegExp(`[${CJK_RANGES}]`, 'gu');
/** Extends the 22-high badge to a touch target of 48, the height of a one-line row. */
const LABEL_PADDING = 13;
/** The number pads of iOS have no minus sign. */
const SIGNED_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

/** A numeric setting, as a row of a `ListGroup`. */
export function NumberField({
  label,
  detail,
  value,
  onChange,
  onCommit,
  min,
  max = Infinity,
  fractionDigits = 0,
  optional = false,
  placeholder,
  prefix = '',
  suffix = '',
  defaultValue,
  error,
  children,
}: NumberFieldProps & { children?: ReactNode }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const fontScale = useFontScale();
  const { spacing } = useTheme();
  const styles = useStyles();
  const [typedText, setTypedText] = useState<string | null>(null);
  const { isFocused, focusHandlers } = useFocusState({ onBlur: finishEditing });

  const isInteger = fractionDigits === 0;
  const unsignedKeyboardType = isInteger ? 'number-pad' : 'decimal-pad';
  const isValid =
    value === null
      ? optional
      : value >= min && value <= max && (!isInteger || Number.isInteger(value));
  const message = isValid ? error : formatRangeError();
  const unsetText = placeholder ?? (optional ? t('number.auto') : '');
  const text = typedText ?? formatValue(value);
  const inputWidth =
    Math.max(countColumns(text || unsetText), 4) * DIGIT_WIDTH * fontScale + spacing.space16;

  // A value from the slider or from the caller replaces the typed text.
  const [previousValue, setPreviousValue] = useState(value);
  if (!Object.is(value, previousValue)) {
    setPreviousValue(value);
    if (typedText !== null && !Object.is(value, parseText(typedText))) setTypedText(null);
  }

  function formatValue(number: number | null): string {
    if (number === null || Number.isNaN(number)) return '';
    const paddedDigits = number.toFixed(fractionDigits);
    const decimalDigits = Number(paddedDigits) === number ? paddedDigits : String(number);
    return prefix + (isInteger ? formatNumber(number) : decimalDigits) + suffix;
  }

  function formatRangeError(): string {
    if (max === Infinity) return t('number.minimum', { min });
    return t(isInteger ? 'number.integerRange' : 'number.decimalRange', { min, max });
  }

  function parseText(inputText: string) {
    return parseNumberInput(inputText.replace(prefix, '').replace(suffix, ''), { isInteger });
  }

  function handleChangeText(nextText: string) {
    setTypedText(nextText);
    onChange(parseText(nextText));
  }

  function finishEditing() {
    if (typedText === null || !isValid) return;
    setTypedText(null);
    onCommit?.(value);
  }

  // Leaving the screen with the keyboard open unmounts the input without a blur event.
  const handleUnmount = useEffectEvent(finishEditing);
  useEffect(() => () => handleUnmount(), []);

  function restoreValue(restoredValue: number | null) {
    onChange(restoredValue);
    onCommit?.(restoredValue);
  }

  return (
    <View>
      <RowDivider inset={spacing.rowPadding} />
      <View style={styles.row}>
        <View style={styles.labels}>
          <Text font="medium">{label}</Text>
          {!!detail && (
            <Text variant="caption" color="textTertiary">
              {detail}
            </Text>
          )}
          {defaultValue !== undefined && defaultValue !== value && (
            <DefaultBadge
              label={label}
              value={formatValue(defaultValue) || unsetText}
              onPress={() => restoreValue(defaultValue)}
            />
          )}
        </View>
        <View style={[styles.inputArea, { width: inputWidth }]}>
          <View
            style={[styles.inputFill, isFocused && styles.focused, !!message && styles.invalid]}
          />
          <TextInput
            aria-label={label}
            accessibilityHint={message}
            value={text}
            onChangeText={handleChangeText}
            placeholder={unsetText}
            keyboardType={min < 0 ? SIGNED_KEYBOARD_TYPE : unsignedKeyboardType}
            enterKeyHint="done"
            selectTextOnFocus
            style={styles.input}
            {...focusHandlers}
          />
        </View>
      </View>
      {children}
      <FieldMessage error={message} />
    </View>
  );
}

/** A Chinese character is as wide as two digits. */
function countColumns(text: string): number {
  return text.length + (text.match(CJK_CHARACTER_PATTERN)?.length ?? 0);
}

interface DefaultBadgeProps {
  label: string;
  value: string;
  onPress: () => void;
}

function DefaultBadge({ label, value, onPress }: DefaultBadgeProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={t('number.restoreDefault', { label, value })}
      onPress={onPress}
      style={({ pressed }) => [styles.badgeTarget, pressed && styles.pressed]}
    >
      <Badge tone="accent" icon={Undo2} label={t('number.default', { value })} />
    </Pressable>
  );
}

const useStyles = createStyles(
  ({ colors, fonts, opacity, radius, sizes, spacing, typography }) => ({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.space8,
      paddingHorizontal: spacing.rowPadding,
    },
    labels: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: spacing.space8,
      rowGap: spacing.space4,
      paddingVertical: LABEL_PADDING,
    },
    badgeTarget: { marginVertical: -LABEL_PADDING, paddingVertical: LABEL_PADDING },
    pressed: { opacity: opacity.pressed },
    inputArea: { maxWidth: '60%' },
    inputFill: {
      position: 'absolute',
      top: 10,
      bottom: 10,
      left: 0,
      right: 0,
      borderRadius: radius.small,
      borderWidth: 1,
      borderColor: colors.surfaceVariant,
      backgroundColor: colors.surfaceVariant,
    },
    focused: { borderColor: colors.accent },
    invalid: { borderColor: colors.error },
    input: {
      ...fonts.medium,
      position: 'relative',
      minHeight: sizes.oneLineRow,
      paddingVertical: spacing.space12,
      fontSize: typography.bodySmall.fontSize,
      fontVariant: ['tabular-nums'],
      textAlign: 'center',
    },
  })
);
