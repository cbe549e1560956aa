import type { BackupErrorCode } from '../../../core';
import type { ErrorTexts } from '../../errorTexts';

export const backupErrors: ErrorTexts<BackupErrorCode> = {
  archive_invalid: {
    title: 'Not a Keyfold backup',
    description: 'This file is damaged or was made by another app. Nothing was changed.',
  },
  archive_too_new: {
    title: 'Update Keyfold first',
    description:
      'This backup was made by a newer version of Keyfold. Update the app, then import it again. Nothing was changed.',
  },
  archive_too_large: {
    title: 'Backup too large',
    description: 'A backup can hold up to {{maxGigabytes}} GB. Nothing was changed.',
  },
  archive_exceeds_free_space: {
    title: 'Not enough space',
    description:
      'Free up at least {{missingMegabytes, number}} MB on this phone, then try again. Nothing was changed.',
  },
  passphrase_wrong: {
    title: 'Wrong passphrase',
    description:
      'Enter the passphrase that you chose for this backup. If it’s still refused, the file may be damaged: copy it to this phone again.',
  },
};
