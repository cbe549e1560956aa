import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { useTranslateError } from '../../i18n';
import { TextField, type TextFieldProps } from '../fields/TextField';
import { ListGroup } from '../lists/ListGroup';
import { ConfirmDialog } from './ConfirmDialog';
import type { DialogProps } from './Dialog';

interface TextPromptDialogProps
  extends
    Omit<DialogProps, 'children'>,
    Pick<TextFieldProps, 'label' | 'placeholder' | 'hint' | 'mono' | 'maxLength'> {
  initialValue?: string;
  /** Defaults to "Save". */
  confirmLabel?: string;
  /** Returns the error to show for `text`, if it has one. */
  validate?: (text: string) => string | undefined;
  /** Receives trimmed text that is not empty. The dialog then closes, or shows the rejection. */
  onSubmit: (text: string) => unknown;
  /** Renders content below the field that can replace its text. */
  renderAccessory?: (setText: (text: string) => void) => ReactNode;
}

export function TextPromptDialog({ visible, ...props }: TextPromptDialogProps) {
  return visible ? <OpenTextPromptDialog {...props} /> : null;
}

/** Waits one frame, because a sheet that closes in the same render dismisses the keyboard. */
function focusInput(input: TextInput | null) {
  if (input) requestAnimationFrame(() => input.focus());
}

function OpenTextPromptDialog({
  title,
  message,
  onClose,
  initialValue = '',
  confirmLabel,
  validate,
  onSubmit,
  renderAccessory,
  ...fieldProps
}: Omit<TextPromptDialogProps, 'visible'>) {
  const { t } = useTranslation();
  const translateError = useTranslateError();
  const [text, setText] = useState(initialValue);
  const [error, setError] = useState<string>();
  const [isSubmitting, setIsSubmitting] = useState(false);
  const trimmedText = text.trim();

  function changeText(nextText: string) {
    setText(nextText);
    setError(undefined);
  }

  async function submitText() {
    if (trimmedText === '' || isSubmitting) return;
    const validationError = validate?.(trimmedText);
    if (validationError) return setError(validationError);
    setIsSubmitting(true);
    try {
      await onSubmit(trimmedText);
      onClose();
    } catch (submitError) {
      setError(translateError(submitError).description);
    } finally {
      setIsSubmitting(false);
    }
  }

  return (
    <ConfirmDialog
      visible
      title={title}
      message={message}
      onClose={onClose}
      confirmLabel={confirmLabel ?? t('save')}
      confirmDisabled={trimmedText === ''}
      loading={isSubmitting}
      onConfirm={submitText}
    >
      <ListGroup>
        <TextField
          value={text}
          onChangeText={changeText}
          error={error}
          ref={focusInput}
          selectTextOnFocus
          enterKeyHint="done"
          onSubmitEditing={submitText}
          {...fieldProps}
        />
      </ListGroup>
      {renderAccessory?.(changeText)}
    </ConfirmDialog>
  );
}
