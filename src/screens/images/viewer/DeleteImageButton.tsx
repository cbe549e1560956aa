import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, IconButton, useSnackbar } from '../../../components';
import type { GeneratedImage } from '../../../core';
import { useDeleteGeneratedImageMutation } from '../../../state/imagesApi';

interface DeleteImageButtonProps {
  image: GeneratedImage;
  onDeleted: () => void;
}

export function DeleteImageButton({ image, onDeleted }: DeleteImageButtonProps) {
  const { t } = useTranslation(['images', 'common']);
  const { showError } = useSnackbar();
  const [deleteImage] = useDeleteGeneratedImageMutation();
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  function confirmDeletion() {
    setIsDialogVisible(false);
    deleteImage(image).unwrap().then(onDeleted, showError);
  }

  return (
    <>
      <IconButton
        icon={Trash}
        label={t('viewer.delete')}
        onPress={() => setIsDialogVisible(true)}
      />
      <ConfirmDialog
        visible={isDialogVisible}
        title={t('viewer.deleteTitle')}
        message={t(image.chatId ? 'viewer.deleteFromChatMessage' : 'viewer.deleteMessage')}
        confirmLabel={t('common:delete')}
        destructive
        onConfirm={confirmDeletion}
        onClose={() => setIsDialogVisible(false)}
      />
    </>
  );
}
