import { createTemporaryPath } from '../core';
import type { FileSystem } from '../platform';

/** Runs `callback` with an empty temporary directory, and deletes that directory afterwards. */
export async function withStagingDirectory<Result>(
  fileSystem: FileSystem,
  callback: (stagingDirectory: string) => Promise<Result>
): Promise<Result> {
  const stagingDirectory = createTemporaryPath();
  await fileSystem.createDirectory(stagingDirectory);
  try {
    return await callback(stagingDirectory);
  } finally {
    // A failed deletion must not replace the result. The next launch repeats it.
    await Promise.allSettled([fileSystem.deletePath(stagingDirectory)]);
  }
}
