import { useTranslation } from 'react-i18next';

import { ConfirmDialog, useSnackbar } from '../../components';
import type { KnowledgeDocument } from '../../core';
import { deleteDocument } from '../../knowledge';
import { useServices } from '../../state/hooks';

interface RemoveDocumentDialogProps {
  document: KnowledgeDocument;
  onClose: () => void;
}

export function RemoveDocumentDialog({ document, onClose }: RemoveDocumentDialogProps) {
  const { t } = useTranslation('knowledge');
  const services = useServices();
  const { showError } = useSnackbar();

  function confirmRemoval() {
    onClose();
    deleteDocument(services, document.id).catch(showError);
  }

  return (
    <ConfirmDialog
      visible
      title={t('documents.removeTitle', { name: document.name })}
      message={t('documents.removeMessage')}
      confirmLabel={t('documents.removeConfirm')}
      destructive
      onConfirm={confirmRemoval}
      onClose={onClose}
    />
  );
}
