import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '../../theme';
import { Button } from '../buttons/Button';
import { TextArea } from '../fields/TextArea';
import { BottomSheet } from './BottomSheet';
import { DiscardDialog } from './discardGuard';
import type { OverlayProps } from './Overlay';

interface TextEditorSheetProps extends OverlayProps {
  title: string;
  subtitle?: string;
  /** The text that the editor opens with. */
  value: string;
  placeholder?: string;
  hint?: string;
  mono?: boolean;
  /** Returns the error to show for `text`, if it has one. */
  validate?: (text: string) => string | undefined;
  /** Called with valid text when the user presses Done. The sheet then closes. */
  onSubmit: (text: string) => void;
}

/** A full-height editor for a long text, such as a prompt. It asks before discarding changes. */
export function TextEditorSheet({
  visible,
  onClose,
  title,
  subtitle,
  value,
  validate,
  onSubmit,
  ...areaProps
}: TextEditorSheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [editedText, setEditedText] = useState<string | null>(null);
  const [error, setError] = useState<string>();
  const [isDiscardVisible, setIsDiscardVisible] = useState(false);
  const text = editedText ?? value;

  function changeText(nextText: string | null) {
    setEditedText(nextText);
    setError(undefined);
  }

  function closeEditor() {
    changeText(null);
    setIsDiscardVisible(false);
    onClose();
  }

  function submitText() {
    const validationError = validate?.(text);
    if (validationError) return setError(validationError);
    onSubmit(text);
    closeEditor();
  }

  return (
    <>
      <BottomSheet
        visible={visible}
        onClose={text === value ? closeEditor : () => setIsDiscardVisible(true)}
        title={title}
        subtitle={subtitle}
        fullHeight
        scrollable={false}
        swipeable={false}
        footer={<Button label={t('done')} onPress={submitText} />}
      >
        <View style={styles.content}>
          <TextArea
            label={title}
            value={text}
            onChangeText={changeText}
            error={error}
            style={styles.input}
            {...areaProps}
          />
        </View>
      </BottomSheet>
      <DiscardDialog
        visible={isDiscardVisible}
        onClose={() => setIsDiscardVisible(false)}
        onConfirm={closeEditor}
      />
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: {
    flex: 1,
    gap: spacing.space12,
    paddingHorizontal: spacing.space16,
    paddingBottom: spacing.space4,
  },
  input: { flex: 1 },
}));
