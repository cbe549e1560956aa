import { createEmitter, type IndexingProgress, type Unsubscribe } from '../../core';
import { findIndexMismatch, isEmbedModelMissing } from '../indexFingerprint';
import { documentTable, IS_UNFINISHED, knowledgeBaseTable } from '../tables';
import { indexDocument } from './indexDocument';
import type { IndexingDependencies } from './indexingJob';

export interface IndexingEvent {
  documentId: string;
  /** `null` once the document is no longer being worked on. */
  progress: IndexingProgress | null;
}

/**
 * Indexes one document at a time per folder. The queue itself is the `state` column of the
 * documents, so it survives a kill.
 */
export interface IndexingQueue {
  /** Starts every folder that has unfinished documents. Call it at launch and after an import. */
  resume: () => Promise<void>;
  startFolder: (folderId: string) => void;
  /** Stops the folder's running document, runs `change`, then continues with what is unfinished. */
  interruptFolder: (folderId: string, change: () => Promise<void>) => Promise<void>;
  /** Holds a PDF's password in memory for its next extraction. It is never stored. */
  setPassword: (documentId: string, password: string) => void;
  waitUntilIdle: () => Promise<void>;
  /** Stops all work. Unfinished documents stay queued for `resume`. */
  stopAll: () => Promise<void>;
  subscribe: (listener: (event: IndexingEvent) => void) => Unsubscribe;
}

export function createIndexingQueue(dependencies: IndexingDependencies): IndexingQueue {
  const { database } = dependencies;
  const { emit, subscribe } = createEmitter<IndexingEvent>();
  const lastTaskByFolderId = new Map<string, Promise<unknown>>();
  const controllerByFolderId = new Map<string, AbortController>();
  const passwordByDocumentId = new Map<string, string>();

  /** Runs `task` once the folder's earlier tasks have settled. */
  function enqueueTask(folderId: string, task: () => Promise<void>): Promise<void> {
    const result = Promise.resolve(lastTaskByFolderId.get(folderId)).then(task);
    lastTaskByFolderId.set(folderId, Promise.allSettled([result]));
    return result;
  }

  function startFolder(folderId: string) {
    const controller = controllerByFolderId.get(folderId) ?? new AbortController();
    controllerByFolderId.set(folderId, controller);
    // This rejects only if a document's state cannot be saved. The next start repeats that document.
    void enqueueTask(folderId, () => indexFolder(folderId, controller.signal));
  }

  function abortFolder(folderId: string) {
    controllerByFolderId.get(folderId)?.abort();
    controllerByFolderId.delete(folderId);
  }

  async function indexFolder(folderId: string, signal: AbortSignal) {
    while (!signal.aborted) {
      const [document] = await documentTable.select(
        database,
        `WHERE folderId = ? AND ${IS_UNFINISHED} ORDER BY addedAt, rowid LIMIT 1`,
        [folderId]
      );
      if (!document) return;
      const knowledgeBase = await knowledgeBaseTable.get(database, folderId);
      // Documents stay queued until the user chooses a model or rebuilds the index.
      if (isEmbedModelMissing(knowledgeBase) || findIndexMismatch(knowledgeBase)) return;

      const documentId = document.id;
      try {
        await indexDocument(dependencies, {
          document,
          knowledgeBase,
          signal,
          password: passwordByDocumentId.get(documentId),
          onProgress: progress => emit({ documentId, progress }),
        });
      } finally {
        if (!signal.aborted) passwordByDocumentId.delete(documentId);
        emit({ documentId, progress: null });
      }
    }
  }

  async function waitUntilIdle() {
    await Promise.all([...lastTaskByFolderId.values()]);
  }

  return {
    subscribe,
    startFolder,
    waitUntilIdle,
    async resume() {
      const rows = await database.selectAll<{ folderId: string }>(
        `SELECT DISTINCT folderId FROM documents WHERE ${IS_UNFINISHED}`
      );
      for (const { folderId } of rows) startFolder(folderId);
    },
    interruptFolder(folderId, change) {
      abortFolder(folderId);
      const result = enqueueTask(folderId, change);
      startFolder(folderId);
      return result;
    },
    setPassword(documentId, password) {
      passwordByDocumentId.set(documentId, password);
    },
    stopAll() {
      for (const folderId of [...controllerByFolderId.keys()]) abortFolder(folderId);
      passwordByDocumentId.clear();
      return waitUntilIdle();
    },
  };
}
