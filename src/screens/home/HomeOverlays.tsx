import { ChatActionsSheet } from './ChatActionsSheet';
import { DeleteFolderDialog } from './folders/DeleteFolderDialog';
import { FolderActionsSheet } from './folders/FolderActionsSheet';
import { NewFolderDialog, RenameFolderDialog } from './folders/folderNameDialogs';
import { MoveFolderSheet } from './folders/MoveFolderSheet';
import { NewChatSheet } from './newChat/NewChatSheet';
import type { HomeOverlay } from './overlayContext';

interface HomeOverlaysProps {
  overlay: HomeOverlay | null;
  onOpen: (overlay: HomeOverlay) => void;
  onClose: () => void;
}

/** Sheets stay mounted so that they can slide out. Dialogs exist only while they are open. */
export function HomeOverlays({ overlay, onOpen, onClose }: HomeOverlaysProps) {
  return (
    <>
      <NewChatSheet
        visible={overlay?.type === 'new_chat'}
        initialFolderId={overlay?.type === 'new_chat' ? overlay.folderId : null}
        onClose={onClose}
      />
      <ChatActionsSheet
        visible={overlay?.type === 'chat_actions'}
        chatId={overlay?.type === 'chat_actions' ? overlay.chatId : null}
        onClose={onClose}
      />
      <FolderActionsSheet
        folder={overlay?.type === 'folder_actions' ? overlay.folder : null}
        onOpen={onOpen}
        onClose={onClose}
      />
      <MoveFolderSheet
        folder={overlay?.type === 'move_folder' ? overlay.folder : null}
        onClose={onClose}
      />
      {overlay?.type === 'new_folder' && (
        <NewFolderDialog parentId={overlay.parentId} onClose={onClose} />
      )}
      {overlay?.type === 'rename_folder' && (
        <RenameFolderDialog folder={overlay.folder} onClose={onClose} />
      )}
      {overlay?.type === 'delete_folder' && (
        <DeleteFolderDialog folder={overlay.folder} onClose={onClose} />
      )}
    </>
  );
}
