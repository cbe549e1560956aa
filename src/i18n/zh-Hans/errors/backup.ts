import type { BackupErrorCode } from '../../../core';
import type { ErrorTexts } from '../../errorTexts';

export const backupErrors: ErrorTexts<BackupErrorCode> = {
  archive_invalid: {
    title: '不是 Keyfold 备份',
    description: '该文件已损坏，或来自其他应用。现有数据未被更改。',
  },
  archive_too_new: {
    title: '请先更新 Keyfold',
    description: '此备份由较新版本的 Keyfold 导出。请更新应用后重新导入。现有数据未被更改。',
  },
  archive_too_large: {
    title: '备份过大',
    description: '备份最多可包含 {{maxGigabytes}} GB 数据。现有数据未被更改。',
  },
  archive_exceeds_free_space: {
    title: '存储空间不足',
    description:
      '请在这部手机上至少清理 {{missingMegabytes, number}} MB 空间后重试。现有数据未被更改。',
  },
  passphrase_wrong: {
    title: '密码错误',
    description:
      '请输入导出此备份时设置的密码。如果确认密码无误，文件可能已损坏，请重新传到这部手机。',
  },
};
