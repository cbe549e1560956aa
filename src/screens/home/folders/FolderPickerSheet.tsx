import Check from 'lucide-react-native/icons/check';
import Folder from 'lucide-react-native/icons/folder';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Inbox from 'lucide-react-native/icons/inbox';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BottomSheet,
  Button,
  getRowPosition,
  Icon,
  ListGroup,
  ListItem,
  QueryStatus,
  SheetFlatList,
  useListContentStyle,
  type OverlayProps,
} from '../../../components';
import { isInSubtree } from '../../../folders';
import { useListFoldersQuery } from '../../../state/homeApi';
import { Indent } from '../tree/Indent';
import { NewFolderDialog } from './folderNameDialogs';

interface FolderOptionsProps {
  /** The name of the choice `null`. */
  rootLabel: string;
  selectedFolderId: string | null;
  /** This folder and the folders inside it are not offered. */
  excludedFolderId?: string;
  onSelect: (folderId: string | null) => void;
}

interface FolderPickerSheetProps extends FolderOptionsProps, OverlayProps {
  title: string;
}

/** Closes after a choice, and calls `onSelect` only when the choice is another folder. */
export function FolderPickerSheet({
  visible,
  title,
  onSelect,
  onClose,
  ...optionProps
}: FolderPickerSheetProps) {
  const { t } = useTranslation('home');
  const [isCreatingFolder, setIsCreatingFolder] = useState(false);

  function selectFolder(folderId: string | null) {
    if (folderId !== optionProps.selectedFolderId) onSelect(folderId);
    onClose();
  }

  return (
    <>
      <BottomSheet
        visible={visible}
        title={title}
        scrollable={false}
        onClose={onClose}
        footer={
          <Button
            label={t('newFolder')}
            icon={FolderPlus}
            variant="tonal"
            onPress={() => setIsCreatingFolder(true)}
          />
        }
      >
        <FolderOptions {...optionProps} onSelect={selectFolder} />
      </BottomSheet>
      {isCreatingFolder && (
        <NewFolderDialog
          parentId={null}
          onCreated={selectFolder}
          onClose={() => setIsCreatingFolder(false)}
        />
      )}
    </>
  );
}

function FolderOptions({
  rootLabel,
  selectedFolderId,
  excludedFolderId,
  onSelect,
}: FolderOptionsProps) {
  const contentStyle = useListContentStyle();
  const query = useListFoldersQuery();
  if (!query.data) return <QueryStatus query={query} />;

  const options = [
    { id: null, name: rootLabel, path: rootLabel, ancestorIds: [] },
    ...query.data.filter(folder => !excludedFolderId || !isInSubtree(folder, excludedFolderId)),
  ];
  return (
    <SheetFlatList
      data={options}
      keyExtractor={option => option.id ?? 'root'}
      contentContainerStyle={contentStyle}
      renderItem={({ item: { id, name, path, ancestorIds }, index }) => (
        <ListGroup {...getRowPosition(index, options.length)}>
          <ListItem
            role="radio"
            aria-checked={id === selectedFolderId}
            accessibilityLabel={path}
            leading={
              <Indent depth={ancestorIds.length}>
                <Icon icon={id ? Folder : Inbox} />
              </Indent>
            }
            title={name}
            accessory={id === selectedFolderId && <Icon icon={Check} size={18} color="accent" />}
            selected={id === selectedFolderId}
            onPress={() => onSelect(id)}
          />
        </ListGroup>
      )}
    />
  );
}
