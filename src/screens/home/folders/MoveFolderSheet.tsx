import { useTranslation } from 'react-i18next';

import { useSnackbar } from '../../../components';
import type { Folder } from '../../../core';
import { useMoveFolderMutation } from '../../../state/homeApi';
import { FolderPickerSheet } from './FolderPickerSheet';

interface MoveFolderSheetProps {
  /** The sheet is open while this is not `null`. */
  folder: Folder | null;
  onClose: () => void;
}

export function MoveFolderSheet({ folder, onClose }: MoveFolderSheetProps) {
  const { t } = useTranslation('home');
  const { showError } = useSnackbar();
  const [moveFolder] = useMoveFolderMutation();

  function changeParent(parentId: string | null) {
    if (folder) moveFolder({ id: folder.id, parentId }).unwrap().catch(showError);
  }

  return (
    <FolderPickerSheet
      visible={folder !== null}
      title={t('moveToFolder')}
      rootLabel={t('folder.topLevel')}
      selectedFolderId={folder?.parentId ?? null}
      excludedFolderId={folder?.id}
      onSelect={changeParent}
      onClose={onClose}
    />
  );
}
