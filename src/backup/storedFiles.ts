import type { SqlExecutor } from '../database';
import type { FileSystem } from '../platform';

const STORED_PATH_PATTERN = /^(avatars|documents|images|chats\/[\w-]+)\/[\w-]+\.\w+$/;

/** Whether `path` names a file in one of the directories where features keep their files. */
export function isStoredFilePath(path: string): boolean {
  return STORED_PATH_PATTERN.test(path);
}

/** Returns the path of every file that a row refers to, without duplicates. */
export async function listReferencedPaths(executor: SqlExecutor): Promise<string[]> {
  const rows = await executor.selectAll<{ path: string }>(
    `SELECT path FROM documents
     UNION SELECT path FROM generatedImages
     UNION SELECT avatarPath FROM characters WHERE avatarPath IS NOT NULL
     UNION SELECT image.value FROM messages, json_each(messages.images) AS image`
  );
  return rows.map(row => row.path);
}

/** Returns the referenced paths whose file exists, so that a lost file does not prevent a backup. */
export async function listStoredPaths(
  executor: SqlExecutor,
  fileSystem: FileSystem
): Promise<string[]> {
  const paths: string[] = [];
  for (const path of await listReferencedPaths(executor)) {
    if (await fileSystem.hasPath(path)) paths.push(path);
  }
  return paths;
}
