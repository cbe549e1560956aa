export { addDocuments, addPastedText, type PastedText, type SkippedFile } from './addDocuments';
export { deleteDocument, deleteKnowledgeBases } from './deletion';
export {
  findDocument,
  listDocumentEncodings,
  listDocuments,
  listFolderNames,
} from './documentQueries';
export type { EncodingSample } from './extraction/encodingSamples';
export { PDF_MIME } from './extraction/mimeTypes';
export { formatPageRanges } from './formatPageRanges';
export { isEmbedModelMissing } from './indexFingerprint';
export { createIndexingQueue, type IndexingEvent } from './indexing/indexingQueue';
export {
  cancelIndexing,
  rebuildIndex,
  resumeRebuild,
  retryDocument,
  updateKnowledgeSettings,
  type RetryInput,
} from './indexingCommands';
export type { KnowledgeDependencies } from './knowledgeDependencies';
export {
  getKnowledgeOverview,
  getRetrievalStatus,
  type KnowledgeOverview,
} from './knowledgeOverview';
export { knowledgeSettingsSchema, settingRanges } from './knowledgeSettings';
export { findSupportingSentence } from './retrieval/findSupportingSentence';
export {
  CONTEXT_PLACEHOLDER,
  DEFAULT_TEMPLATE,
  formatRetrievalBlock,
} from './retrieval/formatRetrievalBlock';
export type { RetrievalDependencies } from './retrieval/rankChunks';
export { retrieveChunks, runTrialSearch, type TrialSearchResult } from './retrieval/retrieveChunks';
export { createVectorIndexCache } from './retrieval/vectorStorage';
export { findDocumentSection } from './tables';
