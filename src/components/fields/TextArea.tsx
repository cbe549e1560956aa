import { createStyles } from '../../theme';
import { FieldMessage } from './FieldMessage';
import { TextInput, type TextInputProps } from './TextInput';
import { useFocusState } from './useFocusState';

interface TextAreaProps extends TextInputProps {
  /** The accessible name. A section header or a sheet title is the visible label. */
  label: string;
  error?: string;
  hint?: string;
}

/** An outlined multiline input, as one block of a form or sheet. */
export function TextArea({ label, error, hint, style, ...inputProps }: TextAreaProps) {
  const styles = useStyles();
  const { isFocused, focusHandlers } = useFocusState(inputProps);
  return (
    <>
      <TextInput
        multiline
        aria-label={label}
        style={[styles.input, isFocused && styles.focused, !!error && styles.invalid, style]}
        {...inputProps}
        {...focusHandlers}
      />
      <FieldMessage error={error} hint={hint} />
    </>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  input: {
    minHeight: 98,
    paddingHorizontal: spacing.rowPadding,
    paddingTop: spacing.space12,
    paddingBottom: spacing.space12,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.background,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
}));
