import {
  AppError,
  BYTES_PER_MEGABYTE,
  createId,
  createTemporaryPath,
  toErrorInfo,
  type ErrorInfo,
  type KnowledgeDocument,
} from '../core';
import { runFileTransaction, type SqlExecutor } from '../database';
import type { PickedFile } from '../platform';
import { findSegmentEnd } from './chunking/textBoundaries';
import { DEFAULT_ENCODING } from './extraction/encodingSamples';
import { getMimeType, PDF_MIME, PLAIN_TEXT_MIME } from './extraction/mimeTypes';
import { openSourceFile, readSlice } from './extraction/sourceFile';
import type { KnowledgeDependencies } from './knowledgeDependencies';
import { ensureKnowledgeBase } from './knowledgeSettings';
import { notifyFolderChanged } from './notifyFolderChanged';
import { documentTable } from './tables';

const MAX_DOCUMENT_MEGABYTES = 20;
const MAX_DOCUMENT_BYTE_COUNT = MAX_DOCUMENT_MEGABYTES * BYTES_PER_MEGABYTE;
const MAX_DEFAULT_NAME_LENGTH = 40;

/** A file that did not become a document, such as a duplicate. */
export interface SkippedFile {
  id: string;
  name: string;
  error: ErrorInfo;
}

/** Queues each of `files` for indexing, and returns those that were skipped. */
export async function addDocuments(
  dependencies: KnowledgeDependencies,
  folderId: string,
  files: readonly PickedFile[]
): Promise<SkippedFile[]> {
  const skippedFiles: SkippedFile[] = [];
  for (const file of files) {
    try {
      await addDocument(dependencies, { folderId, file, isPasted: false });
    } catch (error) {
      skippedFiles.push({ id: createId(), name: file.name, error: toErrorInfo(error) });
    }
  }
  return skippedFiles;
}

export interface PastedText {
  /** When blank, the document is named after the start of `text`. */
  name: string;
  text: string;
}

/** Rejects with `document_duplicate` or `document_too_large`. */
export function addPastedText(
  dependencies: KnowledgeDependencies,
  folderId: string,
  { name, text }: PastedText
): Promise<void> {
  const [firstLine = ''] = text.trim().split('\n', 1);
  const defaultName = firstLine.slice(0, findSegmentEnd(firstLine, 0, MAX_DEFAULT_NAME_LENGTH));
  const file: PickedFile = {
    name: name.trim() || defaultName.trim(),
    byteCount: null,
    copyTo: path => dependencies.fileSystem.writeText(path, text),
  };
  return addDocument(dependencies, { folderId, file, isPasted: true });
}

interface NewDocument {
  folderId: string;
  file: PickedFile;
  isPasted: boolean;
}

async function addDocument(dependencies: KnowledgeDependencies, newDocument: NewDocument) {
  const { folderId, file } = newDocument;
  if (file.byteCount !== null) assertWithinSizeLimit(file.byteCount);
  const temporaryPath = createTemporaryPath();
  try {
    await file.copyTo(temporaryPath);
    const document = await createDocumentRow(dependencies, newDocument, temporaryPath);
    const newFiles = [{ temporaryPath, path: document.path }];
    await runFileTransaction(dependencies, newFiles, async transaction => {
      await assertNotDuplicate(transaction, document);
      await ensureKnowledgeBase(transaction, folderId);
      await documentTable.insert(transaction, document);
    });
  } finally {
    await dependencies.fileSystem.deletePath(temporaryPath);
  }
  notifyFolderChanged(dependencies, folderId);
  dependencies.indexingQueue.startFolder(folderId);
}

async function createDocumentRow(
  { fileSystem }: KnowledgeDependencies,
  { folderId, file, isPasted }: NewDocument,
  temporaryPath: string
): Promise<KnowledgeDocument> {
  const bytes = await fileSystem.getFileSize(temporaryPath);
  assertWithinSizeLimit(bytes);
  const leadingBytes = await readSlice(openSourceFile(fileSystem, { path: temporaryPath, bytes }));
  const mime = isPasted ? PLAIN_TEXT_MIME : getMimeType(file.name, leadingBytes);
  const id = createId();
  const now = Date.now();
  return {
    id,
    folderId,
    name: file.name,
    mime,
    bytes,
    hash: await fileSystem.hashFile(temporaryPath),
    path: `documents/${id}.${mime === PDF_MIME ? 'pdf' : 'txt'}`,
    isPasted,
    encoding: DEFAULT_ENCODING,
    sectionCount: null,
    emptyPageNumbers: [],
    chunkCount: null,
    awaitsRebuild: false,
    state: 'queued',
    error: null,
    addedAt: now,
    updatedAt: now,
  };
}

function assertWithinSizeLimit(byteCount: number): void {
  if (byteCount <= MAX_DOCUMENT_BYTE_COUNT) return;
  throw new AppError(
    'document_too_large',
    `byteCount is ${byteCount}, expected at most ${MAX_DOCUMENT_BYTE_COUNT}`,
    { limitMegabytes: MAX_DOCUMENT_MEGABYTES }
  );
}

async function assertNotDuplicate(executor: SqlExecutor, { folderId, hash }: KnowledgeDocument) {
  const [original] = await documentTable.select(executor, 'WHERE folderId = ? AND hash = ?', [
    folderId,
    hash,
  ]);
  if (!original) return;
  throw new AppError('document_duplicate', `document ${original.id} already has hash ${hash}`, {
    name: original.name,
  });
}
