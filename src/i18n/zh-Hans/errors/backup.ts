import type { BackupErrorCode } from '../../../core';
import type { ErrorTexts } from '../../errorTexts';

export const backupErrors: ErrorTexts<BackupErrorCode> = {
  archive_invalid: {
    title: '不是 Keyfold 备份',
    description: '该文件已损坏，或来自其他应用。现有数据未被更改。',
  },
  passphrase_wrong: { title: '密码错误', description: '请输入导出此备份时设置的密码。' },
};
