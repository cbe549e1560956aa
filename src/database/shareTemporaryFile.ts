import { createTemporaryPath } from '../core';
import type { FileSystem, SharedFile, ShareSheet } from '../platform';

/** Opens the share sheet with a file of `contents`, and leaves no copy behind. */
export async function shareTemporaryFile(
  { fileSystem, shareSheet }: { fileSystem: FileSystem; shareSheet: ShareSheet },
  { contents, ...file }: Omit<SharedFile, 'path'> & { contents: string | Uint8Array }
): Promise<'shared' | 'dismissed'> {
  const path = createTemporaryPath();
  try {
    if (typeof contents === 'string') await fileSystem.writeText(path, contents);
    else await fileSystem.writeBytes(path, contents);
    return await shareSheet.shareFiles([{ ...file, path }]);
  } finally {
    await fileSystem.deletePath(path);
  }
}
