import { AppError, hasErrorCode, sumBy, throwIfCancelled } from '../../core';
import type { ArchiveEntry, PickedFile } from '../../platform';
import type { BackupDependencies, TaskOptions } from '../types';
import { entryNames } from './format';
import { assertArchiveFits } from './limits';

export interface ExtractionOptions extends TaskOptions {
  /** Called for an encrypted archive, and again after each wrong passphrase, until it rejects. */
  requestPassphrase: (previousError: AppError | null) => Promise<string>;
}

/** Extracts `file` into `stagingDirectory`, and returns the directory that holds the manifest. */
export async function extractContents(
  { archiver, fileSystem }: BackupDependencies,
  file: PickedFile,
  stagingDirectory: string,
  { signal, onProgress, requestPassphrase }: ExtractionOptions
): Promise<string> {
  const archivePath = `${stagingDirectory}/backup.zip`;
  const directoryPath = `${stagingDirectory}/contents`;

  onProgress?.({ step: 'extracting' });
  await assertArchiveFits(fileSystem, file.byteCount ?? 0);
  await file.copyTo(archivePath);
  const entries = await archiver.listEntries(archivePath);
  entries.forEach(assertRelativePath);
  const rootSegments = findRootSegments(entries);
  const byteCount = sumBy(entries, entry => entry.byteCount);
  await assertArchiveFits(fileSystem, byteCount);

  const isEncrypted = entries.some(entry => entry.isEncrypted);
  async function extractEntries(previousError: AppError | null): Promise<void> {
    throwIfCancelled(signal);
    const passphrase = isEncrypted ? await requestPassphrase(previousError) : null;
    onProgress?.({ step: 'extracting', fraction: 0 });
    try {
      await archiver.extractArchive({
        archivePath,
        directoryPath,
        passphrase,
        signal,
        onProgress: fraction => onProgress?.({ step: 'extracting', fraction }),
      });
    } catch (error) {
      if (!isEncrypted || !hasErrorCode(error, 'passphrase_wrong')) throw error;
      await fileSystem.deletePath(directoryPath);
      await extractEntries(error);
    }
  }

  await extractEntries(null);
  await fileSystem.deletePath(archivePath);
  return [directoryPath, ...rootSegments].join('/');
}

function assertRelativePath({ path }: ArchiveEntry): void {
  const segments = path.split(/[/\\]/);
  if (segments[0] === '' || segments.includes('..')) {
    throw new AppError(
      'archive_invalid',
      `entry path "${path}" is outside the archive's directory`
    );
  }
}

/** An archive that was extracted and compressed again has its entries inside a directory. */
function findRootSegments(entries: readonly ArchiveEntry[]): string[] {
  const manifestPaths = entries
    .map(entry => entry.path.split('/'))
    .filter(segments => segments.at(-1) === entryNames.manifest);
  const [manifestPath] = manifestPaths;
  if (!manifestPath || manifestPaths.length > 1) {
    throw new AppError(
      'archive_invalid',
      `archive has ${manifestPaths.length} entries named ${entryNames.manifest}, expected 1`
    );
  }
  return manifestPath.slice(0, -1);
}
