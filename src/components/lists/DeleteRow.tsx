import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSnackbar } from '../feedback/Snackbar';
import { ConfirmDialog } from '../overlays/ConfirmDialog';
import { ListGroup } from './ListGroup';
import { ListItem } from './ListItem';

interface DeleteRowProps {
  label: string;
  /** The title of the confirmation dialog. */
  title: string;
  /** Names what is lost. */
  message: string;
  /** A rejection is shown in the snackbar. */
  onDelete: () => Promise<unknown>;
}

/** The separate row at the end of an editor that deletes its item after a confirmation. */
export function DeleteRow({ label, title, message, onDelete }: DeleteRowProps) {
  const { t } = useTranslation();
  const { showError } = useSnackbar();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion() {
    setIsConfirming(false);
    onDelete().catch(showError);
  }

  return (
    <ListGroup>
      <ListItem icon={Trash2} tone="error" title={label} onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        visible={isConfirming}
        title={title}
        message={message}
        confirmLabel={t('delete')}
        destructive
        onConfirm={confirmDeletion}
        onClose={() => setIsConfirming(false)}
      />
    </ListGroup>
  );
}
