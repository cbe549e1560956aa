import { throwIfCancelled } from '../core';
import { formatIsoDate } from '../text';
import { assertArchiveFits } from './archive/limits';
import { writeContents } from './archive/writeContents';
import { exportRequestSchema, type ExportRequest } from './exportForm';
import { countStoredBytes } from './exportSummary';
import type { BackupDependencies, TaskOptions } from './types';
import { withStagingDirectory } from './withStagingDirectory';

/** The contents and their archive exist at the same time, and PDFs and images do not compress. */
const STAGED_COPY_COUNT = 2;

/** Builds one archive of all data and lets the user save it. */
export async function exportBackup(
  dependencies: BackupDependencies,
  request: ExportRequest,
  { signal, onProgress }: TaskOptions = {}
): Promise<'shared' | 'dismissed'> {
  const { archiver, fileSystem, settings, shareSheet } = dependencies;
  const { includesKeys, passphrase } = exportRequestSchema.parse(request);
  await assertArchiveFits(fileSystem, await countStoredBytes(dependencies), STAGED_COPY_COUNT);

  return withStagingDirectory(fileSystem, async stagingDirectory => {
    const directoryPath = `${stagingDirectory}/contents`;
    const archivePath = `${stagingDirectory}/backup.zip`;
    const { createdAt } = await writeContents(dependencies, directoryPath, {
      includesKeys,
      signal,
      onProgress,
    });
    throwIfCancelled(signal);
    await archiver.createArchive({
      archivePath,
      directoryPath,
      passphrase: passphrase || null,
      signal,
      onProgress: fraction => onProgress?.({ step: 'compressing', fraction }),
    });
    // This frees the space that the iOS share sheet needs for its copy of the archive.
    await fileSystem.deletePath(directoryPath);
    throwIfCancelled(signal);

    const fileName = createBackupFileName(createdAt);
    const outcome = await shareSheet.saveFile({
      path: archivePath,
      fileName,
      mimeType: 'application/zip',
    });
    if (outcome === 'shared') await settings.updateSettings({ lastBackupAt: createdAt });
    return outcome;
  });
}

/** Returns, for example, `keyfold-backup-2027-01-08-0941.zip`, in local time. */
function createBackupFileName(timestamp: number): string {
  const date = new Date(timestamp);
  const time = [date.getHours(), date.getMinutes()].map(value => String(value).padStart(2, '0'));
  return `keyfold-backup-${formatIsoDate(timestamp)}-${time.join('')}.zip`;
}
