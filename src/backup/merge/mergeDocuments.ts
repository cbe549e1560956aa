import type { SqlExecutor } from '../../database';

/** How the chunks that a folder has after the merge were indexed. */
interface IndexState {
  folderId: string;
  dim: number | null;
  indexFingerprint: string | null;
  /** 1 when both sides contribute chunks and indexed them differently. */
  isMixed: number;
}

/**
 * Lists the documents that the backup provides in the temporary table `importedDocumentIds`, and
 * deletes their local versions. A file that the folder already has under another id is not listed.
 */
export async function startDocumentMerge(transaction: SqlExecutor): Promise<IndexState[]> {
  await transaction.execute(
    `CREATE TEMP TABLE importedDocumentIds AS
     SELECT id FROM backup.documents AS imported
     WHERE NOT EXISTS (
       SELECT 1 FROM main.documents WHERE id = imported.id AND updatedAt >= imported.updatedAt
     ) AND NOT EXISTS (
       SELECT 1 FROM main.documents
       WHERE folderId = imported.folderId AND hash = imported.hash AND id != imported.id
     )`
  );
  await transaction.execute('DELETE FROM main.documents WHERE id IN importedDocumentIds');
  return transaction.selectAll(
    `SELECT folderId, max(dim) AS dim, max(indexFingerprint) AS indexFingerprint,
       count(DISTINCT indexFingerprint) > 1 OR count(DISTINCT dim) > 1 AS isMixed
     FROM (
       SELECT folderId, dim, indexFingerprint
       FROM main.knowledgeBases JOIN main.documents USING (folderId)
       WHERE chunkCount IS NOT NULL
       UNION
       SELECT folderId, dim, indexFingerprint
       FROM backup.knowledgeBases JOIN backup.documents USING (folderId)
       WHERE chunkCount IS NOT NULL AND id IN importedDocumentIds
     )
     GROUP BY folderId`
  );
}

/** Makes each fingerprint describe the folder's chunks, whichever side its settings came from. */
export async function finishDocumentMerge(
  transaction: SqlExecutor,
  indexStates: readonly IndexState[]
): Promise<void> {
  for (const { folderId, dim, indexFingerprint, isMixed } of indexStates) {
    // No chunk settings have the fingerprint "mixed", so the knowledge base shows "Needs rebuild".
    await transaction.execute(
      `UPDATE main.knowledgeBases
       SET dim = ?, indexFingerprint = iif(?, concat('mixed ', embedModelId), ?)
       WHERE folderId = ?`,
      [dim, isMixed, indexFingerprint, folderId]
    );
  }
  await transaction.execute('DROP TABLE importedDocumentIds');
}
