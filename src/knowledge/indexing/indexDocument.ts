import { toErrorInfo, type KnowledgeDocument } from '../../core';
import { getModel } from '../../providers';
import { createIndexFingerprint } from '../indexFingerprint';
import { notifyFolderChanged } from '../notifyFolderChanged';
import { updateDocumentRow, updateKnowledgeBaseRow } from '../tables';
import { chunkSections } from './chunkSections';
import { embedChunks } from './embedChunks';
import { extractSections } from './extractSections';
import type { IndexingDependencies, IndexingJob } from './indexingJob';

/**
 * Runs the steps that the document has not completed. It ends as `ready`, as `error`, or back in
 * the queue when the job's signal aborts.
 */
export async function indexDocument(
  dependencies: IndexingDependencies,
  job: IndexingJob
): Promise<void> {
  const { database } = dependencies;
  const { document, knowledgeBase, signal } = job;

  async function saveDocument(changes: Partial<KnowledgeDocument>) {
    await updateDocumentRow(database, document.id, changes);
    // A notification refetches the folder's documents. Other changes wait for the next state.
    if (changes.state) notifyFolderChanged(dependencies, document.folderId);
  }

  try {
    if (document.chunkCount === null) await saveDocument({ state: 'chunking' });
    if (document.sectionCount === null)
      await saveDocument(await extractSections(dependencies, job));

    const indexFingerprint = createIndexFingerprint(knowledgeBase);
    if (indexFingerprint !== knowledgeBase.indexFingerprint) {
      await updateKnowledgeBaseRow(database, document.folderId, { indexFingerprint });
    }
    if (document.chunkCount === null) {
      await saveDocument({ chunkCount: await chunkSections(database, job) });
    }

    if (knowledgeBase.searchMode !== 'keyword' && knowledgeBase.embedModelId !== null) {
      await saveDocument({ state: 'embedding' });
      await embedChunks(dependencies, job, await getModel(database, knowledgeBase.embedModelId));
    }
    await saveDocument({ state: 'ready', awaitsRebuild: false });
  } catch (error) {
    await saveDocument(
      signal.aborted ? { state: 'queued' } : { state: 'error', error: toErrorInfo(error) }
    );
  }
}
