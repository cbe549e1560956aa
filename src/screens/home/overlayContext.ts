import { createContext, useContext } from 'react';

import type { FolderNode } from '../../folders';

/** The sheet or dialog that is open over Home. */
export type HomeOverlay =
  | { type: 'new_chat'; folderId: string | null }
  | { type: 'new_folder'; parentId: string | null }
  | { type: 'chat_actions'; chatId: string }
  | {
      type: 'folder_actions' | 'rename_folder' | 'move_folder' | 'delete_folder';
      folder: FolderNode;
    };

export const OpenOverlayContext = createContext<(overlay: HomeOverlay) => void>(() => {});

export function useOpenOverlay() {
  return useContext(OpenOverlayContext);
}
