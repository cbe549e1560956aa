import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Search from 'lucide-react-native/icons/search';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BottomSheet,
  ConfirmDialog,
  ListGroup,
  ListItem,
  useSnackbar,
  type OverlayProps,
} from '../../components';
import {
  deleteKnowledgeBases,
  isEmbedModelMissing,
  rebuildIndex,
  type KnowledgeOverview,
} from '../../knowledge';
import { useServices } from '../../state/hooks';
import { DestinationNote } from './DestinationNote';

interface KnowledgeMenuSheetProps extends OverlayProps {
  overview: KnowledgeOverview;
  onOpenSearch: () => void;
}

type MenuDialog = 'rebuild' | 'delete';

export function KnowledgeMenuSheet({
  visible,
  overview,
  onOpenSearch,
  onClose,
}: KnowledgeMenuSheetProps) {
  const { knowledgeBase, status, chunkCount } = overview;
  const { t } = useTranslation(['knowledge', 'common']);
  const services = useServices();
  const { showError } = useSnackbar();
  const [openDialog, setOpenDialog] = useState<MenuDialog | null>(null);
  const closeDialog = () => setOpenDialog(null);

  function showDialog(dialog: MenuDialog) {
    onClose();
    setOpenDialog(dialog);
  }

  function confirmRebuild() {
    closeDialog();
    rebuildIndex(services, knowledgeBase.folderId).catch(showError);
  }

  function confirmDeletion() {
    closeDialog();
    deleteKnowledgeBases(services, [knowledgeBase.folderId]).catch(showError);
  }

  return (
    <>
      <BottomSheet visible={visible} title={t('title')} onClose={onClose}>
        <ListGroup>
          <ListItem
            icon={Search}
            title={t('search.title')}
            disabled={status.availability !== 'available'}
            onPress={onOpenSearch}
          />
          <ListItem
            icon={RefreshCw}
            title={t('rebuild.action')}
            disabled={chunkCount === 0 || isEmbedModelMissing(knowledgeBase)}
            onPress={() => showDialog('rebuild')}
          />
        </ListGroup>
        <ListGroup>
          <ListItem
            icon={Trash}
            tone="error"
            title={t('menu.delete')}
            onPress={() => showDialog('delete')}
          />
        </ListGroup>
      </BottomSheet>
      <ConfirmDialog
        visible={openDialog === 'rebuild'}
        title={t('rebuild.confirmTitle')}
        message={t('rebuild.confirmMessage')}
        confirmLabel={t('rebuild.action')}
        onConfirm={confirmRebuild}
        onClose={closeDialog}
      >
        <DestinationNote overview={overview} />
      </ConfirmDialog>
      <ConfirmDialog
        visible={openDialog === 'delete'}
        title={t('menu.deleteTitle')}
        message={t('menu.deleteMessage')}
        confirmLabel={t('common:delete')}
        destructive
        onConfirm={confirmDeletion}
        onClose={closeDialog}
      />
    </>
  );
}
