import { createFullTextIndex } from './fullTextIndex';

export const knowledgeSchema = [
  `CREATE TABLE knowledgeBases (
    folderId TEXT PRIMARY KEY NOT NULL REFERENCES folders (id) ON DELETE CASCADE,
    enabled INTEGER NOT NULL,
    searchMode TEXT NOT NULL,
    embedModelId TEXT REFERENCES models (id) ON DELETE SET NULL,
    chunkSize INTEGER NOT NULL,
    overlapPct INTEGER NOT NULL,
    topK INTEGER NOT NULL,
    minScore REAL NOT NULL,
    template TEXT NOT NULL,
    dim INTEGER,
    indexFingerprint TEXT,
    updatedAt INTEGER NOT NULL
  )`,
  `CREATE TABLE documents (
    id TEXT PRIMARY KEY NOT NULL,
    folderId TEXT NOT NULL REFERENCES knowledgeBases (folderId) ON DELETE CASCADE,
    name TEXT NOT NULL,
    mime TEXT NOT NULL,
    bytes INTEGER NOT NULL,
    hash TEXT NOT NULL,
    path TEXT NOT NULL,
    isPasted INTEGER NOT NULL,
    encoding TEXT NOT NULL,
    sectionCount INTEGER,
    emptyPageNumbers TEXT NOT NULL,
    chunkCount INTEGER,
    awaitsRebuild INTEGER NOT NULL,
    state TEXT NOT NULL,
    error TEXT,
    addedAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    UNIQUE (folderId, hash)
  )`,
  `CREATE INDEX unfinishedDocuments ON documents (folderId)
    WHERE state IN ('queued', 'chunking', 'embedding')`,
  `CREATE TABLE documentSections (
    documentId TEXT NOT NULL REFERENCES documents (id) ON DELETE CASCADE,
    ordinal INTEGER NOT NULL,
    pageNumber INTEGER,
    text TEXT NOT NULL,
    PRIMARY KEY (documentId, ordinal)
  )`,
  `CREATE TABLE chunks (
    rowNumber INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    documentId TEXT NOT NULL REFERENCES documents (id) ON DELETE CASCADE,
    ordinal INTEGER NOT NULL,
    pageNumber INTEGER,
    dim INTEGER,
    signCode BLOB,
    text TEXT NOT NULL,
    searchText TEXT NOT NULL,
    vector BLOB,
    UNIQUE (documentId, ordinal)
  )`,
  // A covering index, so that loading the sign codes reads neither text nor vectors.
  'CREATE INDEX chunkSignCodes ON chunks (documentId, ordinal, signCode)',
  // The Porter stemmer lets "returned" in a question match "return" in a document.
  ...createFullTextIndex('chunkSearch', 'chunks', 'porter ascii'),
];
