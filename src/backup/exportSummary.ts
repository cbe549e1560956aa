import type { FileStorage } from '../database';
import { countContents, type ContentCounts } from './contentCounts';
import { listSecretReferences } from './secretReferences';
import { listStoredPaths } from './storedFiles';

export interface ExportSummary {
  counts: ContentCounts;
  /** The size before compression. */
  byteCount: number;
  secretCounts: { keys: number; headers: number; urls: number };
}

export async function getExportSummary(storage: FileStorage): Promise<ExportSummary> {
  const references = await listSecretReferences(storage.database);
  const countSecrets = (fieldPrefix: string) =>
    references.filter(({ field }) => field.startsWith(fieldPrefix)).length;
  return {
    counts: await countContents(storage.database),
    byteCount: await countStoredBytes(storage),
    secretCounts: {
      keys: countSecrets('key'),
      headers: countSecrets('header'),
      urls: countSecrets('url'),
    },
  };
}

export async function countStoredBytes({ database, fileSystem }: FileStorage): Promise<number> {
  let byteCount = await database.selectValue<number>(
    `SELECT (page_count - freelist_count) * page_size
     FROM pragma_page_count, pragma_freelist_count, pragma_page_size`
  );
  for (const path of await listStoredPaths(database, fileSystem)) {
    byteCount += await fileSystem.getFileSize(path);
  }
  return byteCount;
}
