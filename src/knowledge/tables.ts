import type { DocumentSection, KnowledgeBase, KnowledgeDocument } from '../core';
import { defineTable, type SqlExecutor } from '../database';

/** The SQL condition for a document that the indexing queue has yet to finish. */
export const IS_UNFINISHED = `state IN ('queued', 'chunking', 'embedding')`;

export const knowledgeBaseTable = defineTable<KnowledgeBase>({
  name: 'knowledgeBases',
  keyColumn: 'folderId',
  columns: {
    folderId: 'plain',
    enabled: 'boolean',
    searchMode: 'plain',
    embedModelId: 'plain',
    chunkSize: 'plain',
    overlapPct: 'plain',
    topK: 'plain',
    minScore: 'plain',
    template: 'plain',
    dim: 'plain',
    indexFingerprint: 'plain',
    updatedAt: 'plain',
  },
});

export const documentTable = defineTable<KnowledgeDocument>({
  name: 'documents',
  keyColumn: 'id',
  columns: {
    id: 'plain',
    folderId: 'plain',
    name: 'plain',
    mime: 'plain',
    bytes: 'plain',
    hash: 'plain',
    path: 'plain',
    isPasted: 'boolean',
    encoding: 'plain',
    sectionCount: 'plain',
    emptyPageNumbers: 'json',
    chunkCount: 'plain',
    awaitsRebuild: 'boolean',
    state: 'plain',
    error: 'json',
    addedAt: 'plain',
    updatedAt: 'plain',
  },
});

/** A chunk before it is embedded. */
export interface TextChunk {
  id: string;
  documentId: string;
  ordinal: number;
  pageNumber: number | null;
  text: string;
  searchText: string;
}

export const chunkTable = defineTable<TextChunk>({
  name: 'chunks',
  keyColumn: 'id',
  columns: {
    id: 'plain',
    documentId: 'plain',
    ordinal: 'plain',
    pageNumber: 'plain',
    text: 'plain',
    searchText: 'plain',
  },
});

export function updateKnowledgeBaseRow(
  executor: SqlExecutor,
  folderId: string,
  changes: Partial<KnowledgeBase>
): Promise<void> {
  return knowledgeBaseTable.update(executor, folderId, { ...changes, updatedAt: Date.now() });
}

export function updateDocumentRow(
  executor: SqlExecutor,
  documentId: string,
  changes: Partial<KnowledgeDocument>
): Promise<void> {
  return documentTable.update(executor, documentId, { ...changes, updatedAt: Date.now() });
}

export function findDocumentSection(
  executor: SqlExecutor,
  documentId: string,
  ordinal: number
): Promise<DocumentSection | null> {
  return executor.selectFirst<DocumentSection>(
    'SELECT pageNumber, text FROM documentSections WHERE documentId = ? AND ordinal = ?',
    [documentId, ordinal]
  );
}
