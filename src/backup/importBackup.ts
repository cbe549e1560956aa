import { throwIfCancelled } from '../core';
import type { PickedFile } from '../platform';
import { extractContents, type ExtractionOptions } from './archive/extractContents';
import { readContents, type VerifiedBackup } from './archive/readContents';
import { mergeBackup, type ImportResult } from './merge/mergeBackup';
import type { BackupDependencies } from './types';
import { withStagingDirectory } from './withStagingDirectory';

export type BackupSummary = Pick<VerifiedBackup, 'manifest' | 'counts' | 'hosts'>;

export interface ImportOptions extends ExtractionOptions {
  /** Called before any existing data changes. A rejection ends the import. */
  confirmImport: (summary: BackupSummary) => Promise<void>;
}

export function importBackup(
  dependencies: BackupDependencies,
  file: PickedFile,
  options: ImportOptions
): Promise<ImportResult> {
  const { signal, onProgress, confirmImport } = options;
  return withStagingDirectory(dependencies.fileSystem, async stagingDirectory => {
    const directory = await extractContents(dependencies, file, stagingDirectory, options);

    onProgress?.({ step: 'verifying' });
    const backup = await readContents(dependencies, directory);
    throwIfCancelled(signal);
    const { manifest, counts, hosts } = backup;
    await confirmImport({ manifest, counts, hosts });

    onProgress?.({ step: 'merging' });
    return mergeBackup(dependencies, backup, options);
  });
}
