import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, ListGroup, ListItem, useSnackbar } from '../../components';
import { useDeleteToolServerMutation } from '../../state/toolsApi';
import type { ToolServerSummary } from '../../tools';

interface DeleteServerRowProps {
  server: ToolServerSummary;
  onDeleted: () => void;
}

export function DeleteServerRow({ server, onDeleted }: DeleteServerRowProps) {
  const { t } = useTranslation(['tools', 'common']);
  const { showError } = useSnackbar();
  const [deleteServer] = useDeleteToolServerMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion() {
    setIsConfirming(false);
    deleteServer(server.id).unwrap().then(onDeleted, showError);
  }

  return (
    <>
      <ListGroup>
        <ListItem
          icon={Trash2}
          tone="error"
          title={t('delete.action')}
          onPress={() => setIsConfirming(true)}
        />
      </ListGroup>
      <ConfirmDialog
        visible={isConfirming}
        title={t('delete.title', { name: server.name })}
        message={t('delete.message')}
        confirmLabel={t('common:delete')}
        destructive
        onConfirm={confirmDeletion}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
