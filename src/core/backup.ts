export type BackupErrorCode =
  | 'archive_invalid'
  | 'archive_too_new'
  | 'archive_too_large'
  | 'archive_exceeds_free_space'
  | 'passphrase_wrong';
