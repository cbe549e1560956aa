import { useTranslation } from 'react-i18next';

import { TextPromptDialog } from '../../../components';
import type { Folder } from '../../../core';
import { useCreateFolderMutation, useRenameFolderMutation } from '../../../state/homeApi';

interface NewFolderDialogProps {
  parentId: string | null;
  onCreated?: (folderId: string) => void;
  onClose: () => void;
}

export function NewFolderDialog({ parentId, onCreated, onClose }: NewFolderDialogProps) {
  const { t } = useTranslation('home');
  const [createFolder] = useCreateFolderMutation();
  return (
    <TextPromptDialog
      visible
      title={t(parentId ? 'folder.newSubfolder' : 'newFolder')}
      label={t('folder.name')}
      confirmLabel={t('folder.create')}
      onSubmit={name => createFolder({ name, parentId }).unwrap().then(onCreated)}
      onClose={onClose}
    />
  );
}

export function RenameFolderDialog({ folder, onClose }: { folder: Folder; onClose: () => void }) {
  const { t } = useTranslation('home');
  const [renameFolder] = useRenameFolderMutation();
  return (
    <TextPromptDialog
      visible
      title={t('folder.renameTitle')}
      label={t('folder.name')}
      initialValue={folder.name}
      onSubmit={name => renameFolder({ id: folder.id, name }).unwrap()}
      onClose={onClose}
    />
  );
}
