import type { BackupErrorCode } from '../../../core';
import type { ErrorTexts } from '../../errorTexts';

export const backupErrors: ErrorTexts<BackupErrorCode> = {
  archive_invalid: {
    title: 'Not a Keyfold backup',
    description: 'This file is damaged or was made by another app. Nothing was changed.',
  },
  passphrase_wrong: {
    title: 'Wrong passphrase',
    description: 'Enter the passphrase that you chose for this backup.',
  },
};
