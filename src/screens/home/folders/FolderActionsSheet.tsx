import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import BookOpen from 'lucide-react-native/icons/book-open';
import Folder from 'lucide-react-native/icons/folder';
import FolderInput from 'lucide-react-native/icons/folder-input';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import SquarePen from 'lucide-react-native/icons/square-pen';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { BottomSheet, IconTile, ListGroup, ListItem, useSnackbar } from '../../../components';
import type { FolderNode } from '../../../folders';
import { useAppNavigation } from '../../../navigation/routes';
import { useReorderFolderMutation } from '../../../state/homeApi';
import type { HomeOverlay } from '../overlayContext';

interface FolderActionsSheetProps {
  /** The sheet is open while this is not `null`. */
  folder: FolderNode | null;
  /** Replaces this sheet with another overlay. */
  onOpen: (overlay: HomeOverlay) => void;
  onClose: () => void;
}

export function FolderActionsSheet({ folder, onOpen, onClose }: FolderActionsSheetProps) {
  return (
    <BottomSheet
      visible={folder !== null}
      title={folder?.name ?? ''}
      subtitle={folder?.parentId ? folder.path : undefined}
      leading={<IconTile icon={Folder} />}
      onClose={onClose}
    >
      {folder && <FolderActions folder={folder} onOpen={onOpen} onClose={onClose} />}
    </BottomSheet>
  );
}

function FolderActions({
  folder,
  onOpen,
  onClose,
}: FolderActionsSheetProps & { folder: FolderNode }) {
  const { t } = useTranslation('home');
  const navigation = useAppNavigation();
  const { showError } = useSnackbar();
  const [reorderFolder] = useReorderFolderMutation();
  const { id, siblingIndex } = folder;

  function openKnowledgeBase() {
    onClose();
    navigation.navigate('KnowledgeBase', { folderId: id });
  }

  function moveToIndex(index: number) {
    onClose();
    reorderFolder({ id, siblingIndex: index }).unwrap().catch(showError);
  }

  return (
    <>
      <ListGroup>
        <ListItem
          icon={SquarePen}
          title={t('folder.newChatHere')}
          onPress={() => onOpen({ type: 'new_chat', folderId: id })}
        />
        <ListItem
          icon={FolderPlus}
          title={t('folder.newSubfolder')}
          onPress={() => onOpen({ type: 'new_folder', parentId: id })}
        />
        <ListItem
          icon={BookOpen}
          title={t('folder.knowledgeBase')}
          chevron
          onPress={openKnowledgeBase}
        />
      </ListGroup>
      <ListGroup>
        <ListItem
          icon={Pencil}
          title={t('rename')}
          onPress={() => onOpen({ type: 'rename_folder', folder })}
        />
        <ListItem
          icon={FolderInput}
          title={t('moveToFolder')}
          chevron
          onPress={() => onOpen({ type: 'move_folder', folder })}
        />
        {siblingIndex > 0 && (
          <ListItem
            icon={ArrowUp}
            title={t('folder.moveUp')}
            onPress={() => moveToIndex(siblingIndex - 1)}
          />
        )}
        {!folder.isLastSibling && (
          <ListItem
            icon={ArrowDown}
            title={t('folder.moveDown')}
            onPress={() => moveToIndex(siblingIndex + 1)}
          />
        )}
      </ListGroup>
      <ListGroup>
        <ListItem
          icon={Trash2}
          tone="error"
          title={t('deleteFolder.action')}
          onPress={() => onOpen({ type: 'delete_folder', folder })}
        />
      </ListGroup>
    </>
  );
}
