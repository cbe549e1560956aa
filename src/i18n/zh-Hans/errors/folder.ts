import type { FolderErrorCode } from '../../../core';
import type { ErrorTexts } from '../../errorTexts';

export const folderErrors: ErrorTexts<FolderErrorCode> = {};
