import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  BottomSheet,
  Button,
  DiscardDialog,
  FormTextField,
  ListGroup,
  TextArea,
  type OverlayProps,
} from '../../components';
import { useTranslateError } from '../../i18n';
import { addPastedText, type PastedText } from '../../knowledge';
import { useServices } from '../../state/hooks';
import { createStyles } from '../../theme';

export function PasteTextSheet({
  visible,
  folderId,
  onClose,
}: OverlayProps & { folderId: string }) {
  const { t } = useTranslation('knowledge');
  const styles = useStyles();
  const services = useServices();
  const translateError = useTranslateError();
  const { control, formState, handleSubmit, reset, setError } = useForm<PastedText>({
    defaultValues: { name: '', text: '' },
  });
  const { field, fieldState } = useController({ control, name: 'text' });
  const [isDiscardVisible, setIsDiscardVisible] = useState(false);

  function closeSheet() {
    reset();
    setIsDiscardVisible(false);
    onClose();
  }

  async function addText(pastedText: PastedText) {
    try {
      await addPastedText(services, folderId, pastedText);
      closeSheet();
    } catch (error) {
      setError('text', { message: translateError(error).description });
    }
  }

  return (
    <>
      <BottomSheet
        visible={visible}
        title={t('documents.pasteText')}
        fullHeight
        scrollable={false}
        swipeable={false}
        footer={
          <Button
            label={t('paste.add')}
            disabled={field.value.trim() === ''}
            loading={formState.isSubmitting}
            onPress={() => handleSubmit(addText)()}
          />
        }
        onClose={formState.isDirty ? () => setIsDiscardVisible(true) : closeSheet}
      >
        <View style={styles.content}>
          <ListGroup>
            <FormTextField control={control} name="name" label={t('paste.name')} />
          </ListGroup>
          <TextArea
            label={t('paste.text')}
            placeholder={t('paste.placeholder')}
            value={field.value}
            error={fieldState.error?.message}
            onChangeText={field.onChange}
            style={styles.text}
          />
        </View>
      </BottomSheet>
      <DiscardDialog
        visible={isDiscardVisible}
        onConfirm={closeSheet}
        onClose={() => setIsDiscardVisible(false)}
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
  text: { flex: 1 },
}));
