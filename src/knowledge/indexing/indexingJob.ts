import type {
  IndexingProgress,
  KnowledgeBase,
  KnowledgeDocument,
  NotifyDataChanged,
} from '../../core';
import type { FileSystem, NetworkStatus } from '../../platform';
import type { EmbeddingDependencies } from '../embedTexts';

export interface IndexingDependencies extends EmbeddingDependencies {
  fileSystem: FileSystem;
  networkStatus: NetworkStatus;
  notifyDataChanged: NotifyDataChanged;
}

/** The indexing of one document. Its rows are as they were when the job started. */
export interface IndexingJob {
  document: KnowledgeDocument;
  knowledgeBase: KnowledgeBase;
  password: string | undefined;
  signal: AbortSignal;
  onProgress: (progress: IndexingProgress) => void;
}
