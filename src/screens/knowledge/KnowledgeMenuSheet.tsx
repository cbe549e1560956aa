import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BottomSheet,
  ConfirmDialog,
  DeleteRow,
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

export function KnowledgeMenuSheet({
  visible,
  overview,
  onOpenSearch,
  onClose,
}: KnowledgeMenuSheetProps) {
  const { knowledgeBase, status, chunkCount } = overview;
  const { t } = useTranslation('knowledge');
  const services = useServices();
  const { showError } = useSnackbar();
  const [isConfirmingRebuild, setIsConfirmingRebuild] = useState(false);

  function requestRebuild() {
    onClose();
    setIsConfirmingRebuild(true);
  }

  function confirmRebuild() {
    setIsConfirmingRebuild(false);
    rebuildIndex(services, knowledgeBase.folderId).catch(showError);
  }

  async function deleteKnowledgeBase() {
    onClose();
    await deleteKnowledgeBases(services, [knowledgeBase.folderId]);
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
            onPress={requestRebuild}
          />
        </ListGroup>
        <DeleteRow
          label={t('menu.delete')}
          title={t('menu.deleteTitle')}
          message={t('menu.deleteMessage')}
          onDelete={deleteKnowledgeBase}
        />
      </BottomSheet>
      <ConfirmDialog
        visible={isConfirmingRebuild}
        title={t('rebuild.confirmTitle')}
        message={t('rebuild.confirmMessage')}
        confirmLabel={t('rebuild.action')}
        onConfirm={confirmRebuild}
        onClose={() => setIsConfirmingRebuild(false)}
      >
        <DestinationNote overview={overview} />
      </ConfirmDialog>
    </>
  );
}
