export type { ContentCounts } from './contentCounts';
export { eraseAllData, finishPendingErase } from './eraseAllData';
export { exportBackup } from './exportBackup';
export {
  exportFormSchema,
  getPassphraseStrength,
  MIN_PASSPHRASE_LENGTH,
  type ExportForm,
} from './exportForm';
export { getExportSummary, type ExportSummary } from './exportSummary';
export { importBackup, type BackupSummary } from './importBackup';
export type { ImportResult } from './merge/mergeBackup';
export { deleteOrphanedSecrets } from './secretReferences';
export type { BackupProgress } from './types';
