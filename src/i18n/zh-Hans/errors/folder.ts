import type { FolderErrorCode } from '../../../core';
import type { ErrorTexts } from '../../errorTexts';

export const folderErrors: ErrorTexts<FolderErrorCode> = {
  folder_name_invalid: {
    title: '请检查文件夹名称',
    description: '名称须为 1 到 {{maxLength}} 个字符。',
  },
  folder_cycle: { title: '无法移动到该位置', description: '文件夹不能移入自身或其子文件夹。' },
};
