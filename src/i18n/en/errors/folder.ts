import type { FolderErrorCode } from '../../../core';
import type { ErrorTexts } from '../../errorTexts';

export const folderErrors: ErrorTexts<FolderErrorCode> = {
  folder_name_invalid: {
    title: 'Check the folder name',
    description: 'Use 1 to {{maxLength}} characters.',
  },
  folder_cycle: {
    title: 'Can’t move the folder there',
    description: 'A folder can’t go inside itself or one of its own subfolders.',
  },
};
