import { DocumentDirectoryPath, mkdir } from '@dr.pogodin/react-native-fs';

/** Relative to the documents directory, which is also where SQLite resolves a `location`. */
export const DATA_DIRECTORY_NAME = 'data';

/** iOS moves the app's container on an update, so never store the result. */
export function getAbsolutePath(path: string): string {
  if (path.startsWith('/') || path.split('/').includes('..')) {
    throw new Error(`path is "${path}", expected a relative path inside the data directory`);
  }
  return [DocumentDirectoryPath, DATA_DIRECTORY_NAME, path].filter(Boolean).join('/');
}

export function getParentPath(path: string): string {
  return path.split('/').slice(0, -1).join('/');
}

/** Creates `path` inside the data directory, and keeps the data directory out of iCloud backups. */
export async function createDirectory(path: string): Promise<void> {
  await mkdir(getAbsolutePath(''), { NSURLIsExcludedFromBackupKey: true });
  await mkdir(getAbsolutePath(path));
}
