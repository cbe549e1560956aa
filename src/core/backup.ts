export type BackupErrorCode = 'archive_invalid' | 'passphrase_wrong';
